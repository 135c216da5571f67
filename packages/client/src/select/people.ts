import { compareNames } from "@smartlock/domain";
import { countBy, groupBy, maxBy } from "es-toolkit";
import type { ClientState, GrantStatusKind, GrantView } from "../views/state";

export interface Person {
  id: string;
  name: string;
  contact: string | null;
  /** The app account of their newest grant that has one. */
  invite_email: string | null;
  /** On every lock, past ones included. */
  grants: GrantView[];
}

function toPerson(id: string, grants: GrantView[]): Person {
  // A rename reaches each grant on its own, so the latest naming wins. A revoked grant is not
  // renamed, and may name an account that is no longer theirs.
  const standing = grants.filter((grant) => !grant.revoked);
  const known = standing.length > 0 ? standing : grants;
  const named = known.reduce((a, b) => (b.stamps.holder > a.stamps.holder ? b : a));
  const invited = known.filter((grant) => grant.invite_email !== null);
  return {
    id,
    name: named.holder_name,
    contact: named.contact,
    invite_email: maxBy(invited, (grant) => grant.created_at)?.invite_email ?? null,
    grants,
  };
}

const peopleOf = new WeakMap<ClientState["grants"], Person[]>();

/** Everyone who has or had access, in natural order. Two people with one name stay two people. */
export function selectPeople(grants: ClientState["grants"]): Person[] {
  const known = peopleOf.get(grants);
  if (known) return known;
  const people = Object.entries(groupBy([...grants.values()].flat(), (grant) => grant.person_id))
    .map(([id, theirs]) => toPerson(id, theirs))
    .sort((a, b) => compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1));
  peopleOf.set(grants, people);
  return people;
}

/** Most urgent first. */
const STATUS_ORDER: GrantStatusKind[] = [
  "still_opens",
  "failed",
  "refused",
  "unconfirmed",
  "waiting",
  "syncing",
  "instant",
  "active",
  "lockdown_starting",
  "lockdown_unsure",
  "locked_down",
  "upcoming",
  "paused",
  "expired",
  "revoked",
  "removed",
];

export function statusRank(grant: GrantView): number {
  return STATUS_ORDER.indexOf(grant.status.kind);
}

/** Its last tag or finger was removed, and the lock has confirmed that. */
export function hasNoWayIn({ synced, status, methods }: GrantView): boolean {
  return (
    synced && status.kind === "unconfirmed" && status.tone === "warning" && methods.length === 0
  );
}

/** Whether the lock has yet to confirm that it holds what the owner wants. */
export function awaitsLock(grant: GrantView): boolean {
  return statusRank(grant) < STATUS_ORDER.indexOf("active") && !hasNoWayIn(grant);
}

/** How many of the grants are in each state, most urgent first. */
export function countStatuses(grants: readonly GrantView[]): [GrantStatusKind, number][] {
  const counts = countBy(grants, (grant) => grant.status.kind);
  return STATUS_ORDER.filter((kind) => counts[kind]).map((kind) => [kind, counts[kind]]);
}

/** The grants that their shared message is about. */
export function pinGrantIds(person: Person): string[] {
  return person.grants
    .filter(({ revoked, past, methods }) => !revoked && !past && methods.includes("pin"))
    .map(({ id }) => id);
}

export type PeopleOrder = "name" | "attention" | "doors" | "newest" | "ending";

const currentGrants = (person: Person): GrantView[] => person.grants.filter(({ past }) => !past);
const least = (values: number[]): number =>
  values.reduce((a, b) => Math.min(a, b), Number.MAX_SAFE_INTEGER);

const ORDER_KEYS: Record<PeopleOrder, (person: Person) => number> = {
  name: () => 0,
  attention: (person) => least(person.grants.filter(awaitsLock).map(statusRank)),
  doors: (person) => -currentGrants(person).length,
  newest: (person) => least(person.grants.map((grant) => -grant.created_at)),
  ending: (person) => least(currentGrants(person).flatMap((grant) => grant.valid_to ?? [])),
};

/** Ties keep the order that they came in. */
export function sortPeople<One extends Person>(people: One[], order: PeopleOrder): One[] {
  return people
    .map((person) => ({ person, key: ORDER_KEYS[order](person) }))
    .sort((a, b) => a.key - b.key)
    .map(({ person }) => person);
}
