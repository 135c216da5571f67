import { selectPeople, type GrantDraft, type GrantView, type Person } from "@smartlock/client";
import { isExpired, PIN_LENGTH, resolveSchedule, type Refusal } from "@smartlock/domain";
import { isEqual, uniq } from "es-toolkit";
import { useState } from "react";
import { useClient, useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import {
  draftOf,
  FIELD_NAMES,
  fieldErrors,
  type GrantErrors,
  type GrantFieldName,
  type GrantValues,
} from "./grantValues";
import { scheduleErrors, toDraft } from "./scheduleValues";
import {
  currentGrants,
  familiarPin,
  personValues,
  startingValues,
  type FormSubject,
} from "./startingValues";

const FIELDS = Object.keys(FIELD_NAMES) as GrantFieldName[];

export interface GrantForm {
  lockIds: string[];
  timeZones: string[];
  grant: GrantView | undefined;
  people: readonly Person[];
  person: Person | undefined;
  values: GrantValues;
  /** The values as they were opened, or last saved. */
  baseline: GrantValues;
  dirty: boolean;
  /** The errors to show now: a field is not faulted before the user has had their turn at it. */
  errors: GrantErrors;
  /** Why the last save did not happen, for the footer: the field at fault may be out of sight. */
  summary: string | null;
  /** Where the cursor should go. It is a new object for each refused save. */
  attention: { field: GrantFieldName } | null;
  change(changes: Partial<GrantValues>): void;
  choosePerson(person: Person | undefined): void;
  /** For when the locks have changed: the suggested PIN may be taken there, or too short. */
  suggestPinAgain: () => void;
  leave(field: GrantFieldName): void;
  submit(): GrantDraft | null;
  refuse(refusal: Refusal): void;
  markSaved(): void;
}

export function useGrantForm(subject: FormSubject): GrantForm {
  const { lockIds, grant } = subject;
  const client = useClient();
  const grants = useClientState((state) => state.grants);
  const zones = useClientState(({ locks }) =>
    uniq(lockIds.flatMap((id) => locks.get(id)?.time_zone ?? []))
  );
  const [baseline, setBaseline] = useState(() => startingValues(client, subject));
  const [values, setValues] = useState(baseline);
  const [left, setLeft] = useState<GrantFieldName[]>([]);
  const [attention, setAttention] = useState<GrantForm["attention"]>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [pinChosen, setPinChosen] = useState(false);

  const timeZones = zones.length > 0 ? zones : [deviceTimeZone()];
  const people = selectPeople(grants);
  const person = people.find(({ id }) => id === values.personId);

  function pinError(): string | undefined {
    const kept = grant?.methods.includes("pin") && values.pin === baseline.pin;
    if (kept || !values.methods.includes("pin")) return undefined;
    const theirs = (grant ? [grant] : currentGrants(person)).map(({ id }) => id);
    return client.grants.pinProblem(lockIds, values.pin, theirs) ?? undefined;
  }

  function timeErrors(): GrantErrors {
    const found = scheduleErrors(values.schedule, timeZones);
    if (grant || Object.keys(found).length > 0) return found;
    const draft = toDraft(values.schedule);
    const over = timeZones.some((zone) => isExpired(resolveSchedule(draft, zone), client.now()));
    return over ? { to: "This end has already passed. Choose a later one." } : {};
  }

  const found: GrantErrors = { ...fieldErrors(values), pin: pinError(), ...timeErrors() };
  const faulty = FIELDS.filter((field) => found[field]);
  const isDue = (field: GrantFieldName): boolean =>
    attention !== null ||
    left.includes(field) ||
    (field === "pin" && values.pin.length >= PIN_LENGTH.min);
  const errors: GrantErrors = Object.fromEntries(faulty.filter(isDue).map((f) => [f, found[f]]));
  const refusedField = FIELDS.find((field) => field === refusal?.field);
  if (refusedField) errors[refusedField] = refusal?.message;

  function summarise(): string | null {
    if (refusal) return `Not saved. ${refusal.message}`;
    if (!attention || faulty.length === 0) return null;
    return `Not saved. Check ${faulty.map((field) => FIELD_NAMES[field]).join(" and ")}.`;
  }

  function apply(changes: Partial<GrantValues>): void {
    setValues((before) => ({ ...before, ...changes }));
    setRefusal(null);
  }

  return {
    lockIds,
    timeZones,
    grant,
    people,
    person,
    values,
    baseline,
    dirty: !isEqual(values, baseline),
    errors,
    summary: summarise(),
    attention,
    change(changes) {
      if (changes.pin !== undefined) setPinChosen(true);
      apply(changes);
    },
    choosePerson(chosen) {
      apply(personValues(chosen));
      // One person's PIN must not stay behind for the next one.
      const borrowed = person && familiarPin(client, person, lockIds) === values.pin;
      if (pinChosen && !borrowed) return;
      const pin = chosen && familiarPin(client, chosen, lockIds);
      apply({ pin: pin ?? client.grants.generatePin(lockIds) });
    },
    suggestPinAgain() {
      if (pinChosen && values.pin) return;
      const pin =
        (person && familiarPin(client, person, lockIds)) ?? client.grants.generatePin(lockIds);
      if (!grant && values.pin === baseline.pin) setBaseline({ ...baseline, pin });
      apply({ pin });
    },
    leave: (field) => setLeft(uniq([...left, field])),
    submit() {
      setRefusal(null);
      setAttention(faulty[0] ? { field: faulty[0] } : null);
      return faulty[0] ? null : draftOf(values);
    },
    refuse: setRefusal,
    markSaved: () => setBaseline(values),
  };
}
