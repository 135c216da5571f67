import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, Screen, Section, Text } from "@/components/ui";
import { APP_NAME } from "@/constants/app";
import { useServerAddress } from "@/hooks/useServerAddress";

// Keep the privacy manifest in app.config.ts in step with this.
const TOPICS = {
  "What the server keeps": [
    "Your e-mail address and display name, the names of your signed-in devices, and when each was last used.",
    "Your locks, groups, gateways and hubs, and the addresses of your helpers. For each person with access: their name, any contact details that you entered, and their schedule. The log of who opened which door, how and when.",
    "Network addresses are used to limit abuse, and can appear in the server’s own log.",
  ],
  "What it cannot read": [
    "Your password never leaves your device. PINs, tags and lock keys are encrypted before they are sent. Fingerprints stay in the lock.",
  ],
  "Who else sees it": [
    "A lock’s owner sees when you use that lock. People you invite see your name, your address and the locks that they may open. A helper sees your name and which of a group’s doors wait for a change. A transferred lock takes its people and log to the new owner.",
    "Mail goes through the operator’s mail service. The app has no advertising and no tracking, and does not use your location.",
  ],
  "Crash reports": [
    "A phone app built with crash reports sends them to Google’s Firebase Crashlytics: where the app failed, your account’s random id, an installation id and facts about the device. The app adds no name, address or PIN.",
  ],
  "How long it stays": [
    "Your people and your log stay after a lock is removed. All of it stays until you delete the account, and in the operator’s backups for as long as they keep those.",
    "What other owners have recorded about you at their locks is theirs. Ask them to remove it.",
  ],
};

export function PrivacyScreen(): ReactElement {
  const { address } = useServerAddress();
  return (
    <Screen title="Privacy policy" back scroll>
      <Text>
        {`${APP_NAME} keeps your data on your devices and on the server at ${address}. Whoever operates that server is responsible for it, and is the one to ask about it.`}
      </Text>
      {Object.entries(TOPICS).map(([title, paragraphs]) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="secondary">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      <Button
        label="Delete your account"
        variant="outline"
        onPress={() => router.push("/delete-account")}
      />
    </Screen>
  );
}
