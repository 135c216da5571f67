import { z } from "zod";
import { PIN_LENGTH } from "../rules";
import { idSchema, instantSchema } from "./fields";
import { credentialSchema, type GrantIntent } from "./grant";
import { mergePasses, passSchema, type Pass } from "./pass";
import {
  mergeByKey,
  mergeRegisters,
  newestRegister,
  registersSchema,
  type ConflictRule,
} from "./registers";
import type { Registers, RegisterValue } from "./registers";

const personCredentialSchema = credentialSchema
  .omit({ id: true, removed: true })
  .extend({ removed_at: instantSchema.optional() });
export type PersonCredential = z.infer<typeof personCredentialSchema>;

/** A person with their passes. Any two copies merge to the same result, in any order. */
export const personRecordSchema = z.object({
  id: idSchema,
  fields: registersSchema,
  /** Tags and fingers by id. Removal is final. */
  credentials: z.record(idSchema, personCredentialSchema),
  passes: z.record(idSchema, passSchema),
});
export type PersonRecord = z.infer<typeof personRecordSchema>;

/** A person record as the server holds it: encrypted and authenticated under the account's key. */
export const sealedPersonSchema = z.object({
  id: idSchema,
  sealed: z.string().regex(/^[0-9a-f]{16}\.[A-Za-z0-9+/]{66,}={0,2}$/),
});
export type SealedPerson = z.infer<typeof sealedPersonSchema>;

/** A person may be given doors up to the first size. The second leaves room to pause or end them all. */
export const PERSON_BYTES = { toGrow: 750_000, sealed: 4_000_000 } as const;

/** Names one sealing of a record, by its key's id and the end of its MAC. */
export function sealedVersion(sealed: string): string {
  // Joining copies. With `+`, the slices would keep all of the text in memory.
  return [sealed.slice(0, 17), sealed.slice(-24)].join("");
}

const MAX_NOTE_LENGTH = 500;
export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `A note can have at most ${MAX_NOTE_LENGTH} characters.`);

export function mergePeople(
  ours: PersonRecord,
  theirs: PersonRecord,
  rule?: ConflictRule
): PersonRecord {
  return {
    id: ours.id,
    fields: mergeRegisters(ours.fields, theirs.fields, rule),
    credentials: mergeByKey(ours.credentials, theirs.credentials, (a, b) =>
      (a.removed_at ?? -1) > (b.removed_at ?? -1) ? a : b
    ),
    passes: mergeByKey(ours.passes, theirs.passes, (a, b) => mergePasses(a, b, rule)),
  };
}

export function isPassRevoked(person: PersonRecord, pass: Pass): boolean {
  return pass.revoked || pass.made_under < (person.fields.revoked?.stamp ?? "");
}

/** The person, each pass and each door: all that has registers. */
export function layersOf(person: PersonRecord): { fields: Registers }[] {
  const passes = Object.values(person.passes);
  const layers: { fields: Registers }[] = [person, ...passes];
  for (const { doors } of passes) layers.push(...Object.values(doors));
  return layers;
}

/** The pass that lists a grant. A device that lacked that pass may have adopted the grant as well. */
export function passIdOf({ passes }: PersonRecord, grant: GrantIntent): string | undefined {
  const lists = (id: string): boolean =>
    passes[id]?.doors[grant.lock_id]?.grants[grant.id] !== undefined;
  const gave = (id: string): boolean => lists(id) && !passes[id]!.adopted;
  if (grant.pass_id && gave(grant.pass_id)) return grant.pass_id;
  const ids = Object.keys(passes);
  return ids.find(gave) ?? ids.find(lists);
}

/** Every grant that the person's passes have ever had. */
export function listedGrantIds(person: PersonRecord): string[] {
  return Object.values(person.passes).flatMap(({ doors }) =>
    Object.values(doors).flatMap(({ grants }) => Object.keys(grants))
  );
}

/** The PIN or account for a person's next door: their own, or else that of their newest adopted grant. */
export function sharedValue<Name extends "pin" | "ble">(
  person: PersonRecord,
  name: Name
): RegisterValue<Name> | null {
  const adopted = Object.values(person.passes).filter(
    ({ adopted, fields }) =>
      adopted && !fields.schedule?.value.once && (fields.pin?.value?.length ?? 0) <= PIN_LENGTH.max
  );
  return (person.fields[name] ?? newestRegister(name, adopted))?.value ?? null;
}
