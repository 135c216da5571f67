import { byGroupAndName, doorName, vacantLockIds } from "@smartlock/client";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { ListRow, OptionPicker } from "@/components/ui";
import { usePacedFleet } from "../usePacedFleet";
import { countOf } from "@/utils/countOf";

export function VacantLocks(): ReactElement | null {
  const { locks, grants } = usePacedFleet();
  const [open, setOpen] = useState(false);
  const vacant = useMemo(() => vacantLockIds({ locks, grants }), [locks, grants]);
  if (vacant.length === 0) return null;
  return (
    <>
      <ListRow
        icon="lock-closed-outline"
        tone="secondary"
        label={`${countOf(vacant.length, "door is", "doors are")} vacant`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionPicker
          title="Vacant doors"
          options={vacant
            .map((id) => locks.get(id)!)
            .sort(byGroupAndName)
            .map(({ id, name }) => ({ value: id, label: doorName(id, locks) ?? name }))}
          onChange={(id) => router.push(`/lock/${id}`)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
