import {
  doorDay,
  INSTANT_CODE_LENGTH,
  instantSchedule,
  termsOpenOn,
  variantsOf,
} from "@smartlock/domain";
import { deriveInstantCode } from "@smartlock/protocol";
import type { LockMemory } from "./memory";
import { blankRow, type Row } from "./row";
import type { LockTime } from "./time";

/** The row that these digits stand for, if they are an instant code that may be first used now. */
export function instantCodeRow(memory: LockMemory, time: LockTime, code: string): Row | undefined {
  const settings = memory.settings.get();
  if (code.length !== INSTANT_CODE_LENGTH || !settings.instant_codes || time.isLost())
    return undefined;
  for (const terms of termsOpenOn(doorDay(settings.zone, time.now()))) {
    for (const variant of variantsOf(terms)) {
      const derived = deriveInstantCode(memory.adminKey()!, terms, variant);
      if (derived.code === code)
        return { ...blankRow(derived.grant), code, schedule: instantSchedule(terms, settings) };
    }
  }
  return undefined;
}
