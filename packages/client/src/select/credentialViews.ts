import type { Credential, CredentialKind, PersonRecord } from "@smartlock/domain";
import { groupBy, sortBy, uniq } from "es-toolkit";
import type { GrantView } from "../views/state";

/** One tag or finger of a person, at all doors. */
export interface CredentialView {
  id: string;
  /** Several if it was enrolled separately at several locks. */
  ids: string[];
  kind: CredentialKind;
  label: string;
  enrolled_at: number;
  removed: boolean;
  /** False for a finger, and for a tag from version 0.1.0 until it is read once more. */
  everywhere: boolean;
  /** The doors that have confirmed it. */
  lock_ids: string[];
  /** The doors that have yet to confirm it, or its removal. */
  waiting_lock_ids: string[];
}

function allCredentials(person: PersonRecord | undefined, grants: GrantView[]): Credential[] {
  const byId = new Map<string, Credential>();
  for (const [id, credential] of Object.entries(person?.credentials ?? {})) {
    byId.set(id, { ...credential, id, removed: credential.removed_at !== undefined });
  }
  for (const credential of grants
    .filter(({ revoked }) => !revoked)
    .flatMap(({ credentials }) => credentials)) {
    if (!byId.has(credential.id)) byId.set(credential.id, credential);
  }
  return sortBy([...byId.values()], [({ uid_enc }) => !uid_enc, "enrolled_at"]);
}

function credentialView(same: Credential[], grants: GrantView[]): CredentialView {
  const { id, kind, label, enrolled_at, removed, uid_enc } = same[0]!;
  const ids = same.map((each) => each.id);
  const at = (
    test: (held: NonNullable<GrantView["held"]> | null, id: string) => boolean | undefined,
    among: GrantView[]
  ): string[] =>
    uniq(
      among
        .filter((grant) =>
          grant.credentials.some((each) => ids.includes(each.id) && test(grant.held, each.id))
        )
        .map(({ lock_id }) => lock_id)
    );
  const isHeld = (held: GrantView["held"], id: string): boolean =>
    !!held?.credentials?.includes(id) && !held.missing?.includes(id);
  const inUse = grants.filter(
    (grant) => !grant.past && !grant.revoked && grant.methods.includes(kind)
  );
  return {
    ...{ id, ids, kind, label, enrolled_at, removed },
    everywhere: !!uid_enc,
    lock_ids: removed ? [] : at(isHeld, inUse),
    waiting_lock_ids: removed
      ? at(
          (held, id) => !held?.dropped?.includes(id),
          grants.filter(({ still_opens }) => still_opens)
        )
      : at((held, id) => !isHeld(held, id), inUse),
  };
}

/** A removed one is listed for as long as it may still open a door. */
export function credentialViews(
  person: PersonRecord | undefined,
  grants: GrantView[]
): CredentialView[] {
  const all = allCredentials(person, grants);
  const nameOf = ({ kind, label, removed }: Credential): string => [kind, removed, label].join();
  // Only its label can say that what several locks read by themselves is one tag.
  const keyOf = (credential: Credential): string =>
    credential.uid_enc
      ? credential.id
      : all.find((each) => nameOf(each) === nameOf(credential))!.id;
  return Object.values(groupBy(all, keyOf))
    .map((same) => credentialView(same, grants))
    .filter(({ removed, waiting_lock_ids }) => !removed || waiting_lock_ids.length > 0);
}
