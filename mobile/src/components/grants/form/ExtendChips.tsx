import type { Duration } from "date-fns";
import type { ReactElement } from "react";
import { Chip } from "@/components/ui";

const STEPS = [
  { label: "+1 day", by: { days: 1 } },
  { label: "+1 week", by: { weeks: 1 } },
  { label: "+1 month", by: { months: 1 } },
];

export function ExtendChips({ onExtend }: { onExtend: (by: Duration) => void }): ReactElement[] {
  return STEPS.map(({ label, by }) => (
    <Chip key={label} label={label} onPress={() => onExtend(by)} />
  ));
}
