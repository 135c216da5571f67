import { findGrants, putGrants, type StoredGrant } from "../queries/grants";
import type { Store } from "../storage/store";

export interface Handout<T> {
  value: T;
  ownerId: string;
  /** The grants in it that are on record as not handed to anyone. */
  unsentIds: string[];
}

/** A revoked grant goes out as its delete, which gives nobody access. */
export function isUnsent(grant: Pick<StoredGrant, "intent" | "onlySession">): boolean {
  return grant.onlySession !== undefined && !grant.intent.revoked;
}

/**
 * Reads for someone who may take the result to a lock. Its grants are first recorded as handed out,
 * and then read again, in case one was ended meanwhile on the word that nobody had it.
 */
export async function handOut<T>(store: Store, read: () => Promise<Handout<T>>): Promise<T> {
  for (;;) {
    const { value, ownerId, unsentIds } = await read();
    if (unsentIds.length === 0) return value;
    await store.write(ownerId, async ({ db }) => {
      const grants = [...(await findGrants(db, unsentIds)).values()].filter(isUnsent);
      await putGrants(
        db,
        grants.map((grant) => ({ ...grant, onlySession: undefined }))
      );
    });
  }
}
