/** What a user can do to people and their passes. The rules of `types.ts` apply. */
import type {
  Credential,
  GrantRecord,
  InstantOffer,
  Method,
  PassSource,
  Schedule,
  ScheduleDraft,
} from "@smartlock/domain";

/** Name only what changed. Each change acts at every door, expired ones too. */
export interface PersonChanges {
  name?: string;
  contact?: string | null;
  note?: string;
  pin?: string | null;
  invite_email?: string | null;
  /** From `grants.enrol`. */
  add_credentials?: Credential[];
  remove_credentials?: string[];
}

export interface DoorOffer extends InstantOffer {
  lock_id: string;
  asked: Schedule;
}

/** The instant code that a door can have, or why it can have none. */
export type InstantChoice = { offer: DoorOffer; reason: null } | { offer: null; reason: string };

/** For a grant whose id and code the lock works out by itself. */
export interface GrantSeed {
  grant_id: string;
  pin: string;
  schedule: Schedule;
  extra: Partial<GrantRecord>;
}

export interface PassDraft {
  /** Chosen by the caller, so that two devices make one pass of one booking. */
  id?: string;
  /** Exactly these doors. `withEntrances` adds the entrances of their groups. */
  lock_ids: string[];
  /** The groups that it is given for, whose later locks are then offered. */
  group_ids?: string[];
  /** In each lock's own time. Doors in another zone get a pass of their own. */
  schedule: ScheduleDraft;
  /** Without it, every method that the person has or gets. */
  methods?: Method[];
  /** Each stands in for the person's, until that is next changed. */
  own_pin?: string;
  own_invite_email?: string;
  source?: PassSource;
  /** By lock id, from `instant.reserve`. */
  seeds?: Record<string, GrantSeed>;
}

/** Passes of one person that are edited together, as a `PassView` lists them. */
export interface PassRef {
  person_id: string;
  ids: string[];
}

export interface PassChanges {
  /** Parts left out stay. It ends the doors' exceptions. */
  schedule?: Partial<ScheduleDraft>;
  methods?: Method[];
  /** They get the pass's times, and are paused if all of its doors are. */
  add_lock_ids?: string[];
  remove_lock_ids?: string[];
  group_ids?: string[];
  source?: PassSource;
}

export interface AccessToGive {
  /** Without an id, or with one that nobody has, a new person. */
  person: PersonChanges & { id?: string };
  passes: PassDraft[];
}

export interface Given {
  person_id: string;
  pass_ids: string[];
  /** For every door asked for, including those that the person already had at these times. */
  grant_ids: string[];
}

/** Each checks all, then saves all. A list of ids as the result names the grants that changed. */
export interface PeopleActions {
  /** Generates a PIN for someone who needs one and has none. */
  give(items: AccessToGive[]): Promise<Given[]>;
  edit(personId: string, changes: PersonChanges): Promise<string[]>;
  pause(personIds: string[]): Promise<string[]>;
  /** Ends the person's pause or, if they have none, that of each of their doors. */
  resume(personIds: string[]): Promise<string[]>;
  revoke(personIds: string[]): Promise<string[]>;
  /** Moves the end of each person's latest passes, or of those among them that `only` names. */
  extend(personIds: string[], to: string | null, only?: string[]): Promise<string[]>;
  /** Adds them to each person's running pass with the most doors, or else to their next one. */
  addDoors(
    personIds: string[],
    doors: Pick<PassDraft, "lock_ids" | "group_ids">
  ): Promise<string[]>;
  /** Decrypts on demand. */
  pinOf(personId: string): string | null;
  /** Why this PIN would be refused for the person, at their doors and these, or null. */
  pinProblem(personId: string | undefined, lockIds: string[], pin: string): string | null;
}

export interface PassActions {
  edit(pass: PassRef, changes: PassChanges): Promise<string[]>;
  revoke(pass: PassRef): Promise<string[]>;
}

/** A lock and a pass that was given for a group disagree, as after a lock is paired or moved. */
export interface GroupDifference {
  lock_id: string;
  person_id: string;
  name: string;
  pass_id: string;
  change: "gains" | "loses";
}
