import {
  adoptionPassId,
  grantMethods,
  lockCan,
  methodSchema,
  scheduleOf,
  stampIn,
  stampJustAbove,
  ZERO_STAMP,
  type GrantRecord,
  type Registers,
} from "@smartlock/domain";
import { pick } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { pinKeyId } from "../keys/keyring";
import { sealPersonPin, sealSecret } from "../keys/personSecrets";
import type { PersonWithGrants } from "./copyToGrants";

/**
 * Gives a grant from version 0.1.0, or from a previous owner, a pass of its own. Every value keeps its
 * stamp, so the grant has nothing to copy and two devices make the same pass.
 */
export function adoptGrant(
  context: KeyContext,
  { person, grants }: PersonWithGrants,
  grant: GrantRecord
): void {
  const { keyring } = context;
  const { id, lock_id, stamps, code_enc, invite_email } = grant;
  const lock = context.ownedLock(lock_id);
  const fields: Registers = { schedule: { value: scheduleOf(grant), stamp: stamps.schedule } };
  const pin = keyring.openPin(lock, grant);
  if (pin) {
    const lost = keyring.lostKeyIds(lock).includes(pinKeyId(code_enc!) ?? "");
    fields.pin = {
      value: { ...sealPersonPin(keyring, pin), ...(lost && { lost }) },
      stamp: stamps.pin,
    };
  }
  if (invite_email) fields.ble = { value: invite_email, stamp: stamps.ble };
  for (const method of methodSchema.options) {
    if (grantMethods(grant).includes(method)) continue;
    fields[`${method}_off`] = { value: true, stamp: stampIn(grant, `${method}_off`) };
  }

  const atDoor: Registers = {};
  for (const pause of ["paused", "person_paused"] as const) {
    if (grant[pause]) atDoor[pause] = { value: true, stamp: stampIn(grant, pause) };
  }
  const passId = adoptionPassId(context.profile().account.id, id);
  const linkedAt = stampIn(grant, "pass");
  const givenAt = grant.pass_id === passId ? linkedAt : stampJustAbove(linkedAt);
  person.passes[passId] = {
    made_under: person.fields.revoked?.stamp ?? ZERO_STAMP,
    revoked: false,
    adopted: true,
    fields,
    doors: { [lock_id]: { grants: { [id]: givenAt }, fields: atDoor } },
  };

  // A previous owner may hold this tag, so it must not spread to doors that it did not open.
  const tagDoors = [...grants.values()].filter(
    (other) => !other.revoked && lockCan(context.ownedLock(other.lock_id), "nfc")
  );
  const opensAll = (tagId: string): boolean =>
    tagDoors.every(({ credentials }) => credentials.some((each) => each.id === tagId));
  for (const credential of grant.credentials.filter(({ removed }) => !removed)) {
    const uid = opensAll(credential.id) && keyring.openTag(lock, id, credential);
    person.credentials[credential.id] ??= {
      ...pick(credential, ["kind", "lock_slot", "label", "enrolled_at"]),
      ...(uid ? { uid_enc: sealSecret(keyring, uid) } : { lock_id }),
    };
  }
}
