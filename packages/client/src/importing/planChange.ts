import {
  amendSchedule,
  attempt,
  describeSchedule,
  hasTimesOfCode,
  isExpired,
  isSameContact,
  Refusal,
  type ScheduleDraft,
} from "@smartlock/domain";
import { difference, intersection, pick, union } from "es-toolkit";
import type { PersonChanges } from "../actions/peopleTypes";
import { isCurrent, type EarlierStay } from "./earlierStays";
import { factsKey, TIME_FACTS, timeFacts, timesKey } from "./facts";
import type { Planning } from "./planning";
import { planned, withEarlierHours, type ValidRow } from "./resolveRow";
import type { PlannedRow } from "./types";

const BOTH_CHANGED = "You changed this stay by hand, and the file's change would replace that.";

interface TimeChange {
  /** The parts that the file has changed. */
  draft?: Partial<ScheduleDraft>;
  isEditedByHand: boolean;
  undoesEdit: boolean;
}

function changeOfTimes({ zoneOf }: Planning, row: ValidRow, stay: EarlierStay): TimeChange {
  const atDoors = stay.grants
    .filter((grant) => !hasTimesOfCode(grant))
    .map((grant) => timeFacts(grant, zoneOf(grant.lock_id)));
  const edited = TIME_FACTS.filter((part) =>
    atDoors.some((door) => door[part] !== stay.facts[part] && door[part] !== row.facts[part])
  );
  const isEditedByHand = edited.length > 0;
  const changed = TIME_FACTS.filter((part) => row.facts[part] !== stay.facts[part]);
  if (changed.length === 0) return { isEditedByHand, undoesEdit: false };

  const draft = pick(row.times.draft, changed);
  const [first] = stay.grants;
  const undoesEdit =
    intersection(changed, edited).length > 0 ||
    // New times for a pass end the exceptions at its doors.
    (isEditedByHand && new Set(atDoors.map(timesKey)).size > 1) ||
    attempt(() => amendSchedule(first!, draft, zoneOf(first!.lock_id))) instanceof Refusal;
  return { draft: undoesEdit ? row.times.draft : draft, isEditedByHand, undoesEdit };
}

/** A name or contact follows the file until the owner corrects it. Sites hide old contacts. */
function changeOfPerson(
  { facts: { name, contact } }: ValidRow,
  { facts, person }: EarlierStay
): PersonChanges {
  const isNameUnedited = person.name === (facts.name ?? facts.reference);
  const isContactUnedited = person.contact === (facts.contact ?? null);
  const isNewContact =
    contact && contact !== person.contact && !isSameContact(contact, person.contact);
  return {
    ...(name && name !== person.name && isNameUnedited && { name }),
    ...(isNewContact && isContactUnedited && { contact }),
  };
}

/** What a row does to the stay that an earlier file made from it, and that is not revoked. */
export function planChange(planning: Planning, asRead: ValidRow, stay: EarlierStay): PlannedRow {
  const row = withEarlierHours(asRead, stay.facts);
  const { client, ledger, now, update, zoneOf } = planning;
  const grant = stay.grants[0]!;
  const zone = zoneOf(grant.lock_id);
  const heldIds = stay.grants.map(({ lock_id }) => lock_id);
  const unchanged = { outcome: "existing", lock_ids: heldIds, schedule: grant } as const;
  if (isExpired(row.times.schedule, now) && !isCurrent(stay, now)) return planned(row, unchanged);

  const times = changeOfTimes(planning, row, stay);
  const isMoved = row.place.id !== stay.place.id;
  const pin = (): string | null => client.grants.pinOf(grant.id);
  const hasOtherPin = row.pin !== null && row.pin !== pin();
  const was = (): string => describeSchedule(grant, zone);
  if (!update && (times.draft || isMoved || hasOtherPin)) {
    const how = times.draft
      ? `at other times (${was()})`
      : isMoved
        ? "instead"
        : "with another PIN";
    const advice = times.draft || isMoved ? " Add --update to change it." : "";
    throw new Refusal(
      "conflict",
      `${row.name} already has access to ${stay.place.name} ${how}.${advice}`
    );
  }
  const warnings = [
    times.isEditedByHand &&
      !times.undoesEdit &&
      "The times that you changed by hand stay as they are.",
    hasOtherPin && "They keep their PIN, which is not the one in the file.",
    stay.grants.some(({ paused }) => paused) && "Their access stays paused.",
  ].filter((warning) => warning !== false);

  const { lockIds } = row.place;
  const added = isMoved
    ? difference(lockIds, [...stay.place.lockIds, ...heldIds])
    : lockIds.filter(
        (id) => !stay.lockIds.has(id) && isCurrent(stay, now) && ledger.mayAdd(row, id)
      );
  const removed = isMoved ? intersection(difference(stay.place.lockIds, lockIds), heldIds) : [];
  const person = update ? changeOfPerson(row, stay) : {};
  if (added.length > 0) ledger.claimPin(pin(), added, ledger.saved(stay.person), row);
  if (!times.draft && !isMoved && added.length + Object.keys(person).length === 0) {
    return planned(row, {
      ...unchanged,
      warnings: row.doubt ? [row.doubt, ...warnings] : warnings,
    });
  }

  const lacksOwnDoor = !stay.place.locks.some(({ id }) => heldIds.includes(id));
  const reason = times.undoesEdit || lacksOwnDoor ? BOTH_CHANGED : row.doubt;
  const changes = {
    schedule: times.draft,
    add_lock_ids: added,
    remove_lock_ids: removed,
    ...(isMoved && { group_ids: row.place.isGroup ? [row.place.id] : [] }),
    source: planning.sourceOf({
      ...row.facts,
      name: person.name ?? stay.facts.name,
      contact: person.contact ?? stay.facts.contact,
    }),
  };
  return planned(row, {
    id: `change ${factsKey(row.facts)}`,
    outcome: "changed",
    ticked: reason === null,
    reason,
    warnings,
    pin: null,
    replaces: [
      times.draft && `Was valid ${was()}.`,
      isMoved && `Was at ${stay.place.name}.`,
      person.name && `Was called ${stay.person.name}.`,
      person.contact && `Had ${stay.person.contact ?? "no contact"}.`,
    ].filter((text) => typeof text === "string"),
    lock_ids: union(difference(heldIds, removed), added),
    new_lock_ids: added,
    schedule: times.draft ? amendSchedule(grant, times.draft, zone) : grant,
    changes: stay.passes.map((pass) => ({ pass, changes, person })),
  });
}
