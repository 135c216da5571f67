import { selectPeople, type ClientState } from "@smartlock/client";
import {
  compareNames,
  eventMethodSchema,
  eventResultSchema,
  type LogFilter,
} from "@smartlock/domain";
import { format, parseISO } from "date-fns";
import { useState, type ReactElement } from "react";
import { Chip, OptionPicker, Row, type Option } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { DateRangeDialog, type DateRange } from "./DateRangeDialog";
import { EVENT_METHODS, EVENT_RESULTS } from "./eventWords";

export interface LogChoices {
  lock_id?: Option<string>;
  person_id?: Option<string>;
  method?: Option<LogFilter["method"]>;
  result?: Option<LogFilter["result"]>;
  dates: DateRange;
}

const METHOD_OPTIONS = eventMethodSchema.options.map((value) => ({
  value,
  ...EVENT_METHODS[value],
}));
const RESULT_OPTIONS = eventResultSchema.options.map((value) => ({
  value,
  label: EVENT_RESULTS[value],
}));

function lockOptions({ locks }: ClientState): Option<string>[] {
  return [...locks.values()]
    .map(({ id, name, group }) => ({ value: id, label: name, detail: group ?? undefined }))
    .sort((a, b) => compareNames(a.label, b.label));
}

function personOptions({ grants }: ClientState, lockId?: string): Option<string>[] {
  return selectPeople(lockId ? new Map([[lockId, grants.get(lockId) ?? []]]) : grants).map(
    ({ id, name, contact }) => ({ value: id, label: name, detail: contact ?? undefined })
  );
}

function describeRange({ from, to }: DateRange): string | undefined {
  const [first, last] = [from, to].map((day) => day && format(parseISO(day), "d MMM yyyy"));
  if (first && last) return first === last ? first : `${first} – ${last}`;
  return first ? `From ${first}` : last ? `Until ${last}` : undefined;
}

interface Props {
  /** Set on a lock's own tab, where there is no lock to choose. */
  lockId?: string;
  choices: LogChoices;
  onChange: (choices: LogChoices) => void;
}

export function LogFilters({ lockId, choices, onChange }: Props): ReactElement {
  const { store } = useClient();
  const [pickingDates, setPickingDates] = useState(false);
  const dates = describeRange(choices.dates);
  return (
    <Row wrap>
      {!lockId && (
        <FilterChip
          name="Lock"
          any="All locks"
          options={() => lockOptions(store.getState())}
          chosen={choices.lock_id}
          onChange={(lock_id) => onChange({ ...choices, lock_id })}
        />
      )}
      <FilterChip
        name="Person"
        any="Everyone"
        options={() => personOptions(store.getState(), lockId ?? choices.lock_id?.value)}
        chosen={choices.person_id}
        onChange={(person_id) => onChange({ ...choices, person_id })}
      />
      <FilterChip
        name="Method"
        any="All methods"
        options={() => METHOD_OPTIONS}
        chosen={choices.method}
        onChange={(method) => onChange({ ...choices, method })}
      />
      <FilterChip
        name="Result"
        any="All results"
        options={() => RESULT_OPTIONS}
        chosen={choices.result}
        onChange={(result) => onChange({ ...choices, result })}
      />
      <Chip
        menu
        label={dates ?? "Dates"}
        spokenLabel={`Dates: ${dates ?? "All dates"}`}
        selected={dates !== undefined}
        onPress={() => setPickingDates(true)}
      />
      {pickingDates && (
        <DateRangeDialog
          value={choices.dates}
          onChange={(range) => onChange({ ...choices, dates: range })}
          onClose={() => setPickingDates(false)}
        />
      )}
    </Row>
  );
}

interface FilterChipProps<Value> {
  name: string;
  any: string;
  /** Asked for when the picker opens, since there can be thousands. */
  options: () => Option<Value>[];
  chosen: Option<Value> | undefined;
  onChange: (chosen: Option<Value> | undefined) => void;
}

function FilterChip<Value>(props: FilterChipProps<Value>): ReactElement {
  const { name, any, options, chosen, onChange } = props;
  const [offered, setOffered] = useState<Option<Value>[] | null>(null);
  return (
    <>
      <Chip
        menu
        label={chosen?.label ?? name}
        spokenLabel={`${name}: ${chosen?.label ?? any}`}
        selected={chosen !== undefined}
        onPress={() => setOffered(options())}
      />
      {offered && (
        <OptionPicker<Value | null>
          title={name}
          options={[{ value: null, label: any }, ...offered]}
          value={chosen?.value ?? null}
          onChange={(value) => onChange(offered.find((option) => option.value === value))}
          onClose={() => setOffered(null)}
        />
      )}
    </>
  );
}
