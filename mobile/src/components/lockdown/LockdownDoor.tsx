import { doorName, exemptPeople, lockdownProblem, type LockView } from "@smartlock/client";
import { listWithAnd } from "@smartlock/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

export function LockdownDoor({ lock }: { lock: LockView }): ReactElement | null {
  const name = useClientState(({ locks }) => doorName(lock.id, locks));
  const exempt = useClientState((state) =>
    listWithAnd(exemptPeople(state, lock).map((person) => person.name))
  );
  const problem = lockdownProblem(lock);
  if (!problem) return null;
  const isConfirmed = problem.kind === "lockdown";
  return (
    <ListRow
      label={name ?? lock.name}
      icon={isConfirmed ? "shield-checkmark" : "alert-circle"}
      tone={isConfirmed ? undefined : problem.tone === "danger" ? "danger" : "warning"}
      detail={isConfirmed && exempt ? `${problem.text}. Exempt: ${exempt}` : problem.text}
      onPress={() => router.push({ pathname: "/lock/[id]", params: { id: lock.id } })}
    />
  );
}
