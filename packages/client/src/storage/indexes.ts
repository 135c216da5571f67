import {
  covers,
  DAY_MS,
  foldName,
  grantVersion,
  needsClockSet,
  isReclaimed,
  layersOf,
  LONG_OVER_MS,
} from "@smartlock/domain";
import { memoize } from "es-toolkit";
import type { Entry, PendingOp, TableName, Tables } from "./tables";

export interface Keyed {
  id: string;
  stamps?: { [field: string]: string };
  lock_id?: string;
  person_id?: string;
  hardware_id?: string;
  lock?: { hardware_id: string };
}

/** What a record is found by. `true` suits an index that only lists records, and a falsy one is left out. */
type Term = string | boolean | null | undefined;
export type Indexer<Record> = (record: Record, op: PendingOp | null) => Term | Term[];

const COMMON_INDEXES = {
  pending: (_, op) => op !== null,
  lock: (record) => record.lock_id,
  person: (record) => record.person_id,
  hardware: (record) => (record.lock ?? record).hardware_id,
} satisfies Record<string, Indexer<Keyed>>;

/** Endings are listed in bands, so that an old lock has tens of terms. */
const BAND = { ms: 30 * DAY_MS, revs: 64 };

/** Of a grant that the lock has deleted, or has just as it is and with an end. */
function endingTerm(grant: Tables["grant"], op: PendingOp | null): string | null {
  const { lock_id, held, valid_to, changed_at } = grant;
  if (op || !held || held.suspended) return null;
  if (held.deleted) return grant.revoked ? `${lock_id} 0 ${Infinity} dropped` : null;
  if (valid_to === null || held.err) return null;
  const version = grantVersion(grant);
  if (!covers(held, version) || !covers(version, held)) return null;
  const overBy = Math.ceil(Math.max(valid_to, changed_at) / BAND.ms) * BAND.ms;
  const leastRev = held.rev < BAND.revs ? held.rev : held.rev - (held.rev % BAND.revs);
  return `${lock_id} ${overBy} ${leastRev} ${isReclaimed(held) ? "dropped" : "held"}`;
}

export interface Ending {
  /** From then on it is long over. */
  settlesAt: number;
  leastRev: number;
  /** The lock holds nothing of it. */
  isDropped: boolean;
}

export function readEnding(term: string): Ending {
  const [, overBy, leastRev, row] = term.split(" ");
  return {
    settlesAt: Number(overBy) + LONG_OVER_MS,
    leastRev: Number(leastRev),
    isDropped: row === "dropped",
  };
}

/**
 * Work that runs at every sync or save finds its records here, since `all()` reads a whole table.
 * Stored indexes are built again when the names change, so one whose meaning changes needs a new name.
 */
const TABLE_INDEXES = {
  lock: {
    called: ({ id, name, hardware_id }) => [id, name, hardware_id].map(foldName),
    // The entrance of a whole site is listed under its owner.
    group: (lock) => [lock.group_id, lock.entrance_of === lock.owner_id && lock.owner_id],
    keyId: (lock) => lock.key_id,
    publicKey: (lock) => lock.public_key,
    keyUnsettled: (lock) => !!lock.handover || lock.door_key_id !== lock.key_id,
    clockToSet: (lock) => needsClockSet(lock),
    zoneTable: ({ zone_held, time_zone }) => zone_held && JSON.stringify([zone_held, time_zone]),
  },
  grant: {
    invitee: (grant) => !grant.revoked && grant.invite_email,
    ending: endingTerm,
    keyLost: (grant) => grant.key_lost,
    once: (grant) => !grant.revoked && grant.once,
  },
  person: {
    called: ({ fields }) => fields.name && foldName(fields.name.value),
    pin: (person) => layersOf(person).map(({ fields }) => fields.pin?.value?.sealed),
    tag: (person) => Object.values(person.credentials).map(({ uid_enc }) => uid_enc),
    pass: ({ id, passes }) => Object.keys(passes).filter((passId) => passId !== id),
    sealedUnder: ({ server_version }, op) => server_version?.split(".")[0] ?? (!op && "nothing"),
    group: ({ passes }) =>
      Object.values(passes).flatMap(({ fields }) => fields.group_ids?.value ?? []),
  },
} satisfies { [T in TableName]?: Record<string, Indexer<Tables[T]>> };

export type CommonIndex = keyof typeof COMMON_INDEXES;
export type IndexOf<T extends TableName> = T extends keyof typeof TABLE_INDEXES
  ? keyof (typeof TABLE_INDEXES)[T] & string
  : never;

export const indexersOf = memoize((table: TableName): Record<string, Indexer<Keyed>> => ({
  ...COMMON_INDEXES,
  ...(TABLE_INDEXES as Partial<Record<TableName, object>>)[table],
}));

export function termsOf<Record>(indexer: Indexer<Record>, entry?: Entry<Record> | null): string[] {
  const terms = entry && indexer(entry.record, entry.op);
  if (!terms) return [];
  return Array.isArray(terms) ? terms.filter(Boolean).map(String) : [String(terms)];
}
