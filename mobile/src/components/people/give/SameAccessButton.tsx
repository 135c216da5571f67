import { listPeople, type PersonView } from "@smartlock/client";
import { compact } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { Button, OptionPicker } from "@/components/ui";
import { namePlaces } from "../shortNames";
import { usePacedFleet } from "../usePacedFleet";

interface Props {
  onChoose: (colleague: PersonView) => void;
}

export function SameAccessButton({ onChoose }: Props): ReactElement | null {
  const fleet = usePacedFleet();
  const [picking, setPicking] = useState(false);
  const people = listPeople(fleet).filter(({ lock_ids }) => lock_ids.length > 0);
  if (people.length === 0) return null;
  return (
    <>
      <Button
        label="Same access as…"
        icon="copy-outline"
        variant="tinted"
        compact
        onPress={() => setPicking(true)}
      />
      {picking && (
        <OptionPicker
          title="Same access as"
          options={people.map((person) => ({
            value: person,
            label: person.name,
            detail: compact([person.contact, namePlaces(person.lock_ids, fleet.locks)]).join(" · "),
          }))}
          onChange={onChoose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
