import type { GrantChanges, GrantDraft, GrantView } from "@smartlock/client";
import {
  contactSchema,
  credentialKindSchema,
  emailSchema,
  labelSchema,
  personNameSchema,
  type Credential,
  type Method,
} from "@smartlock/domain";
import { differenceBy, isEqual, pickBy, xor } from "es-toolkit";
import type { ZodType } from "zod";
import {
  ALWAYS_VALUES,
  scheduleChanges,
  scheduleValuesOf,
  toDraft,
  type ScheduleValues,
} from "./scheduleValues";

/** What the form holds. A method that is switched off keeps its input, but is not saved. */
export interface GrantValues {
  /** Null for a new person. */
  personId: string | null;
  name: string;
  contact: string;
  methods: Method[];
  pin: string;
  inviteEmail: string;
  credentials: Credential[];
  schedule: ScheduleValues;
}

/** In the form's order, as a message names them. The keys are the fields of the client's refusals. */
export const FIELD_NAMES = {
  holder_name: "the name",
  contact: "the contact",
  methods: "the methods",
  pin: "the PIN",
  nfc: "the NFC tags",
  fingerprint: "the fingerprints",
  invite_email: "the invite e-mail",
  weekly: "the days and hours",
  from: "the start",
  to: "the end",
} as const;

export type GrantFieldName = keyof typeof FIELD_NAMES;
export type GrantErrors = Partial<Record<GrantFieldName, string>>;

export const BLANK_VALUES: GrantValues = {
  personId: null,
  name: "",
  contact: "",
  methods: ["pin"],
  pin: "",
  inviteEmail: "",
  credentials: [],
  schedule: ALWAYS_VALUES,
};

const NOTHING_ENROLLED = {
  nfc: "Enrol a tag, or switch NFC off.",
  fingerprint: "Enrol a finger, or switch Fingerprint off.",
};

export function valuesOf(grant: GrantView, pin: string | null, timeZone: string): GrantValues {
  return {
    personId: grant.person_id,
    name: grant.holder_name,
    contact: grant.contact ?? "",
    methods: grant.methods,
    pin: pin ?? "",
    inviteEmail: grant.invite_email ?? "",
    credentials: grant.credentials.filter(({ removed }) => !removed),
    schedule: scheduleValuesOf(grant, timeZone),
  };
}

export function problemWith(schema: ZodType, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

/**
 * All but the PIN and the schedule, which depend on the locks. `enrolledKinds` may be on with nothing
 * in the form: the person has a tag already, or their last one is being removed.
 */
export function fieldErrors(values: GrantValues, enrolledKinds: Method[]): GrantErrors {
  const { name, contact, methods, inviteEmail, credentials } = values;
  const errors: GrantErrors = { holder_name: problemWith(personNameSchema, name) };
  if (contact.trim()) errors.contact = problemWith(contactSchema, contact);
  if (methods.length === 0) errors.methods = "Switch on at least one method.";
  if (methods.includes("ble")) {
    errors.invite_email = inviteEmail.trim()
      ? problemWith(emailSchema, inviteEmail)
      : "Bluetooth needs an app account. Enter the e-mail address to invite.";
  }
  for (const kind of credentialKindSchema.options.filter((one) => methods.includes(one))) {
    const enrolled = credentials.filter((credential) => credential.kind === kind);
    errors[kind] =
      enrolled.length === 0 && !enrolledKinds.includes(kind)
        ? NOTHING_ENROLLED[kind]
        : enrolled.map(({ label }) => problemWith(labelSchema, label)).find(Boolean);
  }
  return errors;
}

function tidied(schema: ZodType<string>, text: string): string {
  return schema.safeParse(text).data ?? text.trim();
}

export function draftOf(values: GrantValues): GrantDraft & { credentials: Credential[] } {
  const { personId, methods } = values;
  return {
    ...(personId && { person_id: personId }),
    holder_name: tidied(personNameSchema, values.name),
    contact: tidied(contactSchema, values.contact) || null,
    pin: methods.includes("pin") ? values.pin : null,
    invite_email: methods.includes("ble") ? tidied(emailSchema, values.inviteEmail) : null,
    schedule: toDraft(values.schedule),
    credentials: values.credentials
      .filter(({ kind }) => methods.includes(kind))
      .map((credential) => ({ ...credential, label: tidied(labelSchema, credential.label) })),
  };
}

function differing<T extends object>(before: T, after: T): Partial<T> {
  return pickBy(after, (value, key) => !isEqual(value, before[key as keyof T]));
}

/** Only what the user changed, so that another device's edit of the rest survives. */
export function changesBetween(before: GrantValues, after: GrantValues): GrantChanges {
  const { person_id: _was, schedule: _from, credentials: _had, ...old } = draftOf(before);
  const { person_id: _is, schedule: _to, credentials: has, ...now } = draftOf(after);
  const schedule = scheduleChanges(before.schedule, after.schedule);
  // A PIN or account is switched by its value.
  const switched = xor(before.methods, after.methods).filter(
    (one) => one !== "pin" && one !== "ble"
  );
  const added = differenceBy(has, before.credentials, ({ id }) => id);
  const removed = differenceBy(before.credentials, after.credentials, ({ id }) => id);
  return {
    ...differing(old, now),
    ...(Object.keys(schedule).length > 0 && { schedule }),
    ...(switched.length > 0 && { methods: after.methods }),
    ...(added.length > 0 && { add_credentials: added }),
    ...(removed.length > 0 && { remove_credentials: removed.map(({ id }) => id) }),
  };
}
