import { doorName, selectPeople, type ClientState, type ExemptPerson } from "@smartlock/client";
import { firstFew } from "@smartlock/domain";
import { compact, uniq } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { Chip, OptionPicker, Row, type Option } from "@/components/ui";
import { useClient } from "@/hooks/useClient";

const DOORS_SHOWN = 2;

function peopleWithAccess({ grants, locks }: ClientState): Option<ExemptPerson>[] {
  return selectPeople(grants).flatMap(({ id, name, contact, grants: theirs }) => {
    const doors = uniq(
      compact(theirs.map(({ lock_id, past }) => !past && doorName(lock_id, locks)))
    );
    const detail = compact([contact, firstFew(doors, DOORS_SHOWN)]).join(" · ");
    return doors.length > 0 ? [{ value: { id, name }, label: name, detail }] : [];
  });
}

interface Props {
  people: ExemptPerson[];
  onChange: (people: ExemptPerson[]) => void;
}

export function ExemptField({ people, onChange }: Props): ReactElement {
  const { store } = useClient();
  const [offered, setOffered] = useState<Option<ExemptPerson>[] | null>(null);
  const without = (id: string): ExemptPerson[] => people.filter((person) => person.id !== id);
  return (
    <Row wrap>
      {people.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          spokenLabel={`Exempt: ${name}`}
          icon="close"
          selected
          onPress={() => onChange(without(id))}
        />
      ))}
      <Chip
        label="Exempt someone"
        icon="person-add-outline"
        onPress={() => setOffered(peopleWithAccess(store.getState()))}
      />
      {offered && (
        <OptionPicker
          title="Who keeps their access?"
          options={offered}
          onChange={(person) => onChange([...without(person.id), person])}
          onClose={() => setOffered(null)}
        />
      )}
    </Row>
  );
}
