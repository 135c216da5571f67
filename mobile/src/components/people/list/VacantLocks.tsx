import { doorName } from "@smartlock/client";
import { compareNames } from "@smartlock/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ListRow, OptionPicker } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

export function VacantLocks(): ReactElement | null {
  const locks = useClientState((state) => state.locks);
  const [open, setOpen] = useState(false);
  const vacant = [...locks.values()].filter((lock) => lock.people === 0 && !lock.removing);
  if (vacant.length === 0) return null;
  return (
    <>
      <ListRow
        icon="lock-closed-outline"
        tone="secondary"
        label={`${countOf(vacant.length, "lock has", "locks have")} no people`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionPicker
          title="Locks with nobody on them"
          options={vacant
            .map(({ id, name }) => ({ value: id, label: doorName(id, locks) ?? name }))
            .sort((a, b) => compareNames(a.label, b.label))}
          onChange={(id) => router.push(`/lock/${id}`)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
