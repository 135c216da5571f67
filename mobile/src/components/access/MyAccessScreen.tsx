import { partition } from "es-toolkit";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { FlashList } from "@/components/lists/FlashList";
import { OfflineBanner } from "@/components/locks/OfflineBanner";
import { EmptyState, Loading, Screen } from "@/components/ui";
import { BluetoothNotice } from "@/components/unlock/BluetoothNotice";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { AccessCard } from "./AccessCard";

const CLOCK_CHECK_MS = 15_000;

export function MyAccessScreen(): ReactElement {
  const client = useClient();
  const { space } = useTheme();
  const access = useClientState((state) => state.access);
  const email = useClientState((state) => state.account?.email);
  const offline = useClientState((state) => state.connection === "offline");
  const fetched = useClientState((state) => state.lastSyncAt !== null);
  const [past, current] = partition(access, (grant) => grant.past);
  const [now, setNow] = useState(client.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(client.now()), CLOCK_CHECK_MS);
    return () => clearInterval(timer);
  }, [client]);

  return (
    <Screen title="My access">
      <OfflineBanner />
      {access.length > 0 ? (
        <FlashList
          data={[...current, ...past]}
          extraData={now}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={{ paddingBottom: space.md }}>
              <AccessCard access={item} now={now} />
            </View>
          )}
          ListHeaderComponent={
            current.length > 0 ? (
              <BluetoothNotice purpose="to open a door that you are standing at" spaced />
            ) : null
          }
        />
      ) : fetched || offline ? (
        <EmptyState
          icon="key-outline"
          title="No doors shared with you"
          message={`When a lock’s owner invites ${email}, the door appears here with an Unlock button.`}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
