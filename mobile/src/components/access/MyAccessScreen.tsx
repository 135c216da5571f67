import { partition } from "es-toolkit";
import { type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { EmptyState, Screen } from "@/components/ui";
import { BluetoothNotice } from "@/components/unlock/BluetoothNotice";
import { useClientState } from "@/hooks/useClient";
import { AccessCard } from "./AccessCard";

export function MyAccessScreen(): ReactElement {
  const access = useClientState((state) => state.access);
  const email = useClientState((state) => state.account?.email);

  const [past, current] = partition(access, (grant) => grant.past);

  return (
    <Screen title="My access">
      <OfflineBanner />
      {access.length > 0 ? (
        <CardList
          data={[...current, ...past]}
          keyExtractor={({ id }) => id}
          drawRow={(grant) => <AccessCard access={grant} />}
          ListHeaderComponent={
            current.length > 0 ? (
              <BluetoothNotice purpose="to open a door that you are standing at" spaced />
            ) : null
          }
        />
      ) : (
        <OnceLoaded what="your doors">
          <EmptyState
            icon="key-outline"
            title="No doors shared with you"
            message={`When a lock’s owner invites ${email}, the door appears here with an Unlock button.`}
          />
        </OnceLoaded>
      )}
    </Screen>
  );
}
