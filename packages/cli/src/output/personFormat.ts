import {
  doorName,
  type Client,
  type ClientState,
  type GrantView,
  type PassView,
  type PersonView,
} from "@smartlock/client";
import { compareNames, describeSchedule, firstFew } from "@smartlock/domain";
import { groupBy, uniq } from "es-toolkit";
import type { Format } from "./printer";
import { localZone, recordOf, scheduleRecord } from "./records";

const NAMED_LOCKS = 3;

interface Source {
  client: Client;
  state(): ClientState;
}

function nameLocks({ state }: Source, lockIds: string[]): string {
  const names = uniq(lockIds).flatMap((id) => doorName(id, state().locks) ?? []);
  return firstFew(names.sort(compareNames), NAMED_LOCKS);
}

function labelOf({ status: { label }, still_opens }: GrantView): string {
  return still_opens && !/open/.test(label) ? `${label}, but still opens` : label;
}

/** "Active", or "Active: Gate, Hall. Pending sync: Lab" when the doors differ. */
function describeDoors(source: Source, grants: GrantView[]): string {
  const current = grants.filter(({ past }) => !past);
  const byStatus = Object.entries(groupBy(current.length > 0 ? current : grants, labelOf));
  return byStatus
    .map(([label, same]) =>
      byStatus.length === 1 && !same[0]!.still_opens
        ? label
        : `${label}: ${nameLocks(
            source,
            same.map(({ lock_id }) => lock_id)
          )}`
    )
    .join(". ");
}

function deliveryRecord(grants: GrantView[]): object {
  const waiting = grants.filter(({ synced }) => !synced);
  return {
    synced: waiting.length === 0,
    still_opens: grants.some(({ still_opens }) => still_opens),
    waiting_lock_ids: uniq(waiting.map(({ lock_id }) => lock_id)),
  };
}

const tagsOf = ({ credentials }: PersonView): PersonView["credentials"] =>
  credentials.filter(({ kind, removed }) => kind === "nfc" && !removed);

export function personFormat(source: Source): Format<PersonView> {
  const { people } = source.client;
  return {
    record: (person) => ({
      ...recordOf(person, [
        "id",
        "name",
        "contact",
        "note",
        "invite_email",
        "paused",
        "state",
        "lock_ids",
      ]),
      pin: people.pinOf(person.id),
      tags: tagsOf(person).map((tag) => recordOf(tag, ["id", "label", "enrolled_at", "lock_ids"])),
      ...deliveryRecord(person.grants),
    }),
    row: (person) => ({
      ID: person.id,
      Name: person.name,
      Contact: person.contact,
      PIN: people.pinOf(person.id),
      Tags: tagsOf(person)
        .map(({ label }) => label)
        .join(", "),
      Locks: nameLocks(source, person.lock_ids),
      Status: describeDoors(source, person.grants),
      Note: person.note,
    }),
  };
}

export function passFormat(source: Source): Format<PassView> {
  const viewerZone = localZone();
  const pinsOf = ({ grants }: PassView): [lockId: string, pin: string][] =>
    grants.flatMap(({ id, lock_id, revoked }) => {
      const pin = !revoked && source.client.grants.pinOf(id);
      return pin ? [[lock_id, pin]] : [];
    });
  function describePins(pass: PassView): string {
    const byPin = Object.entries(groupBy(pinsOf(pass), ([, pin]) => pin));
    const names = (doors: [string, string][]): string =>
      nameLocks(
        source,
        doors.map(([id]) => id)
      );
    return byPin
      .map(([pin, doors]) => (byPin.length === 1 ? pin : `${pin}: ${names(doors)}`))
      .join(". ");
  }
  return {
    record: (pass) => ({
      ...recordOf(pass, ["id", "person_id", "lock_ids", "group_ids", "methods", "revoked"]),
      ...scheduleRecord(pass),
      pin: pinsOf(pass)[0]?.[1] ?? null,
      pins: Object.fromEntries(pinsOf(pass)),
      ...deliveryRecord(pass.grants),
    }),
    row: (pass) => ({
      ID: pass.id,
      Locks: nameLocks(source, pass.lock_ids),
      PIN: describePins(pass),
      Valid: describeSchedule(pass, pass.time_zone, viewerZone),
      Status: describeDoors(source, pass.grants),
    }),
  };
}
