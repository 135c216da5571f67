import {
  findPerson,
  listPeople,
  suggestedPin,
  type GrantView,
  type PersonView,
} from "@smartlock/client";
import { isExpired, PIN_LENGTH, resolveSchedule, type Refusal } from "@smartlock/domain";
import { isEmptyObject, isEqual, union, uniq } from "es-toolkit";
import { useState } from "react";
import { useClient, useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import {
  FIELD_NAMES,
  fieldErrors,
  type GrantErrors,
  type GrantFieldName,
  type GrantValues,
} from "./grantValues";
import { scheduleErrors, toDraft } from "./scheduleValues";
import { newAccessValues, sharedTags, startingValues, type FormSubject } from "./startingValues";
import { useInstantChoice, type InstantChoiceState } from "./useInstantChoice";

const FIELDS = Object.keys(FIELD_NAMES) as GrantFieldName[];

export interface GrantForm {
  lockIds: string[];
  /** Where tags and fingers are enrolled. */
  atLockId: string | undefined;
  timeZones: string[];
  grant: GrantView | undefined;
  people: PersonView[];
  person: PersonView | undefined;
  values: GrantValues;
  /** The values as they were opened, or last saved. */
  baseline: GrantValues;
  dirty: boolean;
  instant: InstantChoiceState;
  /** The errors to show now: a field is not faulted before the user has had their turn at it. */
  errors: GrantErrors;
  /** Why the last save did not happen, for the footer: the field at fault may be out of sight. */
  summary: string | null;
  /** Where the cursor should go. It is a new object for each refused save. */
  attention: { field: GrantFieldName } | null;
  change(changes: Partial<GrantValues>): void;
  choosePerson(person: PersonView | undefined): void;
  /** For when the locks have changed: the suggested PIN may be taken there, or too short. */
  suggestPinAgain: (lockIds?: string[]) => void;
  leave(field: GrantFieldName): void;
  /** Whether the values can be saved. If not, it shows why. */
  submit(): boolean;
  refuse(refusal: Refusal): void;
  markSaved(): void;
}

export function useGrantForm(subject: FormSubject): GrantForm {
  const { lockIds, atLockId, grant, alsoEdited = [] } = subject;
  const client = useClient();
  // Read again at each edit. Following the state would go through everyone at each step of a sync.
  const [people, setPeople] = useState(() => listPeople(client.store.getState()));
  const zones = useClientState(({ locks }) =>
    uniq(lockIds.flatMap((id) => locks.get(id)?.time_zone ?? []))
  );
  const [baseline, setBaseline] = useState(() => startingValues(client, subject));
  const [values, setValues] = useState(baseline);
  const [left, setLeft] = useState<GrantFieldName[]>([]);
  const [attention, setAttention] = useState<GrantForm["attention"]>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [pinChosen, setPinChosen] = useState(false);
  const [timesChosen, setTimesChosen] = useState(subject.schedule !== undefined);

  const timeZones = zones.length > 0 ? zones : [deviceTimeZone()];
  const personId = grant?.person_id ?? values.personId;
  const person = useClientState((state) => (personId ? findPerson(state, personId) : undefined));

  function timeErrors(): GrantErrors {
    const found = scheduleErrors(values.schedule, timeZones);
    if (grant || Object.keys(found).length > 0) return found;
    const draft = toDraft(values.schedule);
    const over = timeZones.some((zone) => isExpired(resolveSchedule(draft, zone), client.now()));
    return over ? { to: "This end has already passed. Choose a later one." } : {};
  }

  const timeProblems = timeErrors();
  const isNew = !grant || !isEqual(values.schedule, baseline.schedule);
  const givesPin = isNew && values.methods.includes("pin") && isEmptyObject(timeProblems);
  const instant = useInstantChoice(
    union(
      lockIds,
      alsoEdited.map(({ lock_id }) => lock_id)
    ),
    givesPin ? toDraft(values.schedule) : null,
    grant && [grant, ...alsoEdited]
  );

  function pinError(): string | undefined {
    const kept = grant?.methods.includes("pin") && values.pin === baseline.pin;
    if (kept || instant.chosen || !values.methods.includes("pin")) return undefined;
    return client.people.pinProblem(person?.id, lockIds, values.pin) ?? undefined;
  }

  const enrolledKinds = baseline.credentials.map(({ kind }) => kind);
  if (sharedTags(person).length > 0) enrolledKinds.push("nfc");
  const found: GrantErrors = {
    ...fieldErrors(values, enrolledKinds),
    pin: pinError(),
    ...timeProblems,
  };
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
    setPeople(listPeople(client.store.getState()));
    setRefusal(null);
  }

  return {
    lockIds,
    atLockId,
    timeZones,
    grant,
    people,
    person,
    values,
    baseline,
    dirty: !isEqual(values, baseline),
    instant,
    errors,
    summary: summarise(),
    attention,
    change(changes) {
      if (changes.pin !== undefined) setPinChosen(true);
      if (changes.schedule) setTimesChosen(true);
      apply(changes);
    },
    choosePerson(chosen) {
      const fresh = newAccessValues(client, chosen, lockIds);
      // One person's PIN must not stay behind for the next one.
      const borrowed = person && client.people.pinOf(person.id) === values.pin;
      apply({
        ...fresh,
        ...(pinChosen && !borrowed && { pin: values.pin }),
        ...(timesChosen && { schedule: values.schedule }),
        credentials: values.credentials,
        methods: union(
          fresh.methods,
          values.credentials.map(({ kind }) => kind)
        ),
      });
    },
    suggestPinAgain(ids = lockIds) {
      if (pinChosen && values.pin) return;
      const pin = suggestedPin(client, person, ids);
      if (!grant && values.pin === baseline.pin) setBaseline({ ...baseline, pin });
      apply({ pin });
    },
    leave: (field) => setLeft(uniq([...left, field])),
    submit() {
      setRefusal(null);
      setAttention(faulty[0] ? { field: faulty[0] } : null);
      return !faulty[0];
    },
    refuse: setRefusal,
    markSaved: () => setBaseline(values),
  };
}
