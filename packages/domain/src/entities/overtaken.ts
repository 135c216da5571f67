import { stampIn, type Version } from "./stamp";

/** No clock makes a stamp this high, in 2106 or later, and one near the top could never be beaten. */
const FIRST_FORGED_STAMP = "0100000000";

/** The fields that decide what opens, and in which the lock holds something newer than `version`. */
export function overtakenFields<Field extends string>(
  version: Version,
  held: { stamps?: Partial<Record<Field, string>> }
): Exclude<Field, "pass">[] {
  return (Object.keys(held.stamps ?? {}) as Field[]).filter(
    (field): field is Exclude<Field, "pass"> =>
      field !== "pass" &&
      stampIn(held, field) > stampIn(version, field) &&
      stampIn(held, field) < FIRST_FORGED_STAMP
  );
}
