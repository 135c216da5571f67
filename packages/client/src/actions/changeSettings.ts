import {
  accept,
  instantSettings,
  LOCK_SETTINGS,
  lockCan,
  Refusal,
  SETTINGS_FIELDS,
  type Settings,
  type SettingsField,
} from "@smartlock/domain";
import { withLockField } from "../rules/stamping";
import type { ActionContext } from "./context";
import { keepDoorTimes } from "./keepDoorTimes";
import { PeopleEdit } from "./peopleEdit";

export async function changeSettings(
  context: ActionContext,
  lockIds: string[],
  changes: Partial<Settings>
): Promise<void> {
  const fields = SETTINGS_FIELDS.filter((field) => changes[field] !== undefined);
  await context.db.transact(async (tx) => {
    const people = new PeopleEdit(context, tx);
    for (const id of lockIds) {
      const before = context.ownedLock(id);
      let lock = before;
      for (const field of fields) {
        if (!lockCan(lock, field)) {
          throw new Refusal("unsupported", `${lock.name} does not have this setting.`, field);
        }
        const value = accept<Settings[SettingsField]>(
          LOCK_SETTINGS[field].schema,
          changes[field],
          field
        );
        // Stamping an unchanged setting would stop instant codes until the lock confirms it.
        const isInForce =
          value === lock[field] && lock.settings_held?.[field] === lock.stamps[field];
        if (isInForce && instantSettings(true).some((name) => name === field)) continue;
        lock = withLockField(context, lock, field, value);
      }
      tx.save("lock", lock);
      keepDoorTimes(people, before, lock.time_zone);
    }
    await people.save();
  });
}
