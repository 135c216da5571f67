import { listPeople, type PersonView } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { personOptions } from "@/components/grants/describePerson";
import { Button, OptionPicker } from "@/components/ui";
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
          options={personOptions(people, fleet.locks)}
          onChange={onChoose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
