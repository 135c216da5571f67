import { findPerson, type GrantView } from "@smartlock/client";
import { uniq } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Divider, ListRow } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { lockIdsOf } from "./otherDoors";

/** Leads from a lock's list to the person. */
export function GrantLink({ grant }: { grant: GrantView }): ReactElement {
  const router = useRouter();
  const theirs = useClientState((state) => findPerson(state, grant.person_id)?.grants ?? []);
  // A revoked grant counts for as long as it opens its door.
  const elsewhere = theirs.filter(({ lock_id, past }) => !past && lock_id !== grant.lock_id);
  const others = uniq(lockIdsOf(elsewhere)).length;
  return (
    <>
      <Divider />
      <ListRow
        icon="link-outline"
        label="This person's locks"
        detail={others > 0 ? `Has access to ${countOf(others, "other lock")}` : "No other locks"}
        onPress={() => router.push(`/person/${grant.person_id}`)}
      />
    </>
  );
}
