import {
  EVENT_METHODS,
  EVENT_RESULTS,
  listPeople,
  loggedLocks,
  loggedName,
  type ClientState,
} from "@smartlock/client";
import {
  compareNames,
  eventMethodSchema,
  eventResultSchema,
  type LogFilter,
  type RemovedLock,
} from "@smartlock/domain";
import { format, parseISO } from "date-fns";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { personOptions } from "@/components/grants/describePerson";
import { Chip, OptionPicker, Row, type Option } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { DateRangeDialog, type DateRange } from "./DateRangeDialog";
import { METHOD_ICONS } from "./eventWords";

export interface LogChoices {
  group_id?: Option<string>;
  lock_id?: Option<string>;
  person_id?: Option<string>;
  method?: Option<LogFilter["method"]>;
  result?: Option<LogFilter["result"]>;
  dates: DateRange;
}

const METHOD_OPTIONS = eventMethodSchema.options.map((value) => ({
  value,
  label: EVENT_METHODS[value],
  icon: METHOD_ICONS[value],
}));
const RESULT_OPTIONS = eventResultSchema.options.map((value) => ({
  value,
  label: EVENT_RESULTS[value],
}));

function lockOptions(
  state: ClientState,
  removed: readonly RemovedLock[],
  group_id?: string
): Option<string>[] {
  return [...loggedLocks(state, removed, { group_id }).values()]
    .map((lock) => ({ value: lock.id, label: loggedName(lock), detail: lock.group ?? undefined }))
    .sort((a, b) => compareNames(a.label, b.label));
}

function peopleAt(state: ClientState, lockId?: string): Option<string>[] {
  const people = listPeople(state).filter(
    ({ grants }) => !lockId || grants.some(({ lock_id }) => lock_id === lockId)
  );
  return personOptions(people, state.locks).map((option) => ({
    ...option,
    value: option.value.id,
  }));
}

function describeRange({ from, to }: DateRange): string | undefined {
  const [first, last] = [from, to].map((day) => day && format(parseISO(day), "d MMM yyyy"));
  if (first && last) return first === last ? first : `${first} – ${last}`;
  return first ? `From ${first}` : last ? `Until ${last}` : undefined;
}

interface Props extends PropsWithChildren {
  /** Set on a lock's own tab, where there is no lock to choose. */
  lockId?: string;
  removed: readonly RemovedLock[];
  choices: LogChoices;
  onChange: (choices: LogChoices) => void;
}

export function LogFilters({ lockId, removed, choices, onChange, children }: Props): ReactElement {
  const { store } = useClient();
  const [pickingDates, setPickingDates] = useState(false);
  const groups = useClientState((state) => state.groups);
  const dates = describeRange(choices.dates);
  return (
    <Row wrap>
      {!lockId && groups.length > 0 && (
        <FilterChip
          name="Group"
          any="All groups"
          options={() => groups.map(({ id, name }) => ({ value: id, label: name }))}
          chosen={choices.group_id}
          onChange={(group_id) => onChange({ ...choices, group_id, lock_id: undefined })}
        />
      )}
      {!lockId && (
        <FilterChip
          name="Lock"
          any="All locks"
          options={() => lockOptions(store.getState(), removed, choices.group_id?.value)}
          chosen={choices.lock_id}
          onChange={(lock_id) => onChange({ ...choices, lock_id })}
        />
      )}
      <FilterChip
        name="Person"
        any="Everyone"
        options={() => peopleAt(store.getState(), lockId ?? choices.lock_id?.value)}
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
      {children}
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
