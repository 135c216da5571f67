import { foldName, isExpired, isSameContact, Refusal, type SlicedMap } from "@smartlock/domain";
import { memoize } from "es-toolkit";
import type { Client } from "../client";
import type { ClientState, GrantView } from "../views/state";
import { append } from "./collections";
import { personKey } from "./facts";
import type { ResolvedRow, ValidRow } from "./resolveRow";
import type { Recipient } from "./types";

/** Access that someone has at a lock, or that a row gives them. */
export type Holding = { recipient: Recipient } & ({ grant: GrantView } | { row: ValidRow });

/** Who has what at each lock: the saved grants, and then the rows that have been planned. */
export class Ledger {
  private readonly savedById = new Map<string, Recipient>();
  private readonly byContact = new Map<string, Recipient[]>();
  private readonly holdings = new Map<string, Holding[]>();
  private readonly currentGrants = new Map<string, GrantView[]>();
  private readonly counts = new Map<string, number>();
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
  ) {}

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
      if (!isFromThisSource(grant.id))
        append(this.holdings, lock_id + this.fold(name), { recipient, grant });
      if (grant.revoked || isExpired(grant, now)) return;
      append(this.currentGrants, id, grant);
      append(this.grantsByName, this.fold(name), grant);
      this.countOneMore(lock_id);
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

  enter(row: ValidRow, recipient: Recipient): void {
    if (this.withContact(row) !== recipient) this.learnContact(row, recipient);
    if (row.pin && !row.contact) this.pinsOfName(this.fold(row.name)).set(row.pin, recipient);
    for (const { id } of row.place.locks)
      append(this.holdings, id + this.fold(row.name), { recipient, row });
  }

  /** An entrance comes with a door, unless the file has a row of the person's own for it. */
  mayAdd({ place, name, contact }: ValidRow, lockId: string): boolean {
    const isNamed = place.isGroup || place.id === lockId;
    return isNamed || !this.entrancesWithOwnRow.has(lockId + personKey(name, contact));
  }

  countAt(lockId: string): number {
    return this.counts.get(lockId) ?? 0;
  }

  countOneMore(lockId: string): void {
    this.counts.set(lockId, this.countAt(lockId) + 1);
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

  /** Refuses a PIN that someone else has at any of the locks. */
  claimPin(pin: string | null, lockIds: string[], user: Recipient, { line }: ValidRow): void {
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
