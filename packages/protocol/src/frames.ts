import {
  bytes32Schema,
  counterSchema,
  CREDENTIAL_LIMITS,
  credentialKindSchema,
  denialReasonSchema,
  doorCodeSchema,
  doorStampsSchema,
  idSchema,
  instantSchema,
  scheduleShape,
  settingsShape,
  settingsStampsSchema,
  switchesShape,
  type Schedule,
} from "@smartlock/domain";
import { omit } from "es-toolkit";
import { z } from "zod";
import type { RandomBytes } from "./bytes";
import { byColumn, inEitherForm } from "./columns";
import { sealJson } from "./envelope";
import { keyIdOf, type Key } from "./keys";

export const challengeSchema = z.string().regex(/^[0-9a-f]{16}$/);
/** A challenge is good for one frame, within this much of the lock's uptime. */
export const CHALLENGE_LIFETIME_MS = 15_000;
export const ENROL_TIMEOUT_MS = 60_000;
/** More than a lock has slots for, and few enough for one message. */
export const MAX_ACCEPTED_GRANTS = 1000;

const credentialIds = z.array(idSchema).max(CREDENTIAL_LIMITS.ever);

/**
 * The lock's `rev` up to which the sender knew of every change, deletions included. A full table
 * forgets only rows that are no newer than this, so no frame can bring back a forgotten deletion.
 */
const seenRev = counterSchema.optional();

/** Absent fields are empty, unlimited or false. */
const grantShape = {
  /** The preferred slot. The lock answers with the slot that it took. */
  slot: counterSchema.optional(),
  grant: idSchema,
  from: instantSchema.optional(),
  to: instantSchema.optional(),
  weekly: scheduleShape.weekly_windows.min(1).optional(),
  /** Part of the schedule: the first opening deletes the grant. */
  once: z.boolean().optional(),
  paused: z.boolean().optional(),
  ble: z.boolean().optional(),
  credentials: credentialIds.optional(),
  dropped: credentialIds.optional(),
  /** The UIDs of those of `credentials` that this lock need not read itself. */
  tags: z
    .array(z.tuple([idSchema, z.string().min(1).max(64)]))
    .max(CREDENTIAL_LIMITS.ever)
    .optional(),
  /** With a `pass` stamp, an absent holder is `grant`, and an absent pass is the holder. */
  holder: idSchema.optional(),
  pass: idSchema.optional(),
  ...switchesShape,
  stamps: doorStampsSchema,
  seen_rev: seenRev,
};

const boltShape = {
  challenge: challengeSchema,
  /** The lock refuses once the challenge is older than this. */
  within_ms: counterSchema,
  via: z.enum(["ble", "remote"]),
};

/** A lock has no zone database, so it gets a table of offsets in place of its zone's name. */
export const wireSettingsShape = {
  ...omit(settingsShape, ["time_zone"]),
  zone: z
    .array(z.tuple([z.int(), z.int().min(-1080).max(1080)]))
    .min(1)
    .max(100),
  zone_rules: z.string().max(16).default(""),
  stamps: settingsStampsSchema,
};

export const frameSchema = z.discriminatedUnion("op", [
  z.object({ op: z.literal("add_pin"), code: doorCodeSchema, ...grantShape }),
  z.object({ op: z.literal("add_grant"), ...grantShape }),
  z.object({
    op: z.literal("delete_grant"),
    grant: idSchema,
    /** Also deletes every other grant of this pass, now and whenever one arrives. */
    pass: idSchema.optional(),
    seen_rev: seenRev,
  }),
  z.object({ op: z.literal("set_settings"), ...wireSettingsShape }),
  /** Sealed under the key from the pairing exchange, which it makes the admin key. */
  z.object({
    op: z.literal("commit"),
    now: instantSchema,
    /** For a lock that replaces another: `rev` and `seq` go on from at least this. */
    count_from: counterSchema.max(2 ** 48).optional(),
  }),
  z.object({ op: z.literal("set_clock"), challenge: challengeSchema, now: instantSchema }),
  z.object({
    op: z.literal("unlock"),
    ...boltShape,
    /** In toggle mode, a door that is held open stays so, where it would otherwise lock. */
    keep_open: z.boolean().optional(),
  }),
  /** An op of its own, so that a lock which does not know it refuses it and does not open. */
  z.object({ op: z.literal("lock"), ...boltShape }),
  z.object({
    op: z.literal("enrol"),
    challenge: challengeSchema,
    credential: idSchema,
    kind: credentialKindSchema,
    /** The wait ends once no request has come for this long, as when the phone has gone. */
    idle_ms: counterSchema.optional(),
  }),
  z.object({ op: z.literal("cancel_enrol"), credential: idSchema }),
  z.object({
    op: z.literal("change_key"),
    ephemeral: bytes32Schema,
    /** The `grantDigest`, under the new key, of each grant that stays in force. */
    accepted: z.array(z.string().regex(/^[0-9a-f]{16}$/)).max(MAX_ACCEPTED_GRANTS),
    /** The owner has checked every row that was without a slot at this `rev`. */
    checked_rev: counterSchema.optional(),
  }),
  z.object({ op: z.literal("wipe") }),
]);
export type Frame = z.infer<typeof frameSchema>;
export type FrameOf<Op extends Frame["op"]> = Extract<Frame, { op: Op }>;
export type GrantFrame = FrameOf<"add_pin" | "add_grant">;
export type BoltFrame = FrameOf<"unlock" | "lock">;

export const isBoltFrame = (frame: Frame): frame is BoltFrame =>
  frame.op === "unlock" || frame.op === "lock";

/** Sealed under the key of the unlock, with purpose `answer` and the challenge as its scope. */
export const unlockAnswerSchema = z.union([
  /** `open` is false when the frame has locked the door. */
  z.object({ ok: z.literal(true), open: z.boolean() }),
  z.object({ ok: z.literal(false), err: denialReasonSchema }),
]);
export type UnlockAnswer = z.infer<typeof unlockAnswerSchema>;

const MAX_FRAMES_PER_ENVELOPE = 128;
/** The plaintext of every envelope to a lock. Its scope is the lock's hardware ID. */
export const framesSchema = inEitherForm(z.array(frameSchema).min(1).max(MAX_FRAMES_PER_ENVELOPE));

export function sealCommands(
  adminKey: Key,
  hardwareId: string,
  frames: Frame[],
  random: RandomBytes
): Uint8Array {
  const label = keyIdOf(adminKey);
  return sealJson(
    { key: adminKey, purpose: "command", scope: hardwareId, label },
    byColumn(frames),
    random
  );
}

/** For all but an owner with the server's time. The lock limits how far this moves its clock. */
export function sealClockCorrection(
  reportKey: Key,
  hardwareId: string,
  time: { challenge: string; now: number },
  random: RandomBytes
): Uint8Array {
  const sealing = { key: reportKey, purpose: "clock", scope: hardwareId } as const;
  return sealJson(sealing, [{ op: "set_clock", ...time }], random);
}

/** The label of an app user's unlock, from which the lock derives their grant key. */
export const unlockLabel = (grantId: string, bleStamp: string): string => `${grantId}/${bleStamp}`;

export function frameSchedule({ from, to, weekly = [], once = false }: GrantFrame): Schedule {
  const dated = from === undefined && to === undefined ? "always" : "range";
  return {
    schedule_type: weekly.length > 0 ? "weekly" : dated,
    valid_from: from ?? null,
    valid_to: to ?? null,
    weekly_windows: weekly,
    once,
  };
}
