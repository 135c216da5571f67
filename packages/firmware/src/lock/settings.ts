import { isStampAhead, LOCK_SETTINGS, mergeStamped, ZERO_STAMP } from "@smartlock/domain";
import { wireSettingsShape } from "@smartlock/protocol";
import { mapValues } from "es-toolkit";
import { z } from "zod";

export const settingsSchema = z.object({
  ...wireSettingsShape,
  /** Empty until the lock is paired. */
  zone: z.array(wireSettingsShape.zone.element),
});
export type Settings = z.infer<typeof settingsSchema>;
export const FACTORY_SETTINGS: Settings = settingsSchema.parse({ zone: [], stamps: {} });

const COLUMNS = mapValues(LOCK_SETTINGS, (_, field): (keyof Settings)[] =>
  field === "time_zone" ? ["zone", "zone_rules"] : [field]
);

export function mergeSettings(held: Settings, sent: Settings): Settings {
  return mergeStamped(held, sent, COLUMNS);
}

/** An old key could have left stamps that nothing can beat, so one from the future is never kept. */
export function stampsAfterKeyChange({ stamps }: Settings, now: number): Settings["stamps"] {
  return mapValues(stamps, (stamp, field) =>
    LOCK_SETTINGS[field].keepsStamp && !isStampAhead(stamp, now) ? stamp : ZERO_STAMP
  );
}
