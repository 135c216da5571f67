import type { ReactElement } from "react";
import { Chip } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { NO_END, type ScheduleValues } from "./scheduleValues";

interface Props {
  lockIds: string[];
  value: ScheduleValues;
  onChange: (changes: Partial<ScheduleValues>) => void;
}

/** Whole days would give the leaving and the arriving guest all of the changeover day. */
export function StayTimesChip({ lockIds, value, onChange }: Props): ReactElement | null {
  const { from, to } = value;
  const lock = useClientState(({ locks }) => {
    const chosen = lockIds.flatMap((id) => locks.get(id) ?? []);
    return chosen.find(({ entrance }) => !entrance) ?? chosen[0];
  });
  if (!lock || to.date <= from.date || to.time !== NO_END.time) return null;
  return (
    <Chip
      label={from.date ? "Check-in to check-out" : "End at check-out"}
      onPress={() =>
        onChange({ from: { ...from, time: lock.check_in }, to: { ...to, time: lock.check_out } })
      }
    />
  );
}
