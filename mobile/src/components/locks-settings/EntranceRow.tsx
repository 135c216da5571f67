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
          : "The gate of your whole site. It is ticked whenever you give any other lock. If it serves only one group, move it there first."
      }
      value={lock.entrance}
      onChange={(on) => void set.run(on)}
    />
  );
}
