import type { LockView } from "@smartlock/client";
import type { Gateway } from "@smartlock/domain";
import { difference } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { FormProblem } from "@/components/forms/FormProblem";
import { LockChooser } from "@/components/people/LockChooser";
import { Button, Screen, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

export function otherGatewayNote(lock: LockView, gatewayId?: string): string | undefined {
  if (lock.hub) return "A Matter lock, which stays on its hub";
  return lock.gateway_id && lock.gateway_id !== gatewayId ? "Now on another gateway" : undefined;
}

interface Props {
  gateway: Gateway;
  lockId: string;
  onBack: () => void;
  onDone: () => void;
}

/** Chooses the locks of a gateway that is already set up. */
export function GatewayLocks({ gateway, lockId, onBack, onDone }: Props): ReactElement {
  const { gateways } = useClient();
  const toast = useToast();
  const linked = useClientState(({ locks }) =>
    [...locks.values()]
      .filter((lock) => lock.gateway_id === gateway.id && !lock.removing)
      .map(({ id }) => id)
  );
  const [before] = useState(linked);
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set([...linked, lockId]));

  const save = useAction(
    async () => {
      const added = difference([...chosen], linked);
      const dropped = difference(before, [...chosen]);
      if (added.length > 0) await gateways.link(gateway.id, added);
      if (dropped.length > 0) await gateways.unlink(gateway.id, dropped);
      toast(`${gateway.name} serves ${countOf(chosen.size, "lock")}`);
      onDone();
    },
    { inline: true }
  );

  return (
    <Screen
      title="Choose locks"
      subtitle={`Within reach of ${gateway.name}`}
      back={onBack}
      footer={
        <>
          <FormProblem error={save.error} />
          <Button
            label={chosen.size > 0 ? `Link ${countOf(chosen.size, "lock")}` : "Unlink all locks"}
            busy={save.busy}
            onPress={save.run}
          />
        </>
      }
    >
      <LockChooser
        chosen={chosen}
        onChange={setChosen}
        noteOf={(lock) => otherGatewayNote(lock, gateway.id)}
      />
    </Screen>
  );
}
