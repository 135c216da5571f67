import {
  foldName,
  isExpired,
  isSameContact,
  Refusal,
  stampTime,
  type SlicedMap,
} from "@smartlock/domain";
import { memoize } from "es-toolkit";
import type { Client } from "../client";
import type { ClientState, GrantView } from "../views/state";
import { append } from "./collections";
import { personKey } from "./facts";
import { LockRoom } from "./lockRoom";
import type { ResolvedRow, ValidRow } from "./resolveRow";
import type { Recipient } from "./types";

/** Access that someone has at a lock, or that a row gives them. */
export type Holding = { recipient: Recipient } & ({ grant: GrantView } | { row: ValidRow });

const SAME_SAVE_MS = 1000;

function wasHolderCorrected({ stamps, created_at }: GrantView): boolean {
  return stampTime(stamps.holder) > created_at + SAME_SAVE_MS;
}

/** Who has what at each lock: the saved grants, and then the rows that have been planned. */
export class Ledger {
  readonly room: LockRoom;
  private readonly savedById = new Map<string, Recipient>();
  private readonly byContact = new Map<string, Recipient[]>();
  private readonly holdings = new Map<string, Holding[]>();
  private readonly currentGrants = new Map<string, GrantView[]>();
  private readonly correctedAt = new Map<string, GrantView[]>();
  private readonly entrancesWithOwnRow = new Set<string>();
  private readonly grantsByName = new Map<string, GrantView[]>();
  private readonly fold = memoize(foldName);
  private readonly pinsOfName = memoize((name: string) => {
    const grants = this.grantsByName.get(name) ?? [];
    return new Map(
      grants.map(({ id, person_id }) => [
        this.client.grants.pinOf(id),
        this.savedById.get(person_id),
      ])
    );
  });

  constructor(
    private readonly client: Client,
    private readonly state: ClientState
  ) {
    this.room = new LockRoom(state.locks, client.now());
  }

  /** `isFromThisSource` picks out the grants that rows are matched with instead. */
  async read(
    rows: ResolvedRow[],
    isFromThisSource: (grantId: string) => boolean,
    map: SlicedMap
  ): Promise<void> {
    const now = this.client.now();
    await map([...this.state.grants.values()].flat(), (grant) => {
      const { person_id: id, holder_name: name, contact, lock_id } = grant;
      const recipient = this.saved({ id, name, contact });
      if (!isFromThisSource(grant.id)) {
        append(this.holdings, lock_id + this.fold(name), { recipient, grant });
        if (wasHolderCorrected(grant)) append(this.correctedAt, lock_id, grant);
      }
      if (grant.revoked || isExpired(grant, now)) return;
      append(this.currentGrants, id, grant);
      append(this.grantsByName, this.fold(name), grant);
      this.room.add([lock_id], { pin: id, schedule: grant });
    });
    for (const { place, name, contact } of rows) {
      if (place?.locks[0].entrance)
        this.entrancesWithOwnRow.add(place.id + personKey(name, contact));
    }
  }

  /** The one object that stands for a saved person. */
  saved(person: Required<Recipient>): Recipient {
    const known = this.savedById.get(person.id);
    if (known) return known;
    this.savedById.set(person.id, person);
    this.learnContact(person, person);
    return person;
  }

  /** A name alone is too little to let one PIN open the doors of two rows. */
  recipientOf(row: ValidRow): Recipient | undefined {
    if (row.contact) return this.withContact(row);
    return row.pin ? this.pinsOfName(this.fold(row.name)).get(row.pin) : undefined;
  }

  /** The person with this name and contact, preferring one who has access now. */
  private withContact({ name, contact }: Recipient): Recipient | undefined {
    const same = (contact ? (this.byContact.get(personKey(name, contact)) ?? []) : [])
      .filter((known) => known.contact === contact || isSameContact(known.contact, contact))
      .map((known) => this.savedById.get(known.id ?? "") ?? known);
    return same.find((known) => this.grantsOf(known).length > 0) ?? same[0];
  }

  grantsOf({ id = "" }: Recipient): GrantView[] {
    return this.currentGrants.get(id) ?? [];
  }

  /** What everyone with this name has at the lock. */
  holdingsAt(lockId: string, name: string): Holding[] {
    return this.holdings.get(lockId + this.fold(name)) ?? [];
  }

  /** Those at the row's lock who have its name or its contact, and were edited after they got access. */
  correctedLike({ name, contact, place }: ValidRow): GrantView[] {
    return (this.correctedAt.get(place.locks[0].id) ?? []).filter(
      (grant) =>
        this.fold(grant.holder_name) === this.fold(name) || isSameContact(grant.contact, contact)
    );
  }

  enter(row: ValidRow, recipient: Recipient): void {
    if (this.withContact(row) !== recipient) this.learnContact(row, recipient);
    if (row.pin && !row.contact) this.pinsOfName(this.fold(row.name)).set(row.pin, recipient);
    for (const { id } of row.place.locks)
      append(this.holdings, id + this.fold(row.name), { recipient, row });
  }

  /** An entrance comes with a door, unless the file has a row of the person's own for it. */
  mayAdd({ place, name, contact }: ValidRow, lockId: string): boolean {
    const isNamed = [lockId, this.state.locks.get(lockId)?.group_id].includes(place.id);
    return isNamed || !this.entrancesWithOwnRow.has(lockId + personKey(name, contact));
  }

  /** Who has each PIN. Built at first use, since it decrypts them. */
  readonly pinsAt = memoize((lockId: string): Map<string, { user: Recipient; line?: number }> => {
    const { grants } = this.client;
    return new Map(
      [...grants.pinsInUse(lockId)].map(([pin, grantId]) => {
        const { person_id: id, holder_name: name, contact } = grants.find(grantId)!;
        return [pin, { user: this.saved({ id, name, contact }) }];
      })
    );
  });

  /** Refuses a PIN that one of the locks cannot take, or that someone else has there. */
  claimPin(pin: string | null, lockIds: string[], user: Recipient, { line }: ValidRow): void {
    this.room.requireFit(pin, lockIds);
    if (!pin) return;
    for (const lockId of lockIds) {
      const other = this.pinsAt(lockId).get(pin);
      if (!other || other.user === user) continue;
      const who = other.user.name + (other.line ? ` in line ${other.line}` : "");
      const lockName = this.state.locks.get(lockId)?.name;
      throw new Refusal("conflict", `This PIN is already used on ${lockName}, by ${who}.`);
    }
    for (const lockId of lockIds) this.pinsAt(lockId).set(pin, { user, line });
  }

  /** A file may go on using a name or contact that the owner has since corrected. */
  private learnContact({ name, contact }: Recipient, person: Recipient): void {
    if (!contact) return;
    append(this.byContact, personKey(name, contact), person.id ? { ...person, contact } : person);
  }
}
