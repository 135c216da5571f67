import { findPerson, namePlaces, type PassView, type PersonView } from "@smartlock/client";
import { describeSchedule, isKnownZone, toScheduleDraft } from "@smartlock/domain";
import { compact, difference, intersection, sortBy, union, upperFirst } from "es-toolkit";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { InstantCodeOffer, ReachReminder } from "@/components/grants/form/InstantCodeOffer";
import { useInstantChoice } from "@/components/grants/form/useInstantChoice";
import { changePeople } from "@/components/grants/outcome";
import { ProblemLine, SelectField, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { goBack } from "@/utils/goBack";
import { chosenLockIds } from "@/utils/lockChoice";
import { namePeople } from "../peopleWords";
import { ChooseDoorsStep } from "./ChooseDoorsStep";
import { useDoorChoice } from "./useDoorChoice";

const currentPasses = ({ passes }: PersonView): PassView[] =>
  passes.filter(({ grants }) =>
    grants.some(({ state }) => state !== "revoked" && state !== "expired")
  );

const timesOf = (pass: PassView): string => describeSchedule(pass, pass.time_zone);

function describeTimes(people: PersonView[], passes: PassView[]): string {
  const several = people.some((person) => currentPasses(person).length > 1);
  return compact([
    passes.length === 1 && `Valid ${timesOf(passes[0]!)}, like their other locks.`,
    people.length > 1 &&
      (several
        ? "Each person gets the times of their running access with most locks."
        : "Each person keeps their own times and end date."),
    people.some(({ paused }) => paused) &&
      (people.length > 1 ? "Whoever is paused stays paused." : "They stay paused."),
  ]).join(" ");
}

export function AddLocksScreen(): ReactElement {
  const client = useClient();
  const locks = useClientState((state) => state.locks);
  const params = useLocalSearchParams<{ choice?: string }>();
  const [people] = useState(() =>
    chosenLockIds(params.choice).flatMap((id) => findPerson(client.store.getState(), id) ?? [])
  );
  const choice = useDoorChoice(() => ({ lock_ids: [] }));
  // Only one person's times can be chosen among. A running access with many doors comes first.
  const passes = sortBy(people.length === 1 ? people.flatMap(currentPasses) : [], [
    ({ grants, valid_from }) => (grants.every(({ upcoming }) => upcoming) ? valid_from : 0),
    ({ lock_ids }) => -lock_ids.length,
  ]);
  const [pass, setPass] = useState(passes[0]);
  const note = describeTimes(people, passes);
  const heldIds =
    pass?.lock_ids ??
    people
      .map(({ lock_ids }) => lock_ids)
      .reduce((a, b) => intersection(a, b), people[0]?.lock_ids ?? []);
  const givesPin =
    pass?.methods.includes("pin") && !people[0]?.paused && isKnownZone(pass.time_zone);
  const instant = useInstantChoice(
    difference(choice.doors.lock_ids, heldIds),
    pass && givesPin ? toScheduleDraft(pass, pass.time_zone) : null
  );
  // The list of locks leaves no room for the offer, so it comes as a step of its own.
  const [isOffering, setOffering] = useState(false);

  const save = useAction(
    async () => {
      const ids = people.map(({ id }) => id);
      const { lock_ids, group_ids } = choice.doors;
      await changePeople(client, ids, { title: "Add locks" }, () =>
        pass
          ? client.passes
              .edit(pass, {
                add_lock_ids: lock_ids,
                group_ids: union(pass.group_ids, group_ids),
              })
              .then(instant.replace)
          : client.people.addDoors(ids, choice.doors)
      );
      setOffering(false);
      goBack("/people");
    },
    { inline: true }
  );

  // A reload forgets who was chosen.
  if (people.length === 0) return <Redirect href="/people" />;
  return (
    <ChooseDoorsStep
      back
      title="Add locks"
      subtitle={`For ${namePeople(people)}`}
      choice={choice}
      heldIds={heldIds}
      adding
      busy={save.busy}
      onDone={instant.doors.length > 0 ? () => setOffering(true) : save.run}
    >
      {isOffering && (
        <FormDialog title="Add locks" submit={save} onClose={() => setOffering(false)}>
          <InstantCodeOffer instant={instant} />
        </FormDialog>
      )}
      <ReachReminder instant={instant} />
      <ProblemLine message={save.error?.message} />
      {passes.length > 1 && (
        <SelectField
          label="At which times"
          options={passes.map((one) => ({
            value: one,
            label: upperFirst(timesOf(one)),
            detail: namePlaces(one.lock_ids, locks),
          }))}
          value={pass}
          onChange={setPass}
        />
      )}
      {note !== "" && (
        <Text variant="small" tone="secondary">
          {note}
        </Text>
      )}
    </ChooseDoorsStep>
  );
}
