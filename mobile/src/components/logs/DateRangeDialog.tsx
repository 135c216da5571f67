import { parseDoorTime, Refusal, type LogFilter } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { DateField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";

/** Days such as "2027-03-13", both included. An empty one leaves that side open. */
export interface DateRange {
  from: string;
  to: string;
}

export const ANY_DATE: DateRange = { from: "", to: "" };

export function rangeInstants({ from, to }: DateRange, zone: string): LogFilter {
  return {
    from: from ? parseDoorTime(from, zone, "start") : undefined,
    to: to ? parseDoorTime(to, zone, "end") : undefined,
  };
}

interface Props {
  value: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeDialog({ value, onChange, onClose }: Props): ReactElement {
  const [range, setRange] = useState(value);
  const apply = useAction(
    () => {
      const { from = 0, to = Infinity } = rangeInstants(range, "UTC");
      if (to <= from) throw new Refusal("invalid", "The last day is before the first.", "to");
      onChange(range);
      onClose();
    },
    { inline: true }
  );
  return (
    <FormDialog title="Dates" submitLabel="Apply" submit={apply} fields={["to"]} onClose={onClose}>
      <DateField
        label="First day"
        optional
        value={range.from}
        onChange={(from) => setRange({ ...range, from })}
      />
      <DateField
        label="Last day"
        optional
        value={range.to}
        onChange={(to) => setRange({ ...range, to })}
        error={problemOf(apply.error, "to")}
      />
    </FormDialog>
  );
}
