import type { ClientState } from "@smartlock/client";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { GrantFields } from "@/components/grants/form/GrantFields";
import { currentGrants } from "@/components/grants/form/startingValues";
import { useGrantForm } from "@/components/grants/form/useGrantForm";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { Button, EmptyState, ProblemLine, Screen, useLeaveGuard } from "@/components/ui";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { asRefusal, useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { chosenLockIds } from "@/utils/lockChoice";
import { AccessGiven, type Given } from "./AccessGiven";
import { ChosenLocks } from "./ChosenLocks";
import { LockChooser } from "./LockChooser";

const TITLE = "Give access";

type Params = { choice?: string; locks?: string; group?: string; person?: string };

function startingLocks({ choice, locks, group }: Params, state: ClientState): Set<string> {
  const named = new Set([...chosenLockIds(choice), ...(locks?.split(",") ?? [])]);
  return new Set(
    [...state.locks.values()]
      .filter((lock) => !lock.removing && (named.has(lock.id) || lock.group_id === group))
      .map(({ id }) => id)
  );
}

export function GiveAccessScreen(): ReactElement {
  const loaded = useClientState((state) => state.grantsLoaded);
  const hasLocks = useClientState(({ locks }) => locks.size > 0);
  if (loaded && hasLocks) return <GiveAccessSteps />;
  return (
    <Screen title={TITLE} back>
      <OnceLoaded what="your locks">
        <EmptyState
          icon="lock-closed-outline"
          title="No locks to give access to"
          action={{ label: "Add a lock", onPress: () => router.replace("/add-lock") }}
        />
      </OnceLoaded>
    </Screen>
  );
}

function GiveAccessSteps(): ReactElement {
  const client = useClient();
  const params = useLocalSearchParams<Params>();
  const [chosen, setChosen] = useState<ReadonlySet<string>>(() =>
    startingLocks(params, client.store.getState())
  );
  const [choosing, setChoosing] = useState(chosen.size === 0);
  const [given, setGiven] = useState<Given[] | null>(null);
  const lockIds = useClientState(({ locks }) => [...chosen].filter((id) => locks.has(id)));
  const someUnreachable = useClientState(({ locks }) =>
    lockIds.some((id) => locks.get(id)?.unlock.via === null)
  );
  const form = useGrantForm({ lockIds, personId: params.person });
  useLeaveGuard(form.dirty && given === null);

  const theirs = new Set(currentGrants(form.person).map(({ lock_id }) => lock_id));
  const save = useAction(async () => {
    const draft = form.submit();
    if (!draft) return;
    await client.grants
      .give(lockIds, draft)
      .then(setGiven, (error) => form.refuse(asRefusal(error)));
  });

  function finishChoosing(): void {
    form.suggestPinAgain();
    setChoosing(false);
  }

  if (given) return <AccessGiven given={given} />;
  if (choosing) {
    const any = lockIds.length > 0;
    return (
      <Screen
        title={TITLE}
        subtitle={form.person ? `Choose locks for ${form.person.name}` : "Choose locks or groups"}
        back={form.dirty && any ? finishChoosing : true}
        footer={
          <Button
            label={
              any ? `Continue with ${countOf(lockIds.length, "lock")}` : "Choose at least one lock"
            }
            disabled={!any}
            onPress={finishChoosing}
          />
        }
      >
        <LockChooser
          chosen={chosen}
          onChange={setChosen}
          noteOf={({ id }) => (theirs.has(id) ? "Already has access" : undefined)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      back
      scroll
      footer={
        <>
          <ProblemLine message={form.summary} />
          <Button
            label={`Give access to ${countOf(lockIds.length, "lock")}`}
            busy={save.busy}
            disabled={lockIds.length === 0}
            onPress={save.run}
          />
        </>
      }
    >
      {someUnreachable && <BluetoothOffer purpose="to send this to the locks near you" />}
      <ChosenLocks lockIds={lockIds} onPress={() => setChoosing(true)} />
      <GrantFields form={form} />
    </Screen>
  );
}
