import { idSchema, stampSchema, type Receipt } from "@smartlock/domain";
import {
  framesSchema,
  grantKeyOf,
  isBoltFrame,
  openJson,
  readHeader,
  reportKeyOf,
  sealJson,
  unlessForged,
  type BoltFrame,
  type Frame,
  type FrameOf,
  type Key,
  type Purpose,
  type SyncReply,
  type UnlockAnswer,
} from "@smartlock/protocol";
import { isEqual } from "es-toolkit";
import { z } from "zod";
import type { BoltMove } from "./bolt";
import { changeKey, commit, wipe } from "./ownership";
import type { LockParts } from "./parts";
import { mergeSettings } from "./settings";

type Result = SyncReply["results"][number];

const appUserSchema = z.tuple([idSchema, stampSchema]);
type AppUser = z.infer<typeof appUserSchema>;

function moveOf(frame: BoltFrame): BoltMove {
  if (frame.op === "lock") return "lock";
  return frame.keep_open ? "open" : "toggle";
}

/** Carries out the envelopes of one request, each under the key that is current by then. */
export class EnvelopeHandler {
  /** The last receipt for each grant that the request named. */
  readonly receipts = new Map<string, Receipt>();
  answer: Uint8Array | null = null;

  constructor(private readonly parts: LockParts) {}

  handle(envelope: Uint8Array): Result {
    const run = unlessForged(null, () => this.read(envelope));
    if (!run) return "unreadable";
    return run() ? "ok" : "refused";
  }

  /** Reading changes nothing, so an envelope that is wrong anywhere has no effect at all. */
  private read(envelope: Uint8Array): (() => boolean) | null {
    const { purpose, label } = readHeader(envelope);
    const adminKey = this.parts.memory.adminKey();
    if (!adminKey) return this.readCommit(envelope);
    if (purpose === "unlock") return this.readUnlock(envelope, adminKey, label);
    if (purpose === "clock") return this.readClock(envelope, adminKey);
    const frames = this.commands(envelope, adminKey);
    return frames && (() => this.runAll(frames));
  }

  private open(envelope: Uint8Array, key: Key, purpose: Purpose): Frame[] {
    return openJson({ key, purpose, scope: this.parts.ports.hardwareId }, envelope, framesSchema);
  }

  private commands(envelope: Uint8Array, key: Key): Frame[] | null {
    const frames = this.open(envelope, key, "command");
    return frames.some(isBoltFrame) ? null : frames;
  }

  private readCommit(envelope: Uint8Array): (() => boolean) | null {
    const key = this.parts.offer.key();
    const [first, ...rest] = (key && this.commands(envelope, key)) ?? [];
    if (!key || first?.op !== "commit") return null;
    return () => {
      commit(this.parts, key, first);
      return this.runAll(rest);
    };
  }

  private readClock(envelope: Uint8Array, adminKey: Key): (() => boolean) | null {
    const [frame, ...rest] = this.open(envelope, reportKeyOf(adminKey), "clock");
    if (frame?.op !== "set_clock" || rest.length > 0) return null;
    const { time, challenges } = this.parts;
    return () => challenges.spend(frame.challenge) === "fresh" && time.adjust(frame.now);
  }

  private readUnlock(envelope: Uint8Array, adminKey: Key, label: string): (() => boolean) | null {
    const user = label === "" ? null : appUserSchema.safeParse(label.split("/")).data;
    if (user === undefined) return null;
    const key = user ? grantKeyOf(adminKey, ...user) : adminKey;
    const [frame, ...rest] = this.open(envelope, key, "unlock");
    if (!frame || !isBoltFrame(frame) || rest.length > 0) return null;
    return () => {
      const sealing = { key, purpose: "answer", scope: frame.challenge } as const;
      this.answer = sealJson(sealing, this.moveBolt(frame, user), this.parts.ports.random);
      return true;
    };
  }

  private moveBolt(frame: BoltFrame, user: AppUser | null): UnlockAnswer {
    const { challenges, bolt, memory } = this.parts;
    const challenge = challenges.spend(frame.challenge, frame.within_ms);
    // Anyone can replay a recorded frame, so this is not logged: it could push real events out.
    if (challenge === "unknown") return { ok: false, err: "too_late" };
    const holder = user && (memory.slotted.get(user[0]) ?? { grant: user[0], slot: null });
    const reason = challenge === "stale" ? "too_late" : user && bolt.appUserDenial(...user);
    return bolt.decide(frame.via, holder ?? undefined, reason, moveOf(frame));
  }

  private runAll(frames: Frame[]): boolean {
    let allDone = true;
    for (const frame of frames) {
      if (!this.run(frame)) allDone = false;
      // What follows these was sealed under a key that is no longer the lock's.
      if (frame.op === "change_key" || frame.op === "wipe") break;
    }
    return allDone;
  }

  private run(frame: Frame): boolean {
    const { grants, enrolments, challenges } = this.parts;
    switch (frame.op) {
      case "add_pin":
      case "add_grant":
        if (frame.paused || frame.person_paused) this.parts.bolt.oneTime.endGrace(frame.grant);
        return this.note(grants.apply(frame));
      case "delete_grant":
        this.parts.bolt.oneTime.endGrace(frame.grant);
        return this.note(grants.delete(frame));
      case "set_settings":
        this.applySettings(frame);
        return true;
      case "set_clock":
        return this.setClock(frame);
      case "enrol":
        return challenges.spend(frame.challenge) === "fresh" && enrolments.begin(frame);
      case "cancel_enrol":
        enrolments.cancel(frame.credential);
        return true;
      case "change_key":
        return changeKey(this.parts, frame);
      case "wipe":
        wipe(this.parts, "wiped");
        return true;
      // A repeated commit has no challenge, so it must not set the clock back.
      case "commit":
        return true;
      case "unlock":
      case "lock":
        return false;
    }
  }

  private note(receipt: Receipt): boolean {
    this.receipts.set(receipt.grant, receipt);
    return receipt.ok;
  }

  private setClock({ challenge, now }: FrameOf<"set_clock">): boolean {
    if (this.parts.challenges.spend(challenge) !== "fresh") return false;
    this.parts.time.set(now);
    return true;
  }

  private applySettings(frame: FrameOf<"set_settings">): void {
    const { memory, bolt, keypad } = this.parts;
    const held = memory.settings.get();
    const merged = mergeSettings(held, frame);
    if (isEqual(merged, held)) return;
    memory.settings.set(merged);
    memory.next("rev");
    if (merged.lockdown?.on && !held.lockdown?.on) bolt.hold(false);
    if (!merged.toggle_mode) bolt.release();
    if (merged.keypad_cleared_at !== held.keypad_cleared_at) keypad.endLockout();
  }
}
