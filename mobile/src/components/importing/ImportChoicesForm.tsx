import { doorName, type ImportChoices } from "@smartlock/client";
import { compareNames, firstFew, type ColumnMeaning } from "@smartlock/domain";
import { partition } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { Banner, Expander, SelectField, SwitchRow, Text, type Option } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { MEANING_LABELS } from "./importWords";
import type { Preview } from "./useImport";

interface Props {
  preview: Preview;
  onChange: (changes: ImportChoices) => void;
}

const MEANINGS = Object.entries(MEANING_LABELS).map(([value, label]) => ({
  value: value as ColumnMeaning,
  label,
}));
const DATE_ORDERS = [
  { value: null, label: "As the file’s dates show" },
  { value: "dmy", label: "Day first", detail: "03/04/2027 is 3 April" },
  { value: "mdy", label: "Month first", detail: "03/04/2027 is 4 March" },
] as const;
const EXAMPLE_LENGTH = 60;
const UNMATCHED_SHOWN = 20;

function useLockOptions(): Option<string | null>[] {
  const { store } = useClient();
  const [options] = useState(() => {
    const { locks } = store.getState();
    return [...locks.values()]
      .filter(({ removing }) => !removing)
      .map(({ id, name, group }) => {
        const label = doorName(id, locks) ?? name;
        return { value: id, label, detail: label === name ? (group ?? undefined) : undefined };
      })
      .sort((a, b) => compareNames(a.label, b.label));
  });
  return options;
}

function ColumnChoices({ preview: { plan, choices }, onChange }: Props): ReactElement {
  const [isOpen, setOpen] = useState(plan.question !== null);
  const leftOut = plan.columns
    .filter(({ meaning }) => meaning === "ignored")
    .map(({ heading }) => heading);
  const used = `${plan.columns.length - leftOut.length} used`;
  return (
    <Expander
      title="Columns"
      subtitle={leftOut.length > 0 ? `${used}. Left out: ${firstFew(leftOut, 5)}` : `All ${used}`}
      open={isOpen}
      onToggle={setOpen}
    >
      {plan.columns.map(({ key, heading, example, meaning, question }) => (
        <SelectField
          key={key}
          label={heading.slice(0, EXAMPLE_LENGTH)}
          hint={example ? `Such as ${example.slice(0, EXAMPLE_LENGTH)}` : "Empty"}
          error={question ? "Say what this column holds, or leave it out." : undefined}
          options={MEANINGS}
          value={question ? null : meaning}
          onChange={(chosen) =>
            chosen && onChange({ columns: { ...choices.columns, [key]: chosen } })
          }
        />
      ))}
      <SwitchRow
        label="These are bookings"
        detail="A date with no time then means the lock’s check-in or check-out time, not the whole day."
        value={plan.isBookings}
        onChange={(bookings) => onChange({ bookings })}
      />
    </Expander>
  );
}

function ListingChoices({ preview: { plan, choices }, onChange }: Props): ReactElement {
  const options = [{ value: null, label: "No lock: leave it out" }, ...useLockOptions()];
  const offered = new Set<unknown>(options.map(({ value }) => value));
  const [matched, unmatched] = partition(plan.listings, ({ key }) =>
    offered.has(choices.locks?.[key])
  );
  const [isOpen, setOpen] = useState(unmatched.length > 0);
  const shown = new Set([...matched, ...unmatched.slice(0, UNMATCHED_SHOWN)]);
  return (
    <Expander
      title="Locks"
      subtitle={
        unmatched.length > 0
          ? `${countOf(unmatched.length, "name")} to match`
          : `${countOf(matched.length, "name")} matched`
      }
      open={isOpen}
      onToggle={setOpen}
    >
      {plan.listings
        .filter((listing) => shown.has(listing))
        .map(({ key, label }) => (
          <SelectField
            key={key}
            label={label}
            options={options}
            value={choices.locks?.[key] === undefined ? "" : choices.locks[key]}
            onChange={(lockId) => onChange({ locks: { ...choices.locks, [key]: lockId } })}
          />
        ))}
      {unmatched.length > UNMATCHED_SHOWN && (
        <Text variant="small" tone="muted">
          More names appear as you match these.
        </Text>
      )}
    </Expander>
  );
}

function OnlyLockChoice({ preview: { choices }, onChange }: Props): ReactElement {
  return (
    <SelectField
      label="Lock"
      hint="Everyone in this file gets it, and the entrances of its group."
      options={useLockOptions()}
      value={choices.lock ?? null}
      onChange={(lock) => lock && onChange({ lock })}
    />
  );
}

/** How the file was understood, for the owner to correct. */
export function ImportChoicesForm(props: Props): ReactElement {
  const { plan, choices } = props.preview;
  return (
    <>
      {plan.question && (
        <Banner tone={plan.columns.length > 0 ? "warning" : "accent"} message={plan.question} />
      )}
      {plan.needsLock && <OnlyLockChoice {...props} />}
      {plan.columns.length > 0 && <ColumnChoices {...props} />}
      {plan.listings.length > 0 && <ListingChoices {...props} />}
      {plan.hasDateOrder && (
        <SelectField
          label="Date order"
          options={DATE_ORDERS}
          value={choices.dates ?? null}
          onChange={(dates) => props.onChange({ dates: dates ?? undefined })}
        />
      )}
    </>
  );
}
