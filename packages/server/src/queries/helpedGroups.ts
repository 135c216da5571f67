import { groupIdentity, type LockGroup } from "@smartlock/domain";
import type { Db } from "../storage/tables";
import { listLiveGroups } from "./groups";
import { findCurrentHelpers } from "./helpers";

/** The owner's groups that this address helps with, and those that the app shows as one with them. */
export async function findHelpedGroups(
  db: Db,
  owner_id: string,
  email: string
): Promise<LockGroup[]> {
  const helpers = await findCurrentHelpers(db, { owner_id, email });
  if (helpers.length === 0) return [];
  const asked = new Set(helpers.map(({ group_id }) => group_id));
  const groups = await listLiveGroups(db, owner_id);
  const identities = new Set(groups.filter(({ id }) => asked.has(id)).map(groupIdentity));
  return groups.filter((group) => identities.has(groupIdentity(group)));
}
