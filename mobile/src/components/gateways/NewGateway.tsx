import { useState, type ReactElement } from "react";
import { FormProblem, problemOf } from "@/components/forms/FormProblem";
import { LockChooser } from "@/components/people/LockChooser";
import { ChosenLocks } from "@/components/people/ChosenLocks";
import { Button, Column, Screen, TextField, useLeaveGuard, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { otherGatewayNote } from "./GatewayLocks";
import { NO_WIFI, WifiFields } from "./WifiFields";

interface Props {
  hardwareId: string;
  lockId: string;
  onBack: () => void;
  onDone: () => void;
}

export function NewGateway({ hardwareId, lockId, onBack, onDone }: Props): ReactElement {
  const { gateways } = useClient();
  const toast = useToast();
  const [wifi, setWifi] = useState(NO_WIFI);
  const [name, setName] = useState("");
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set([lockId]));
  const [choosing, setChoosing] = useState(false);
  const typed = [wifi.ssid, wifi.password, name].some(Boolean);
  const release = useLeaveGuard(typed);

  const setUp = useAction(
    async () => {
      await gateways.setUp({
        hardware_id: hardwareId,
        name: name.trim() || undefined,
        ...wifi,
        lock_ids: [...chosen],
      });
      toast(`Gateway linked to ${countOf(chosen.size, "lock")}`);
      release();
      onDone();
    },
    { inline: true }
  );

  if (choosing) {
    return (
      <Screen
        title="Choose locks"
        subtitle="Within reach of the gateway"
        back={() => setChoosing(false)}
        footer={<Button label="Done" onPress={() => setChoosing(false)} />}
      >
        <LockChooser chosen={chosen} onChange={setChosen} noteOf={otherGatewayNote} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Set up gateway"
      subtitle={hardwareId}
      // Leaving the route, unlike stepping back, asks before typed text is lost.
      back={typed || onBack}
      scroll
      footer={
        <>
          <FormProblem error={setUp.error} fields={["ssid", "password", "name"]} />
          <Button
            label={setUp.busy ? "Connecting…" : "Link gateway"}
            busy={setUp.busy}
            onPress={setUp.run}
          />
        </>
      }
    >
      <Column gap="lg">
        <WifiFields value={wifi} onChange={setWifi} error={setUp.error} />
        <TextField
          label="Gateway name (optional)"
          value={name}
          onChangeText={setName}
          error={problemOf(setUp.error, "name")}
        />
        <ChosenLocks lockIds={[...chosen]} onPress={() => setChoosing(true)} />
      </Column>
    </Screen>
  );
}
