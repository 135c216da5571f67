import {
  findPerson,
  withEntrances,
  type Client,
  type ClientState,
  type PersonView,
} from "@smartlock/client";
import { partition } from "es-toolkit";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { accessToGive } from "@/components/grants/form/accessToGive";
import { GrantFields } from "@/components/grants/form/GrantFields";
import { ReachReminder } from "@/components/grants/form/InstantCodeOffer";
import { useGrantForm } from "@/components/grants/form/useGrantForm";
import { UNKNOWN_ZONE } from "@/components/grants/wording";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { WithEveryone } from "@/components/shell/WithEveryone";
import { Button, EmptyState, ProblemLine, Screen, useLeaveGuard, useToast } from "@/components/ui";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { asRefusal, useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { chosenLockIds } from "@/utils/lockChoice";
import { ChosenLocks } from "../ChosenLocks";
import { AccessGiven, type SavedAccess } from "./AccessGiven";
import { ChooseDoorsStep } from "./ChooseDoorsStep";
import { copiedAccess, type CopiedAccess } from "./copiedAccess";
import { FurtherAccess } from "./FurtherAccess";
import { SameAccessButton } from "./SameAccessButton";
import { useDoorChoice, type Doors } from "./useDoorChoice";

const TITLE = "Give access";

/** `like` is the person whose access is copied. */
type Params = { choice?: string; locks?: string; group?: string; person?: string; like?: string };

function namedDoors({ choice, locks, group }: Params, state: ClientState): Doors {
  const named = new Set([...chosenLockIds(choice), ...(locks?.split(",") ?? [])]);
  const [chosen, rest] = partition(
    [...state.locks.values()].filter(({ removing }) => !removing),
    (lock) => named.has(lock.id) || lock.group_id === group
  );
  // A flat and its street door may be all of a group so far, and are still not the whole house.
  const isWhole = (id: string): boolean =>
    !rest.some(({ group_id }) => group_id === id) &&
    chosen.filter(({ group_id, entrance }) => group_id === id && !entrance).length > 1;
  return {
    lock_ids: withEntrances(
      state,
      chosen.map(({ id }) => id)
    ),
    group_ids: state.groups.map(({ id }) => id).filter((id) => id === group || isWhole(id)),
  };
}

/** A colleague's access, or the person's own once it is over. */
function startingCopy(client: Client, { like, person }: Params): CopiedAccess | undefined {
  const model = findPerson(client.store.getState(), like ?? person ?? "");
  return model && (like || model.lock_ids.length === 0) ? copiedAccess(client, model) : undefined;
}

export function GiveAccessScreen(): ReactElement {
  const loaded = useClientState((state) => state.grantsLoaded);
  const hasLocks = useClientState(({ locks }) => locks.size > 0);
  if (loaded && hasLocks) {
    return (
      <WithEveryone back title={TITLE}>
        <GiveAccessSteps />
      </WithEveryone>
    );
  }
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
  const toast = useToast();
  const params = useLocalSearchParams<Params>();
  const [copy] = useState(() => startingCopy(client, params));
  const choice = useDoorChoice(() => copy?.doors ?? namedDoors(params, client.store.getState()));
  const lockIds = choice.doors.lock_ids;
  const [further, setFurther] = useState(copy?.further ?? []);
  const [choosing, setChoosing] = useState(lockIds.length === 0);
  const [saved, setSaved] = useState<SavedAccess | null>(null);
  const form = useGrantForm({
    lockIds,
    atLockId: lockIds.length === 1 ? lockIds[0] : undefined,
    personId: params.person,
    schedule: copy?.schedule,
  });
  useLeaveGuard(form.dirty && saved === null);

  async function give(): Promise<void> {
    const hadIds = form.person?.grants.map(({ id }) => id) ?? [];
    const pass = { ...choice.doors, seeds: await form.instant.reserve() };
    const [given] = await client.people.give([accessToGive(client, form, [pass, ...further])]);
    if (given) setSaved({ ...given, hadIds });
  }

  const save = useAction(async () => {
    if (form.submit()) await give().catch((error: unknown) => form.refuse(asRefusal(error)));
  });

  function copyFrom(colleague: PersonView): void {
    const theirs = copiedAccess(client, colleague);
    if (!theirs) return toast(UNKNOWN_ZONE, { tone: "danger" });
    choice.set(theirs.doors);
    setFurther(theirs.further);
    form.change({ schedule: theirs.schedule });
    finishChoosing([theirs.doors, ...theirs.further]);
  }

  function finishChoosing(all: Doors[] = [choice.doors, ...further]): void {
    form.suggestPinAgain(all.flatMap(({ lock_ids }) => lock_ids));
    setChoosing(false);
  }

  if (saved) return <AccessGiven saved={saved} />;
  if (choosing) {
    return (
      <ChooseDoorsStep
        title={TITLE}
        subtitle={form.person ? `Choose locks for ${form.person.name}` : "Choose locks or groups"}
        back={form.dirty && lockIds.length > 0 ? () => finishChoosing() : true}
        choice={choice}
        heldIds={form.person?.lock_ids}
        onDone={() => finishChoosing()}
      >
        {lockIds.length === 0 && <SameAccessButton onChoose={copyFrom} />}
      </ChooseDoorsStep>
    );
  }
  const total = new Set([...lockIds, ...further.flatMap(({ lock_ids }) => lock_ids)]).size;
  return (
    <Screen
      title={TITLE}
      back
      scroll
      footer={
        <>
          <ReachReminder instant={form.instant} />
          <ProblemLine message={form.summary} />
          <Button
            label={`Give access to ${countOf(total, "lock")}`}
            busy={save.busy}
            disabled={lockIds.length === 0}
            onPress={save.run}
          />
        </>
      }
    >
      <BluetoothOffer lockIds={lockIds} purpose="to send this to the locks near you" />
      <ChosenLocks lockIds={lockIds} onPress={() => setChoosing(true)} />
      <FurtherAccess passes={further} onChange={setFurther} />
      <GrantFields form={form} />
    </Screen>
  );
}
