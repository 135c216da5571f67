import { findPerson, type PersonView } from "@smartlock/client";
import { intersection } from "es-toolkit";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { ProblemLine, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { goBack } from "@/utils/goBack";
import { chosenLockIds } from "@/utils/lockChoice";
import { changePeople } from "../actions/outcome";
import { namePeople } from "../shortNames";
import { ChooseDoorsStep } from "./ChooseDoorsStep";
import { useDoorChoice } from "./useDoorChoice";

function describeTimes(people: PersonView[]): string {
  const several = people.some(({ passes }) => passes.filter(({ past }) => !past).length > 1);
  const times = several
    ? "The new locks get the times of their present access, or of the one with most locks."
    : "The new locks get the same times and end date as their others.";
  return people.some(({ paused }) => paused) ? `${times} A pause goes on.` : times;
}

export function AddLocksScreen(): ReactElement {
  const client = useClient();
  const params = useLocalSearchParams<{ choice?: string }>();
  const [people] = useState(() =>
    chosenLockIds(params.choice).flatMap((id) => findPerson(client.store.getState(), id) ?? [])
  );
  const choice = useDoorChoice(() => ({ lock_ids: [] }));

  const save = useAction(
    async () => {
      const ids = people.map(({ id }) => id);
      await changePeople(client, ids, { title: "Add locks" }, () =>
        client.people.addDoors(ids, choice.doors)
      );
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
      heldIds={people.map(({ lock_ids }) => lock_ids).reduce((a, b) => intersection(a, b))}
      verb="Add"
      busy={save.busy}
      onDone={save.run}
    >
      <ProblemLine message={save.error?.message} />
      <Text variant="small" tone="secondary">
        {describeTimes(people)}
      </Text>
    </ChooseDoorsStep>
  );
}
