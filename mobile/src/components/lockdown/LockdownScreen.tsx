import { exemptPeople, type ClientState, type ExemptPerson } from "@smartlock/client";
import { uniqBy } from "es-toolkit";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { Column, EmptyState, Screen, Text } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { chosenLockIds } from "@/utils/lockChoice";
import { DoorSetCard } from "./DoorSetCard";
import { ExemptField } from "./ExemptField";
import { LockdownDoor } from "./LockdownDoor";
import { groupsInLockdown, lockdownRows } from "./lockdownRows";

function exemptFromEveryLockdown(state: ClientState): ExemptPerson[] {
  const locks = [...state.locks.values()].filter(({ lockdown }) => lockdown?.on);
  return uniqBy(
    locks.flatMap((lock) => exemptPeople(state, lock)),
    ({ id }) => id
  ).filter(({ id }) => locks.every(({ lockdown }) => lockdown?.exempt.includes(id)));
}

export function LockdownScreen(): ReactElement {
  const { space } = useTheme();
  const { store } = useClient();
  const { choice } = useLocalSearchParams<{ choice?: string }>();
  const fleet = useClientState(({ locks, groups }) => ({ locks, groups }));
  const [exempt, setExempt] = useState(() => exemptFromEveryLockdown(store.getState()));
  // Fixed when the screen opens, so that no button moves from under the finger.
  const [firstGroups] = useState(() => groupsInLockdown(store.getState()));
  return (
    <Screen back title="Lockdown">
      <CardList
        data={lockdownRows(fleet, chosenLockIds(choice), firstGroups)}
        extraData={exempt}
        keyExtractor={({ key }) => key}
        getItemType={(row) => ("lock" in row ? "door" : "set")}
        drawRow={(row) =>
          "lock" in row ? (
            <LockdownDoor lock={row.lock} />
          ) : (
            <DoorSetCard set={row} exempt={exempt} />
          )
        }
        ListHeaderComponent={
          <Column style={{ paddingBottom: space.md }}>
            <OfflineBanner />
            <Text tone="secondary">
              In a lockdown, only you and the people you exempt can get in. Anyone inside can still
              leave.
            </Text>
            <ExemptField people={exempt} onChange={setExempt} />
          </Column>
        }
        ListEmptyComponent={
          <OnceLoaded what="locks">
            <EmptyState
              icon="shield-outline"
              title="No locks to lock down"
              message="Add a lock first."
            />
          </OnceLoaded>
        }
        contentContainerStyle={{ paddingBottom: space.xl }}
      />
    </Screen>
  );
}
