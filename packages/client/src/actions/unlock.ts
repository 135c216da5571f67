import {
  checkSchedule,
  describeDenial,
  isExpired,
  isKnownZone,
  Refusal,
  UNLOCK_TIMEOUT_MESSAGE,
  UNLOCK_TIMEOUT_MS,
  zoneTable,
  type Access,
  type Lock,
} from "@smartlock/domain";
import {
  fromBase64,
  isLinkProblem,
  openJson,
  sealJson,
  toBase64,
  unlessForged,
  unlockAnswerSchema,
  unlockLabel,
  withDeadline,
  type Courier,
  type Key,
  type Parcel,
} from "@smartlock/protocol";
import { sortBy } from "es-toolkit";
import { GuestCourier } from "../lockLink/guestCourier";
import { accessBlock, unlockRoute } from "../rules/unlockRoute";
import { isRefusal } from "../serverLink/api";
import type { ActionContext } from "./context";
import type { UnlockResult } from "./types";

/** The lock must open this long before the deadline, so that its answer can still arrive. */
const ANSWER_MARGIN_MS = 1000;

/** What the lock is asked to do. Without `keep_open`, an unlock locks a door that is held open. */
type BoltOrder = { op: "lock" } | { op: "unlock"; keep_open?: boolean };

interface Opener {
  lock: Lock | Access["lock"];
  key: Key;
  label: string;
  courier(): Courier<Parcel>;
}

/** Of several stays, one that opens now, or else the one that comes nearest to that. */
function currentAccess(context: ActionContext, lockId: string): Access {
  const now = context.now();
  const [access] = sortBy(context.db.tables.access.ofLock(lockId), [
    "revoked",
    (each) => isExpired(each, now),
    "paused",
    ({ lock: { time_zone }, ...schedule }) =>
      isKnownZone(time_zone) && checkSchedule(schedule, now, zoneTable(time_zone, now)) !== null,
    ({ valid_from }) => valid_from ?? 0,
  ]);
  if (!access) throw new Refusal("not_found", "You have no access to this lock.");
  return access;
}

function openerOf(context: ActionContext, lockId: string): Opener {
  const lock = context.db.tables.lock.get(lockId);
  if (lock) {
    return {
      lock,
      key: context.keyring.adminKey(lock),
      label: "",
      courier: () => context.lockLink.ownerCourier(lock),
    };
  }
  const access = currentAccess(context, lockId);
  const key = context.keyring.openGrantKey(access);
  const block = accessBlock(context, access);
  if (block || !key)
    throw new Refusal("denied", block ?? "This device cannot read your key to this lock.");
  return {
    lock: access.lock,
    key,
    label: unlockLabel(access.id, access.ble_stamp),
    courier: () => new GuestCourier(context, access),
  };
}

/** A report that cannot be stored must not keep the door shut. The lock has it for the next reader. */
function despiteFullStorage(courier: Courier<Parcel>): Courier<Parcel> {
  return {
    keyId: courier.keyId,
    cursor: courier.cursor,
    parcels: () => courier.parcels(),
    pack: (batch) => courier.pack(batch),
    correctClock: (challenge) => courier.correctClock?.(challenge) ?? null,
    receive: (reply, batch) =>
      courier.receive(reply, batch).catch((error: unknown) => {
        if (!isRefusal(error, "storage")) throw error;
      }),
  };
}

/** One try at one door. Whether to open is the lock's decision, and only its sealed answer counts. */
class Attempt {
  private readonly deadline: number;
  /** Once the unlock has left, no other way is tried: in toggle mode a second one would lock again. */
  sent = false;

  constructor(
    private readonly context: ActionContext,
    private readonly lockId: string,
    private readonly opener: Opener,
    private readonly order: BoltOrder
  ) {
    this.deadline = context.ports.clock.uptime() + UNLOCK_TIMEOUT_MS;
  }

  /** Resolves on the lock's answer, and goes on to deliver the rest over the same connection. */
  overBluetooth(): Promise<UnlockResult> {
    const { context, lockId, opener } = this;
    return new Promise((resolve, reject) => {
      const visit = context.lockLink
        .of(lockId)
        .visitForUser(
          opener.lock.hardware_id,
          despiteFullStorage(opener.courier()),
          async (visit, shouldYield) => {
            const { challenge } = await visit.deliverUrgent();
            const { answer } = await visit.send([this.seal(challenge, "ble")]);
            Promise.resolve()
              .then(() => this.read(challenge, answer, "ble"))
              .then(resolve, reject);
            await visit.deliverAll(shouldYield);
          }
        );
      visit.catch(reject);
    });
  }

  async throughGateway(): Promise<UnlockResult> {
    const { api } = this.context;
    const { challenge } = await api("remoteUnlock", { id: this.lockId, body: {} });
    const envelope = toBase64(this.seal(challenge, "remote"));
    const { answer } = await api("remoteUnlock", { id: this.lockId, body: { envelope } });
    return this.read(challenge, answer === null ? null : fromBase64(answer), "remote");
  }

  private seal(challenge: string, via: UnlockResult["via"]): Uint8Array {
    const { clock, random } = this.context.ports;
    const within_ms = Math.floor(this.deadline - ANSWER_MARGIN_MS - clock.uptime());
    if (within_ms <= 0) throw noResponse();
    const { key, label, lock } = this.opener;
    this.sent = true;
    return sealJson(
      { key, purpose: "unlock", scope: lock.hardware_id, label },
      [{ ...this.order, challenge, within_ms, via }],
      random
    );
  }

  private read(
    challenge: string,
    sealed: Uint8Array | null,
    via: UnlockResult["via"]
  ): UnlockResult {
    const sealing = { key: this.opener.key, purpose: "answer", scope: challenge } as const;
    const answer =
      sealed && unlessForged(null, () => openJson(sealing, sealed, unlockAnswerSchema));
    if (!answer) {
      const message =
        "The lock did not accept this device's key. Go online to refresh it, then try again.";
      throw new Refusal("denied", message);
    }
    if (answer.ok) return { via, open: answer.open };
    throw answer.err === "too_late"
      ? noResponse()
      : new Refusal("denied", describeDenial(answer.err));
  }
}

const noResponse = (): Refusal => new Refusal("no_response", UNLOCK_TIMEOUT_MESSAGE);

export async function moveBolt(
  context: ActionContext,
  lockId: string,
  order: BoltOrder
): Promise<UnlockResult> {
  if (!context.background) await context.lockLink.nearby.scan();
  const opener = openerOf(context, lockId);
  const route = unlockRoute(context, opener.lock);
  if (!route.via) throw new Refusal("unreachable", route.reason);
  const attempt = new Attempt(context, lockId, opener, order);
  const opening =
    route.via === "remote"
      ? attempt.throughGateway()
      : attempt.overBluetooth().catch((error: unknown) => {
          if (!isLinkProblem(error)) throw error;
          if (attempt.sent || !opener.lock.online) throw noResponse();
          return attempt.throughGateway();
        });
  return withDeadline(context.ports.clock, UNLOCK_TIMEOUT_MS, opening, noResponse);
}
