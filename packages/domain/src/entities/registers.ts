/** The stamped fields of a person, a pass and a door. All three use one set of names. */
import { z } from "zod";
import { scheduleShape } from "../rules";
import { idSchema } from "./fields";
import { stampSchema, type Stamp } from "./stamp";

export interface Register<Value> {
  value: Value;
  stamp: Stamp;
  /** The newest stamp of another device that this edit replaced. */
  seen?: Stamp;
}

const register = <Value>(value: z.ZodType<Value>): z.ZodOptional<z.ZodType<Register<Value>>> =>
  z.object({ value, stamp: stampSchema, seen: stampSchema.optional() }).optional();

const sealedPinSchema = z.object({
  /** Under the account's key. Equal PINs have equal text. */
  sealed: z.string(),
  length: z.int(),
  /** It was on a phone that has been lost. */
  lost: z.boolean().optional(),
});
export type SealedPin = z.infer<typeof sealedPinSchema>;

/** Where an imported pass came from. */
export const passSourceSchema = z.object({
  /** The kind of file, or the calendar. */
  id: z.string().max(200),
  /** The booking within it. */
  key: z.string().max(200),
  /** What the file last said. Whatever differs from it was changed by hand. */
  read: z.record(z.string(), z.string()),
  cancelled: z.boolean().optional(),
});
export type PassSource = z.infer<typeof passSourceSchema>;

/** Text is checked where it is typed, so that a stricter rule never makes a record unreadable. */
export const registersSchema = z.object({
  // A door takes each of these from whichever of person, pass and door has the highest stamp.
  pin: register(sealedPinSchema.nullable()),
  /** The app account's address. */
  ble: register(z.string().nullable()),
  schedule: register(z.object(scheduleShape)),
  paused: register(z.boolean()),
  person_paused: register(z.boolean()),
  pin_off: register(z.boolean()),
  nfc_off: register(z.boolean()),
  fingerprint_off: register(z.boolean()),
  ble_off: register(z.boolean()),

  // Of a person.
  name: register(z.string()),
  contact: register(z.string().nullable()),
  note: register(z.string()),
  /** Of a person: ends the passes made under a lower stamp. Of a door: the grants given before it. */
  revoked: register(z.boolean()),

  // Of a pass.
  group_ids: register(z.array(idSchema)),
  source: register(passSourceSchema.nullable()),

  /** Of a door: the group on whose account the owner gave it, or chose not to. */
  group_id: register(idSchema.nullable()),
});
export type Registers = z.infer<typeof registersSchema>;
export type RegisterName = keyof Registers;
export type RegisterValue<Name extends RegisterName> = NonNullable<Registers[Name]>["value"];

/** May put something else in place of the register with the higher stamp. */
export type ConflictRule = (
  name: RegisterName,
  winner: Register<unknown>,
  loser: Register<unknown>
) => Register<unknown>;

export function mergeRegisters(ours: Registers, theirs: Registers, rule?: ConflictRule): Registers {
  const merged: Partial<Record<RegisterName, Register<unknown>>> = { ...theirs, ...ours };
  for (const name of Object.keys(theirs) as RegisterName[]) {
    const [a, b] = [ours[name], theirs[name]];
    if (!a || !b) continue;
    // Two devices can adopt one grant in different states, so equal stamps need an order too.
    const oursWins =
      a.stamp === b.stamp ? JSON.stringify(a.value) < JSON.stringify(b.value) : a.stamp > b.stamp;
    const [winner, loser] = oursWins ? [a, b] : [b, a];
    merged[name] = rule?.(name, winner, loser) ?? winner;
  }
  return merged as Registers;
}

/** The register with the highest stamp. Of equals, the last. */
export function newestRegister<Name extends RegisterName>(
  name: Name,
  layers: { fields: Registers }[]
): Registers[Name] {
  let newest: Registers[Name] = undefined;
  for (const { fields } of layers) {
    const own = fields[name];
    if (own && (!newest || own.stamp >= newest.stamp)) newest = own;
  }
  return newest;
}

export function newestRegisters<Name extends RegisterName>(
  names: Name[],
  layers: { fields: Registers }[]
): Registers {
  const newest: Registers = {};
  for (const name of names) newest[name] = newestRegister(name, layers);
  return newest;
}

/** Every entry of both, with `merge` applied to those that both have. */
export function mergeByKey<Value>(
  ours: Record<string, Value>,
  theirs: Record<string, Value>,
  merge: (ours: Value, theirs: Value) => Value
): Record<string, Value> {
  const merged = { ...ours };
  for (const [key, value] of Object.entries(theirs)) {
    merged[key] = key in ours ? merge(ours[key]!, value) : value;
  }
  return merged;
}
