import {
  ALWAYS,
  counterSchema,
  doorStampsSchema,
  idSchema,
  perSwitch,
  receiptSchema,
  scheduleShape,
  stampSchema,
  ZERO_STAMP,
  type Receipt,
} from "@smartlock/domain";
import { z } from "zod";

/** All that the lock knows of one grant. Without a slot it holds stamps and ids, and no values. */
export const rowSchema = z.object({
  grant: idSchema,
  rev: counterSchema,
  slot: counterSchema.nullable(),
  stamps: doorStampsSchema,
  code: z.string().nullable(),
  schedule: z.object(scheduleShape),
  paused: z.boolean(),
  ble: z.boolean(),
  ...perSwitch(() => z.boolean().default(false)),
  /** The person. Rows of one holder may share a PIN, tags and fingers. */
  holder: idSchema.nullable().default(null),
  /** With `deleted`, only if the whole pass was revoked. */
  pass: idSchema.nullable().default(null),
  /** Named and not dropped. */
  credentials: z.array(idSchema),
  dropped: z.array(idSchema),
  missing: z.array(idSchema),
  err: receiptSchema.shape.err.unwrap().nullable(),
  deleted: z.boolean(),
  /** With `deleted`: its one opening did that. `at` is null if the clock was lost. */
  used: z.object({ at: counterSchema.nullable() }).optional(),
  suspended: z.boolean(),
  contested: receiptSchema.shape.contested,
  /** The Bluetooth stamp that a key change set to zero. */
  retired_ble: stampSchema.optional(),
  /** Gave up its slot after it expired. */
  reclaimed: z.boolean(),
});
export type Row = z.infer<typeof rowSchema>;

export const NO_VALUES = {
  slot: null,
  code: null,
  schedule: ALWAYS,
  paused: false,
  ble: false,
  ...perSwitch(() => false),
};

export function blankRow(grant: string): Row {
  return {
    grant,
    rev: 0,
    stamps: { pin: ZERO_STAMP, schedule: ZERO_STAMP, paused: ZERO_STAMP, ble: ZERO_STAMP },
    ...NO_VALUES,
    holder: null,
    pass: null,
    credentials: [],
    dropped: [],
    missing: [],
    err: null,
    deleted: false,
    suspended: false,
    reclaimed: false,
  };
}

/** A row that names no holder is its own. */
export const holderOf = (row: Row): string => row.holder ?? row.grant;

/** A row that a key change emptied. It is kept only so that readers learn of that. */
export function isClearedByKeyChange(row: Row): boolean {
  return row.slot === null && !row.deleted && !row.reclaimed && !row.suspended && row.err === null;
}

export function receiptOf(row: Row): Receipt {
  const { grant, rev, err, slot, stamps, credentials, dropped, missing } = row;
  if (row.deleted) {
    const used = row.used && { used: true, used_at: row.used.at ?? undefined };
    return { ok: true, grant, rev, deleted: true, ...used };
  }
  // What differs from row to row comes together, which leaves deflate one long run to repeat.
  return {
    ok: err === null,
    ...(err && { err }),
    grant,
    ...(slot !== null && { slot }),
    rev,
    stamps,
    ...(credentials.length > 0 && { credentials }),
    ...(dropped.length > 0 && { dropped }),
    ...(missing.length > 0 && { missing }),
    ...(row.suspended && { suspended: true }),
    ...(row.contested && { contested: true }),
  };
}
