import { format } from "date-fns";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { LinkHubStep } from "@/components/pairing/matter/LinkHubStep";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { Banner, Screen } from "@/components/ui";
import { LockOutForm } from "./LockOutForm";
import { LostPhoneSteps } from "./LostPhoneSteps";
import { useLostPhone } from "./useLostPhone";

const NEW_HUB_CODE = {
  heading: "Give the hub a new setup code",
  text: "Restart it as “smartlock hub --retire-code CODE”, with the code that it prints now. Then enter the new code here. Its locks keep their PINs.",
};

export function LostPhoneScreen(): ReactElement {
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  const progress = useLostPhone();
  // A finished flow opens on the form again, in case another phone has been lost.
  const [earlierStart, setEarlierStart] = useState(resume ? undefined : progress?.startedAt);
  const [relinkingHub, setRelinkingHub] = useState(false);
  if (relinkingHub) {
    const close = (): void => setRelinkingHub(false);
    return <LinkHubStep intro={NEW_HUB_CODE} onLinked={close} onBack={close} />;
  }
  if (progress && progress.startedAt !== earlierStart) {
    return (
      <Screen title="Lost phone" back scroll>
        <OnceLoaded what="your locks">
          <LostPhoneSteps progress={progress} onRelinkHub={() => setRelinkingHub(true)} />
        </OnceLoaded>
      </Screen>
    );
  }
  return (
    <LockOutForm>
      {progress && (
        <Banner
          tone="neutral"
          message={`You shut a phone out on ${format(progress.startedAt, "d MMM yyyy")}. Go on below only if you have lost another.`}
          action={{ label: "See what is left", onPress: () => setEarlierStart(undefined) }}
        />
      )}
    </LockOutForm>
  );
}
