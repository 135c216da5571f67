import type { LockView } from "@smartlock/client";
import type { ReactElement } from "react";
import { SwitchRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export function EntranceRow({ lock }: { lock: LockView }): ReactElement {
  const client = useClient();
  const set = useAction((on: boolean) => client.locks.setEntrance(lock.id, on));
  return (
    <SwitchRow
      icon="enter-outline"
      label="Entrance"
      detail={
        lock.group
          ? `A street door or gate. It is ticked whenever you give another lock in ${lock.group}.`
          : "Put this lock in a group to make it that group’s street door or gate."
      }
      value={lock.entrance}
      disabled={!lock.group}
      onChange={(on) => void set.run(on)}
    />
  );
}
