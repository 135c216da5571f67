import {
  aboutPerson,
  describePerson,
  findLookalikes,
  peopleWithAccess,
  namePlaces,
  type PersonView,
} from "@smartlock/client";
import { foldName } from "@smartlock/domain";
import { xor } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { FormProblem } from "@/components/forms/FormProblem";
import { changePeople } from "@/components/grants/outcome";
import { Banner, Button, Checkbox, Dialog } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { listNames, namePeople } from "../peopleWords";

const NAMED_PEOPLE = 30;

interface Props {
  people: PersonView[];
  onSaved?: () => void;
  onClose: () => void;
}

export function RevokeDialog({ people, onSaved, onClose }: Props): ReactElement {
  const client = useClient();
  const locks = useClientState((state) => state.locks);
  const [lookalikes] = useState(() =>
    findLookalikes(peopleWithAccess(client.store.getState()), people)
  );
  const [alsoIds, setAlsoIds] = useState<string[]>([]);

  const revoke = useAction(
    async () => {
      const ids = [...people.map(({ id }) => id), ...alsoIds];
      await changePeople(client, ids, { title: "Revoke everywhere" }, () =>
        client.people.revoke(ids)
      );
      onClose();
      onSaved?.();
    },
    { inline: true }
  );

  const doors = namePlaces(
    people.flatMap(({ lock_ids }) => lock_ids),
    locks
  );
  function nameOf(person: PersonView): string {
    const hasNamesake = lookalikes.some(
      (other) => foldName(other.person.name) === foldName(person.name)
    );
    const about = hasNamesake && aboutPerson(person);
    return about ? `${person.name} (${about})` : person.name;
  }
  // A selection outlives the search or filter that it was made in.
  const who = people.length > 1 ? listNames(people.map(nameOf), NAMED_PEOPLE) : "They";
  const loss = doors ? `${who} lose ${doors}.` : "Their access can no longer be extended.";
  return (
    <Dialog
      title={`Revoke ${namePeople(people)}?`}
      message={`${loss} This cannot be undone.`}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" variant="outline" grow onPress={onClose} />
          <Button label="Revoke" variant="danger" grow busy={revoke.busy} onPress={revoke.run} />
        </>
      }
    >
      {lookalikes.length > 0 && (
        <Banner
          tone="warning"
          title="Entered twice?"
          message="Someone else has the same name or contact. They keep their access unless you tick them."
        />
      )}
      {lookalikes.map(({ person, shares }) => (
        <Checkbox
          key={person.id}
          label={`Also revoke ${person.name}`}
          detail={`Same ${shares} · ${describePerson(person, locks)}`}
          checked={alsoIds.includes(person.id)}
          onChange={() => setAlsoIds(xor(alsoIds, [person.id]))}
        />
      ))}
      <FormProblem error={revoke.error} />
    </Dialog>
  );
}
