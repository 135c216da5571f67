import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormProblem, problemOf } from "@/components/forms/FormProblem";
import {
  Banner,
  Button,
  Column,
  Expander,
  Screen,
  Text,
  TextField,
  useToast,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { HubChoice, type HubChoiceProps } from "./HubChoice";
import { UnpairedLocks } from "./UnpairedLocks";

const WHERE_TO_LOOK = {
  "In Apple Home":
    "Open the lock's settings, and choose Turn On Pairing Mode. Use the code that appears, within a few minutes.",
  "In Google Home":
    "Open the lock's settings, then its linked Matter apps and services, and link one with a pairing code.",
  "A new lock":
    "Its code is on a label, often under the battery cover. Set the lock up in one of those apps first, since the hub cannot put it on Wi-Fi or Thread.",
};

interface Props extends HubChoiceProps {
  onFound: (hardwareId: string) => void;
  onBack: () => void;
}

export function CodeStep({ onFound, onBack, ...choice }: Props): ReactElement {
  const { hub } = choice;
  const { hubs } = useClient();
  const router = useRouter();
  const toast = useToast();
  const [code, setCode] = useState("");
  const find = useAction(
    async () => {
      const { hardware_id, restored_id } = await hubs.findLock(hub.id, code);
      if (!restored_id) return onFound(hardware_id);
      toast("This lock is yours already. The hub is putting its PINs back.");
      router.dismissTo({ pathname: "/lock/[id]", params: { id: restored_id } });
    },
    { inline: true }
  );

  return (
    <Screen
      back={onBack}
      title="Add a Matter lock"
      scroll
      footer={
        <>
          <FormProblem error={find.error} fields={["pairing_code"]} />
          <Button
            label={find.busy ? "Looking for the lock…" : "Find lock"}
            busy={find.busy}
            disabled={!hub.online}
            onPress={find.run}
          />
        </>
      }
    >
      {!hub.online && (
        <Banner
          tone="warning"
          title={`Waiting for ${hub.name}`}
          message="Check that the hub is running, and that it uses the same server as this app."
        />
      )}
      <TextField
        label="Pairing code"
        hint={
          find.busy ? "This can take a minute." : "11 digits. The lock stays in its other apps too."
        }
        placeholder="0000-000-0000"
        value={code}
        onChangeText={(text) => {
          setCode(text);
          find.clearError();
        }}
        error={problemOf(find.error, "pairing_code")}
        inputMode="numeric"
        autoComplete="off"
      />
      <Expander title="Where is the code?" icon="help-circle">
        {Object.entries(WHERE_TO_LOOK).map(([place, steps]) => (
          <Column key={place} gap="none">
            <Text variant="label">{place}</Text>
            <Text variant="small" tone="secondary">
              {steps}
            </Text>
          </Column>
        ))}
      </Expander>
      {hub.online && <UnpairedLocks key={hub.id} hubId={hub.id} onPick={onFound} />}
      <HubChoice {...choice} />
    </Screen>
  );
}
