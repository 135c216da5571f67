import { selectPerson, type GrantView } from "@smartlock/client";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Divider, ListRow } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

/** Leads from a lock's list to the person, and from a person's list to the lock. */
export function GrantLink({
  grant,
  to,
}: {
  grant: GrantView;
  to: "person" | "lock";
}): ReactElement {
  const router = useRouter();
  const grants = useClientState((state) => state.grants);
  const person = selectPerson(grants, grant.person_id);
  // A revoked grant counts for as long as it opens its door.
  const others =
    person?.grants.filter(({ lock_id, past }) => !past && lock_id !== grant.lock_id).length ?? 0;
  return (
    <>
      <Divider />
      {to === "lock" ? (
        <ListRow
          icon="lock-closed-outline"
          label="Go to this lock"
          onPress={() => router.push(`/lock/${grant.lock_id}`)}
        />
      ) : (
        <ListRow
          icon="link-outline"
          label="This person's locks"
          detail={others > 0 ? `Has access to ${countOf(others, "other lock")}` : "No other locks"}
          onPress={() => router.push(`/person/${grant.person_id}`)}
        />
      )}
    </>
  );
}
