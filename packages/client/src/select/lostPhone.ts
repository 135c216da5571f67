import {
  compareNames,
  count,
  DAY_MS,
  isReset,
  stampTime,
  type RemovedLock,
} from "@smartlock/domain";
import { compact } from "es-toolkit";
import { pinKeyId } from "../keys/keyring";
import { narrowed } from "../views/onDemandMap";
import type { AccessView, ClientState, GatewayView, GrantView, LockView } from "../views/state";
import type { HelperView } from "../views/helperState";
import { selectPeople, type Person } from "./people";

/** What is left to do after a lost phone. It follows from the records, so any device can go on with it. */
export interface LostPhoneProgress {
  startedAt: number;
  /** A sentence on what still opens a door, or null once nothing does. */
  remaining: string | null;
  /** `remaining` or its absence, and then what the phone knows that opens no door by itself. */
  summary: string;
  /** The locks that have not confirmed a key which the lost phone never had. */
  locks: { id: string; name: string; detail: string }[];
  /** Other owners' doors that still take the lost phone's key. */
  sharedDoors: AccessView[];
  /** Each of these people comes with only the grants concerned. */
  pinsToReplace: Person[];
  awaitingLocks: Person[];
  pinsToShare: Person[];
  /** Whoever held the phone may have given or changed their access. */
  toReview: Person[];
  /** The phone held the UIDs of these people's tags, from which a tag can be copied. */
  knownTags: Person[];
  hubs: GatewayView[];
  /** Whoever held the phone may have asked them. */
  helpers: HelperView[];
}

const REVIEW_MS = 30 * DAY_MS;

const hasForeignKey = ({ problems }: LockView): boolean =>
  problems.some(({ kind }) => kind === "foreign_key");

function mayOpenForLostPhone(lock: LockView): boolean {
  return lock.lost_key_ids.includes(lock.door_key_id ?? "") || hasForeignKey(lock);
}

function lockDetail(lock: LockView): string {
  const { removing, online, in_range } = lock;
  if (hasForeignKey(lock)) {
    return "It has a key that this device lacks. Reset it and pair it again.";
  }
  if (removing) return "Being removed, and not wiped yet";
  if (online || in_range) return "Waiting for it to confirm the new key";
  return lock.hub ? "Waiting for its hub to reach it" : "Needs a visit";
}

export function selectLostPhone(
  state: Pick<ClientState, "account" | "locks" | "grants" | "access" | "gateways" | "helpers">
): LostPhoneProgress | null {
  const startedAt = state.account?.key_replaced_at;
  if (!startedAt) return null;
  const paired = [...state.locks.values()].filter((lock) => !isReset(lock));
  const grants = narrowed(state.grants, "current");
  const live = paired.flatMap(({ id }) => grants.get(id) ?? []).filter(({ past }) => !past);
  const peopleWith = (test: (grant: GrantView) => boolean): Person[] =>
    selectPeople(new Map([["", live.filter(test)]]));
  const hasLostPin = ({ notices }: GrantView): boolean =>
    notices.some(({ kind }) => kind === "lost_pin");
  function stillOpensForLostPin({
    still_opens,
    lock_id,
    code_enc,
    earlier = [],
  }: GrantView): boolean {
    if (!still_opens) return false;
    const lost = state.locks.get(lock_id)?.lost_key_ids ?? [];
    const pins = compact([code_enc, ...earlier.map(({ values }) => values?.code_enc)]);
    return pins.some((pin) => lost.includes(pinKeyId(pin) ?? ""));
  }
  function hasKnownTag({ lock_id, credentials, revoked }: GrantView): boolean {
    const lost = state.locks.get(lock_id)?.lost_key_ids ?? [];
    const tags = revoked ? [] : credentials.filter(({ removed }) => !removed);
    // By its date too, since a door that is added later gets the tag under a key that was never lost.
    return tags.some(
      ({ uid_enc, enrolled_at }) =>
        uid_enc && (enrolled_at <= startedAt! || lost.includes(pinKeyId(uid_enc) ?? ""))
    );
  }
  const wasOnPhone = ({ created_at }: GrantView): boolean => created_at <= startedAt;

  const locks = paired
    .filter(mayOpenForLostPhone)
    .map((lock) => ({ id: lock.id, name: lock.name, detail: lockDetail(lock) }))
    .sort((a, b) => compareNames(a.name, b.name));
  const sharedDoors = state.access.filter(
    ({ lost_key_opens, lock_id }) => lost_key_opens && !state.locks.has(lock_id)
  );
  const pinsToReplace = peopleWith(hasLostPin);
  const awaitingLocks = peopleWith((grant) => stillOpensForLostPin(grant) && !hasLostPin(grant));
  const doors = locks.length + sharedDoors.length;
  const remaining = compact([
    doors > 0 && `The phone still opens ${count(doors, "door")}.`,
    pinsToReplace.length > 0 &&
      `${count(pinsToReplace.length, "person needs", "people need")} a new PIN.`,
    awaitingLocks.length > 0 &&
      `${count(awaitingLocks.length, "old PIN still works", "old PINs still work")}.`,
  ]);
  const knownTags = peopleWith(hasKnownTag);
  const hubs = state.gateways.filter(({ key_lost }) => key_lost);
  const summary = compact([
    remaining.join(" ") || "No key or PIN that was on the lost phone opens one of your doors.",
    knownTags.length > 0 &&
      `The tags of ${count(knownTags.length, "person", "people")} could be copied from the phone.`,
    hubs.length > 0 && `Give ${count(hubs.length, "hub")} a new setup code.`,
  ]).join(" ");
  return {
    ...{ startedAt, summary, locks, sharedDoors, pinsToReplace, awaitingLocks, knownTags, hubs },
    remaining: remaining.join(" ") || null,
    helpers: state.helpers.filter(({ status }) => status.kind !== "stopped"),
    // Getters, since the notice on the Locks screen needs neither.
    get pinsToShare() {
      return peopleWith(
        (grant) =>
          wasOnPhone(grant) &&
          !grant.revoked &&
          grant.code_enc !== null &&
          !hasLostPin(grant) &&
          (grant.shared_at ?? 0) <= startedAt
      );
    },
    get toReview() {
      return peopleWith(
        (grant) =>
          !grant.revoked &&
          wasOnPhone(grant) &&
          wasChangedBetween(grant, startedAt - REVIEW_MS, startedAt)
      );
    },
  };
}

type ForgottenLock = Pick<RemovedLock, "id" | "name" | "hardware_id" | "removed_at"> & {
  replaced?: true;
};

/** One that was replaced after the phone was shut out was the owner's own doing. */
function locksReplacedBefore(startedAt: number, locks: LockView[]): ForgottenLock[] {
  return locks.flatMap(({ id, name, replaced = [] }) =>
    replaced
      .filter(({ removed_at }) => removed_at <= startedAt)
      .map((old) => ({ id, name, ...old, replaced: true as const }))
  );
}

/** Whoever held the phone could have forgotten or replaced a lock, which then gets no new key. */
export function locksForgottenAround(
  startedAt: number,
  removed: readonly RemovedLock[],
  locks: ClientState["locks"]
): ForgottenLock[] {
  const owned = [...locks.values()];
  const pairedAgain = new Set(owned.map(({ hardware_id }) => hardware_id));
  return [...removed.filter(({ forgotten }) => forgotten), ...locksReplacedBefore(startedAt, owned)]
    .filter(({ hardware_id }) => !pairedAgain.has(hardware_id))
    .filter(({ removed_at }) => Math.abs(removed_at - startedAt) <= REVIEW_MS);
}

/** By the stamps too, since a new PIN moves `changed_at`. */
function wasChangedBetween(
  { stamps, credentials, changed_at }: GrantView,
  from: number,
  to: number
): boolean {
  const times = [
    changed_at,
    ...Object.values(stamps).map(stampTime),
    ...credentials.map(({ enrolled_at }) => enrolled_at),
  ];
  return times.some((time) => time >= from && time <= to);
}
