import type { Person } from "@smartlock/client";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { nameLocks } from "@/components/people/peopleWords";
import { ListRow } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

export function PersonRow({
  person,
  trailing,
}: {
  person: Person;
  trailing?: ReactNode;
}): ReactElement {
  const locks = useClientState((state) => state.locks);
  const lockIds = person.grants.map(({ lock_id }) => lock_id);
  return (
    <ListRow
      label={person.name}
      detail={nameLocks(lockIds, locks)}
      onPress={() => router.push(`/person/${person.id}`)}
      trailing={trailing}
    />
  );
}
