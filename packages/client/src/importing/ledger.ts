import { foldName, isExpired, type Schedule } from "@smartlock/domain";
import { memoize, uniq } from "es-toolkit";
import type { Client } from "../client";
import type { GrantView } from "../views/state";

/** Access that a person has at a lock, or that an earlier row gives them. */
export interface Holding {
  schedule: Schedule;
  /** `generated` stands for a PIN that is still to be drawn. */
  pin: string | "generated" | null;
  /** Null for a grant that is already saved. */
  line: number | null;
  paused: boolean;
}

export interface LockTally {
  /** By `personKey`. Several, if saved people share a name and a contact. */
  holdings: Map<string, Holding[]>;
  /** The PINs that are taken, each with the words for who has it. */
  pins: Map<string, string>;
  /** The people whose access here was revoked. */
  revoked: Set<string>;
  count: number;
}

/** Equal for the same name and contact, however they are spaced or punctuated. */
export function personKey(name: string, contact: string | null): string {
  const address = contact?.includes("@") ? contact : (contact ?? "").replace(/[^\d+]/g, "");
  return `${foldName(name)}\n${address}`;
}

export function append<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** Who has what at each lock: the saved grants, and then the rows that have been planned. */
export class Ledger {
  private readonly tallies = new Map<string, LockTally>();
  private readonly people = new Map<string, GrantView[]>();
  readonly now: number;

  constructor(private readonly client: Client) {
    this.now = client.now();
    for (const grants of client.store.getState().grants.values()) {
      for (const grant of grants) {
        append(this.people, personKey(grant.holder_name, grant.contact), grant);
      }
    }
  }

  private isCurrent(grant: GrantView): boolean {
    return !grant.revoked && !isExpired(grant, this.now);
  }

  currentGrants(key: string): GrantView[] {
    return (this.people.get(key) ?? []).filter((grant) => this.isCurrent(grant));
  }

  /** The ids of the saved people with this name and contact who have access somewhere. */
  readonly currentPeople = memoize((key: string): string[] =>
    uniq(this.currentGrants(key).map((grant) => grant.person_id))
  );

  /** The id of a saved person with this name and contact, even one whose access has ended. */
  personId(key: string): string | undefined {
    return this.currentPeople(key)[0] ?? this.people.get(key)?.[0]?.person_id;
  }

  /** Built at first use, since it decrypts the lock's PINs. */
  tallyOf(lockId: string): LockTally {
    const tally = this.tallies.get(lockId) ?? this.readTally(lockId);
    this.tallies.set(lockId, tally);
    return tally;
  }

  private readTally(lockId: string): LockTally {
    const { grants, store } = this.client;
    const tally: LockTally = { holdings: new Map(), pins: new Map(), revoked: new Set(), count: 0 };
    for (const [pin, grantId] of grants.pinsInUse(lockId)) {
      tally.pins.set(pin, grants.find(grantId)?.holder_name ?? "someone else");
    }
    for (const grant of store.getState().grants.get(lockId) ?? []) {
      const key = personKey(grant.holder_name, grant.contact);
      if (grant.revoked) tally.revoked.add(key);
      if (!this.isCurrent(grant)) continue;
      const pin = grants.pinOf(grant.id);
      append(tally.holdings, key, { schedule: grant, pin, line: null, paused: grant.paused });
      tally.count++;
    }
    return tally;
  }
}
