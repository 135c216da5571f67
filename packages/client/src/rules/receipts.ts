import {
  newerReceipt,
  pruneEarlierValues,
  type GrantRecord,
  type Receipt,
} from "@smartlock/domain";

/** The words for a lock's `slot_full` answer. */
export const STORAGE_FULL = "Lock storage full";

/** A delete is final, whichever of the owner's devices made it. */
export function withReceipt(grant: GrantRecord, receipt: Receipt | null): GrantRecord {
  const held = newerReceipt(grant.held, receipt);
  return pruneEarlierValues({ ...grant, held, revoked: grant.revoked || held?.deleted === true });
}

export function mergeUnknownEntries(known: Receipt[], incoming: Receipt[]): Receipt[] {
  const entries = new Map(known.map((receipt) => [receipt.grant, receipt]));
  for (const receipt of incoming) {
    entries.set(receipt.grant, newerReceipt(entries.get(receipt.grant) ?? null, receipt)!);
  }
  return [...entries.values()].filter(({ deleted }) => !deleted);
}
