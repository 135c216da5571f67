import { mapValues, pick } from "es-toolkit";
import { z } from "zod";
import { timeZoneSchema, typedTimeSchema } from "../rules";
import { instantSchema } from "./fields";
import { lockdownSchema } from "./lockdown";
import { stampSchema, ZERO_STAMP, type Version } from "./stamp";

interface Setting<Value, Audience> {
  /** Checks a value wherever it is entered or received. */
  schema: z.ZodType<Value, Value>;
  /** What a lock does until the owner sets it. Stored data relies on it, so it never changes. */
  default: NoInfer<Value>;
  seenBy: Audience;
  /** Not stamped afresh by a key change or a pairing, which could undo another device's later order. */
  keepsStamp?: true;
}

const setting = <Value, Audience extends "owner" | "app_users">(
  entry: Setting<Value, Audience>
): Setting<Value, Audience> => entry;

/**
 * What the owner sets and the lock must hear of. Records, frames, proofs and the lock's memory are
 * all derived from this table. A setting that is absent anywhere is its default under a zero stamp.
 */
export const LOCK_SETTINGS = {
  toggle_mode: setting({ schema: z.boolean(), default: false, seenBy: "app_users" }),
  time_zone: setting({ schema: timeZoneSchema, default: "UTC", seenBy: "app_users" }),
  /** When a stay that is given by its dates alone starts and ends, in door time. */
  check_in: setting({ schema: typedTimeSchema, default: "15:00", seenBy: "owner" }),
  check_out: setting({ schema: typedTimeSchema, default: "11:00", seenBy: "owner" }),
  instant_codes: setting({ schema: z.boolean(), default: true, seenBy: "owner" }),
  lockdown: setting({
    schema: lockdownSchema.nullable(),
    default: null,
    seenBy: "owner",
    keepsStamp: true,
  }),
  /** Each new value ends the keypad's lockout once. */
  keypad_cleared_at: setting({
    schema: instantSchema,
    default: 0,
    seenBy: "owner",
    keepsStamp: true,
  }),
};

type Table = typeof LOCK_SETTINGS;
export type SettingsField = keyof Table;
export type Settings = { [Field in SettingsField]: Table[Field]["default"] };
type SharedField = {
  [Field in SettingsField]: Table[Field]["seenBy"] extends "app_users" ? Field : never;
}[SettingsField];

export const SETTINGS_FIELDS = Object.keys(LOCK_SETTINGS) as SettingsField[];
export const RESTAMPED_SETTINGS = SETTINGS_FIELDS.filter(
  (field) => !LOCK_SETTINGS[field].keepsStamp
);

export const SHARED_SETTINGS = SETTINGS_FIELDS.filter(
  (field): field is SharedField => LOCK_SETTINGS[field].seenBy === "app_users"
);

export const settingsShape = mapValues(LOCK_SETTINGS, (entry: Setting<unknown, string>) =>
  entry.schema.default(entry.default)
) as { [Field in SettingsField]: z.ZodDefault<Table[Field]["schema"]> };
export const sharedSettingsShape = pick(settingsShape, SHARED_SETTINGS);
export const DEFAULT_SETTINGS: Settings = z.object(settingsShape).parse({});

export const settingsStampsSchema = z.object(
  mapValues(LOCK_SETTINGS, () => stampSchema.default(ZERO_STAMP))
);

/** The stamps that a lock reports. It leaves out the settings that it does not have. */
export const heldSettingsSchema = z.object(mapValues(LOCK_SETTINGS, () => stampSchema.optional()));
type HeldSettings = z.infer<typeof heldSettingsSchema>;

/** The settings in `version` that the lock has yet to confirm. One that it lacks never waits. */
export function unconfirmedSettings(version: Version, held: HeldSettings | null): SettingsField[] {
  return SETTINGS_FIELDS.filter((field) => {
    const wanted = version.stamps?.[field] ?? ZERO_STAMP;
    return !held || (held[field] ?? wanted) < wanted;
  });
}
