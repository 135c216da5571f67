import { peopleWithAccess, type ClientState, type ExemptPerson } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { personOptions } from "@/components/grants/describePerson";
import { Chip, OptionPicker, Row, type Option } from "@/components/ui";
import { useClient } from "@/hooks/useClient";

function candidates(state: ClientState): Option<ExemptPerson>[] {
  return personOptions(peopleWithAccess(state), state.locks);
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
        onPress={() => setOffered(candidates(store.getState()))}
      />
      {offered && (
        <OptionPicker
          title="Who keeps their access?"
          options={offered}
          onChange={({ id, name }) => onChange([...without(id), { id, name }])}
          onClose={() => setOffered(null)}
        />
      )}
    </Row>
  );
}
