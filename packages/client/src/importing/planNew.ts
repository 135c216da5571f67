import {
  attempt,
  describeSchedule,
  isExpired,
  MINUTE_MS,
  PIN_LENGTH,
  pinLengthFor,
  Refusal,
  stampTime,
} from "@smartlock/domain";
import { uniq } from "es-toolkit";
import type { GrantView, LockView } from "../views/state";
import type { EarlierStay } from "./earlierStays";
import { factsKey, overlap, timeFacts, timesKey } from "./facts";
import type { Holding } from "./ledger";
import { bookingCode } from "./matchRows";
import type { Planning } from "./planning";
import { planned, type ValidRow } from "./resolveRow";
import type { PlannedRow, Recipient } from "./types";

const ENDED_BY_HAND = "You ended or revoked this access, so a file does not give it back.";
const HAS_TWIN = "Another kind of file has already given this booking a PIN.";

/** Its end was set to a time that had already come. */
function wasEndedByHand({ revoked, valid_to, stamps }: GrantView): boolean {
  return revoked || (valid_to !== null && valid_to <= stampTime(stamps.schedule) + MINUTE_MS);
}

/** How what a person of the row's name has at one lock bears on the row. Refuses a conflict. */
function compare(
  { client, now }: Planning,
  row: ValidRow,
  lock: LockView,
  holding: Holding
): "same" | "ended" | null {
  const schedule = "grant" in holding ? holding.grant : holding.row.times.schedule;
  const times = "grant" in holding ? timeFacts(schedule, lock.time_zone) : holding.row.facts;
  if (!overlap(times, row.facts)) return null;
  if ("grant" in holding) {
    if (wasEndedByHand(holding.grant)) return "ended";
    if (isExpired(schedule, now)) return null;
  } else if (holding.row.reference !== row.reference || holding.row.eventId !== row.eventId) {
    return null;
  }
  const pin =
    "grant" in holding ? client.grants.pinOf(holding.grant.id) : (holding.row.pin ?? "new");
  const isSameTimes = timesKey(times) === timesKey(row.facts);
  if (isSameTimes && pin && (row.pin ?? pin) === pin) return "same";
  if (!row.contact && holding.recipient.contact) return null;

  const has =
    "row" in holding ? `Line ${holding.row.line} gives ${row.name}` : `${row.name} already has`;
  const how = isSameTimes
    ? `with ${pin ? "another" : "no"} PIN`
    : `at other times (${describeSchedule(schedule, lock.time_zone)})`;
  throw new Refusal(
    "conflict",
    `${has} access to ${lock.name} ${how}. If this is another person, give them their own contact.`
  );
}

/** The holdings, by lock id, that already give what the row asks for. */
function findHeld(
  planning: Planning,
  row: ValidRow,
  recipient: Recipient | undefined
): { held: Map<string, Holding>; wasEnded: boolean } {
  const held = new Map<string, Holding>();
  let wasEnded = false;
  for (const lock of row.place.locks) {
    const holdings = planning.ledger
      .holdingsAt(lock.id, row.name)
      .filter((holding) => !row.contact || holding.recipient === recipient);
    const results = holdings.map((holding) => attempt(() => compare(planning, row, lock, holding)));
    const same = holdings[results.indexOf("same")];
    const conflict = results.find((result) => result instanceof Refusal);
    if (same) held.set(lock.id, same);
    else if (conflict) throw conflict;
    else wasEnded ||= results.includes("ended");
  }
  return { held, wasEnded };
}

/** The one PIN that a saved person uses now, if it is long enough and free at these locks. */
function pinToKeep(
  { client, ledger }: Planning,
  recipient: Recipient,
  lockIds: string[]
): string | null {
  const [pin, other] = uniq(ledger.grantsOf(recipient).map(({ id }) => client.grants.pinOf(id)));
  if (!pin || other !== undefined || pin.length > PIN_LENGTH.max) return null;
  const suits = (lockId: string): boolean =>
    pin.length >= pinLengthFor(ledger.room.countAt(lockId) + 1) &&
    (ledger.pinsAt(lockId).get(pin)?.user ?? recipient) === recipient;
  const unfit = attempt(() => ledger.room.requireFit(pin, lockIds));
  return !unfit && lockIds.every(suits) ? pin : null;
}

/** Access that was typed in, or imported by version 0.1.0, keeps no record of what a file said. */
function doubtAboutCorrection(
  { ledger, zoneOf }: Planning,
  row: ValidRow,
  { id }: Recipient
): string | null {
  const like = ledger
    .correctedLike(row)
    .find(
      (grant) =>
        grant.person_id !== id &&
        timesKey(timeFacts(grant, zoneOf(grant.lock_id))) === timesKey(row.facts)
    );
  return like ? `This may be ${like.holder_name}, whose name or contact you changed.` : null;
}

/** A row that no standing stay came from. `revoked` is the one that the owner has revoked. */
export function planNew(planning: Planning, row: ValidRow, revoked?: EarlierStay): PlannedRow {
  const { ledger, now } = planning;
  if (isExpired(row.times.schedule, now)) {
    const isHistory = planning.isExport || planning.isBookings || revoked;
    return planned(row, {
      outcome: isHistory ? "nothing" : "problem",
      reason: "This access has already ended.",
    });
  }
  const known = revoked ? ledger.saved(revoked.person) : ledger.recipientOf(row);
  const { held, wasEnded } = findHeld(planning, row, known);
  if (held.size === row.place.locks.length) {
    const isPaused = [...held.values()].some(
      (holding) => "grant" in holding && holding.grant.paused
    );
    return planned(row, {
      outcome: "existing",
      warnings: isPaused ? ["Their access stays paused."] : [],
    });
  }

  // Someone of this name who has several of a group's doors at these times is the same person.
  const holders = uniq([...held.values()].map((holding) => holding.recipient));
  const sameByDoors = held.size > 1 && holders.length === 1 ? holders[0] : undefined;
  const recipient = known ?? sameByDoors ?? { name: row.name, contact: row.contact };
  const lockIds = row.place.lockIds.filter(
    (id) => held.get(id)?.recipient !== recipient && ledger.mayAdd(row, id)
  );
  const pin = row.pin ?? pinToKeep(planning, recipient, lockIds);
  const twin = planning.fromOtherSource(row.facts);
  const isEnded = revoked || wasEnded || twin?.grants.length === 0;
  const isDouble = twin && overlap(twin.facts, row.facts);
  const doubt = row.doubt ?? doubtAboutCorrection(planning, row, recipient);
  const reason = isEnded ? ENDED_BY_HAND : isDouble ? HAS_TWIN : doubt;

  const clash = attempt(() => ledger.claimPin(pin, lockIds, recipient, row));
  if (clash && isEnded) return planned(row, { outcome: "nothing", reason });
  if (clash) throw clash;
  ledger.enter(row, recipient);
  const { schedule } = row.times;
  if (!reason) ledger.room.add(lockIds, { pin: recipient.id ?? `line ${row.line}`, schedule });
  return planned(row, {
    id: `new ${bookingCode(row.facts) ?? row.eventId ?? factsKey(row.facts)} ${row.place.id} ${row.facts.name}`,
    outcome: "new",
    ticked: reason === null,
    reason,
    warnings: [...ledger.room.warnings(lockIds, schedule), ...(twin && !reason ? [HAS_TWIN] : [])],
    new_lock_ids: lockIds,
    adds: {
      recipient,
      pass: {
        pin,
        lock_ids: lockIds,
        group_ids: row.place.isGroup ? [row.place.id] : [],
        schedule: row.times.draft,
        source: planning.sourceOf(row.facts),
      },
    },
  });
}
