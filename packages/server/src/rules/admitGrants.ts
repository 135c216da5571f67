import { appUserOf, isExpired, type GrantIntent, type GrantSave } from "@smartlock/domain";
import { compact, countBy, uniq } from "es-toolkit";
import { conflict, type HttpError } from "../common/errors";
import { ACCOUNT_LIMITS, RECORD_LIMITS } from "../common/limits";
import { grantIdsOfBusyAppUsers } from "../queries/appUsers";
import { findBlockers } from "../queries/blocks";
import { findGrants, type StoredGrant } from "../queries/grants";
import type { Write } from "../storage/write";
import { accountFull, bytesOf, oversized, roomLeft } from "./quotas";
import { bytesAdded, bytesOfIntent } from "./storeGrants";

/** Even in a full account a grant may grow to this, so that it can be paused or cut short. */
const ORDINARY_GRANT_BYTES = 8192;
/** For revoking grants that reached their locks by Bluetooth while the server had no room for them. */
const REVOCATION_OVERDRAFT_BYTES = 500_000;

/** `before` is undefined for a new grant. Returns the grant as it may be stored. */
type Admit = (before: StoredGrant | undefined, after: StoredGrant) => StoredGrant | HttpError;

/** A frame says no more than its grant does, and says it in fewer bytes. */
export function hasOversizedFrame({ grant, frame }: GrantSave): boolean {
  if (grant.revoked) return frame.length > RECORD_LIMITS.deleteOrWipeFrame;
  return Buffer.byteLength(frame, "base64") > bytesOf(grant);
}

/** Reads, once for a batch of saves, what the owner's limits and app users' blocks allow. */
export async function prepareToAdmit(
  write: Write,
  ownerId: string,
  intents: GrantIntent[]
): Promise<Admit> {
  const { db, now } = write;
  const most = ACCOUNT_LIMITS.grantsPerAppUser;
  const currentAppUser = (grant: StoredGrant | undefined): string =>
    grant && !grant.intent.revoked && !isExpired(grant.intent, now)
      ? (appUserOf(grant.intent) ?? "")
      : "";

  const emails = uniq(compact(intents.map(({ invite_email }) => invite_email)));
  const blockers = await findBlockers(db, ownerId, emails);
  const nearLimit = await findGrants(
    db,
    await grantIdsOfBusyAppUsers(db, ownerId, emails, most - intents.length)
  );
  const counts = countBy([...nearLimit.values()], currentAppUser);
  let room = await roomLeft(write, ownerId);

  return (before, after) => {
    let { intent } = after;
    const isFull = room <= 0;
    const mayOverdraw = intent.revoked && (after.held || room > -REVOCATION_OVERDRAFT_BYTES);
    if (isFull && !before && !mayOverdraw) return accountFull();
    const outgrowsAccount =
      isFull &&
      bytesOfIntent(intent) > Math.max(bytesOf(before?.intent ?? null), ORDINARY_GRANT_BYTES);
    if (outgrowsAccount || bytesOfIntent(intent) > RECORD_LIMITS.grant) {
      if (!intent.revoked) return isFull ? accountFull() : oversized("grant");
      // A revocation is never refused. It is stored without what it would add to these lists.
      intent = {
        ...intent,
        credentials: before?.intent.credentials ?? [],
        earlier: before?.intent.earlier,
      };
    }

    const email = currentAppUser(after);
    if (email && email !== currentAppUser(before)) {
      counts[email] = (counts[email] ?? 0) + 1;
      if (counts[email] > most) {
        return conflict(
          "too_many_doors",
          `One person can have the app for at most ${most.toLocaleString("en")} of your doors.`
        );
      }
    }
    room -= Math.max(0, bytesAdded({ before, after: { ...after, intent } }));
    if (before?.intent.stamps.ble === intent.stamps.ble) return { ...after, intent };
    return {
      ...after,
      intent,
      left: blockers.includes(intent.invite_email ?? "") ? "owner" : null,
    };
  };
}
