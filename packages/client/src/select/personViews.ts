import {
  foldName,
  latestOf,
  MINUTE_MS,
  sharedValue,
  toScheduleDraft,
  type PersonRecord,
} from "@smartlock/domain";
import { compact, difference, maxBy, uniq } from "es-toolkit";
import type { PassDraft } from "../actions/peopleTypes";
import { narrowed } from "../views/onDemandMap";
import type { GrantView } from "../views/state";
import { credentialViews, type CredentialView } from "./credentialViews";
import { passViews, type PassView, type PeopleState } from "./passViews";
import { lockFactsOf, Roster } from "./roster";

export interface PersonView {
  id: string;
  name: string;
  contact: string | null;
  note: string;
  invite_email: string | null;
  has_pin: boolean;
  /** As a person, or at every current door. */
  paused: boolean;
  state: "active" | "upcoming" | "paused" | "expired" | "revoked";
  credentials: CredentialView[];
  passes: PassView[];
  /** On every lock, past ones included. */
  grants: GrantView[];
  /** Their current doors, and the groups of those. */
  lock_ids: string[];
  group_ids: string[];
  /** Some current pass has a PIN that was never shared. */
  code_not_sent: boolean;
}

const isCurrent = ({ state }: GrantView): boolean => state !== "revoked" && state !== "expired";

function stateOf(grants: GrantView[], current: GrantView[]): PersonView["state"] {
  if (current.length === 0) return grants.every(({ revoked }) => revoked) ? "revoked" : "expired";
  const running = current.filter(({ paused }) => !paused);
  if (running.length === 0) return "paused";
  return running.every(({ upcoming }) => upcoming) ? "upcoming" : "active";
}

function drawPerson(state: PeopleState, id: string, grants: GrantView[]): PersonView {
  const record = state.people.get(id);
  const standing = grants.filter(({ revoked }) => !revoked);
  const current = standing.filter(isCurrent);
  // Without a person record, the name comes from the grant that was renamed last.
  const known = standing.length > 0 ? standing : grants;
  const named = known.reduce((a, b) => (b.stamps.holder > a.stamps.holder ? b : a));
  const invited = maxBy(
    known.filter((grant) => grant.invite_email),
    (grant) => grant.created_at
  );
  const passes = passViews(state, record, grants);
  const lock_ids = uniq(current.map(({ lock_id }) => lock_id));
  const personState = stateOf(grants, current);
  return {
    id,
    name: record?.fields.name?.value ?? named.holder_name,
    contact: record?.fields.contact ? record.fields.contact.value : named.contact,
    note: record?.fields.note?.value ?? "",
    invite_email:
      (record && sharedValue(record, "ble")) ??
      (((standing.length > 0 || !record) && invited?.invite_email) || null),
    has_pin: record
      ? sharedValue(record, "pin") !== null
      : standing.some(({ code_enc }) => code_enc),
    paused:
      personState === "paused" ||
      (personState === "expired" && !!record?.fields.person_paused?.value),
    state: personState,
    credentials: credentialViews(record, grants),
    passes,
    grants,
    lock_ids,
    group_ids: uniq(compact(lock_ids.map((lockId) => state.locks.get(lockId)?.group_id))),
    code_not_sent: passes.some((pass) => {
      const withPin = pass.grants.filter((grant) => isCurrent(grant) && grant.code_enc);
      return withPin.length > 0 && withPin.every(({ shared_at }) => shared_at === null);
    }),
  };
}

interface Drawn {
  view: PersonView;
  record: PersonRecord | undefined;
  lockFacts: string;
}

const drawnByFirstGrant = new WeakMap<GrantView, Drawn>();

/** Keeps its identity until something in it changes. */
function personView(state: PeopleState, id: string, grants: GrantView[]): PersonView {
  const record = state.people.get(id);
  const lockFacts = grants.map(({ lock_id }) => lockFactsOf(state.locks.get(lock_id))).join();
  const known = drawnByFirstGrant.get(grants[0]!);
  const hasSameGrants =
    known?.view.grants.length === grants.length &&
    known.view.grants.every((grant, i) => grant === grants[i]);
  if (hasSameGrants && known.record === record && known.lockFacts === lockFacts) return known.view;
  const view = drawPerson(state, id, grants);
  drawnByFirstGrant.set(grants[0]!, { view, record, lockFacts });
  return view;
}

const rosters = new WeakMap<object, Roster<PersonView>>();

function rosterOf({ account, grants }: PeopleState): Roster<PersonView> {
  const roster = rosters.get(account ?? grants) ?? new Roster(personView);
  rosters.set(account ?? grants, roster);
  return roster;
}

/** Everyone who has or had access, in natural order. Two people with one name stay two people. */
export function listPeople(state: PeopleState): PersonView[] {
  return rosterOf(state).list(state);
}

/** Those with a grant that is not past. Their views may lack stays that are long over. */
export function peopleWithAccess(state: PeopleState): PersonView[] {
  return listPeople({ ...state, grants: narrowed(state.grants, "current") }).filter(({ grants }) =>
    grants.some(({ past }) => !past)
  );
}

export function findPerson(state: PeopleState, id: string): PersonView | undefined {
  return rosterOf(state).find({ ...state, grants: narrowed(state.grants, "person", id) }, id);
}

/** Those with this id or name, in any letter case. */
export function peopleCalled(state: PeopleState, text: string): PersonView[] {
  const key = foldName(text);
  return listPeople({ ...state, grants: narrowed(state.grants, "called", key) }).filter(
    ({ id, name }) => id === key || foldName(name) === key
  );
}

export function findPass(state: PeopleState, passId: string): PassView | undefined {
  const among = (grants: PeopleState["grants"]): PassView | undefined =>
    listPeople({ ...state, grants })
      .flatMap(({ passes }) => passes)
      .find(({ ids }) => ids.includes(passId));
  // No record lists the pass of a grant that has yet to be adopted.
  return among(narrowed(state.grants, "pass", passId)) ?? among(state.grants);
}

/** The passes whose end `people.extend` moves. */
export function latestPasses({ passes, grants }: PersonView): PassView[] {
  const standing = passes.filter(({ revoked }) => !revoked);
  const ends = standing
    .filter((pass) => !pass.grants.some(isCurrent))
    .map(({ valid_to }) => valid_to ?? 0);
  // The views say what has expired, so the last of those ends serves as the time.
  return latestOf(standing, grants, Math.max(0, ...ends));
}

/** Drafts of the person's current passes or, if they have none, of those that ended last. */
export function sameAccessAs({ passes }: PersonView): PassDraft[] {
  const endedAt = (pass: PassView): number =>
    pass.revoked
      ? Math.max(...pass.grants.map(({ changed_at }) => changed_at))
      : (pass.valid_to ?? 0);
  const current = passes.filter(({ grants }) => grants.some(isCurrent));
  const last = Math.max(...passes.map(endedAt));
  const chosen =
    current.length > 0 ? current : passes.filter((pass) => last - endedAt(pass) < MINUTE_MS);
  return chosen.flatMap(draftsOf);
}

/** A door with times of its own gets a draft of its own, so that a copy never opens it for longer. */
function draftsOf(pass: PassView): PassDraft[] {
  const methods = pass.methods.length > 0 && { methods: pass.methods };
  const apart = pass.own_times.map(({ grant, time_zone }) => ({
    lock_ids: [grant.lock_id],
    schedule: toScheduleDraft(grant, time_zone),
    ...methods,
  }));
  const together = {
    lock_ids: difference(
      pass.lock_ids,
      apart.flatMap(({ lock_ids }) => lock_ids)
    ),
    group_ids: pass.group_ids,
    schedule: toScheduleDraft(pass, pass.time_zone),
    ...methods,
  };
  return [together, ...apart];
}

/** Those with a PIN or tag both at one of these locks and at another, which a new owner would learn. */
export function peopleSharedWithOtherLocks(state: PeopleState, lockIds: string[]): PersonView[] {
  const chosen = new Set(lockIds);
  return listPeople(state).filter(({ grants }) =>
    (["pin", "nfc"] as const).some((method) => {
      const using = grants.filter(({ methods }) => methods.includes(method));
      return (
        using.some(({ lock_id }) => chosen.has(lock_id)) &&
        using.some((grant) => isCurrent(grant) && !chosen.has(grant.lock_id))
      );
    })
  );
}
