import { useState, type ReactElement } from "react";
import { FormProblem, problemOf } from "@/components/forms/FormProblem";
import { Banner, Button, Column, Screen, Text, TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { useDemo } from "@/hooks/useDemo";

interface Props {
  /** In place of the introduction to hubs. */
  intro?: { heading: string; text: string };
  onLinked: (hubId: string) => void;
  onBack: () => void;
}

const FIRST_HUB = {
  heading: "A Matter lock needs a hub",
  text: "A hub is a small computer that stays on, in the same network as the lock. Run “smartlock hub” on it, and enter the setup code that it prints.",
};

export function LinkHubStep({ intro = FIRST_HUB, onLinked, onBack }: Props): ReactElement {
  const { hubs } = useClient();
  const demo = useDemo();
  const [code, setCode] = useState("");
  const [name, setName] = useState("");
  const link = useAction(async () => onLinked(await hubs.link(code, name)), { inline: true });

  return (
    <Screen
      back={onBack}
      title="Link a hub"
      scroll
      footer={
        <>
          <FormProblem error={link.error} fields={["setup_code", "name"]} />
          <Button label="Link hub" busy={link.busy} onPress={link.run} />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="heading">{intro.heading}</Text>
        <Text tone="secondary">{intro.text}</Text>
      </Column>
      {demo && (
        <Banner message="In the demo, add a Matter lock on the simulator's page. It shows both codes." />
      )}
      <TextField
        label="Setup code"
        hint="32 letters and digits"
        value={code}
        onChangeText={(text) => {
          setCode(text);
          link.clearError();
        }}
        error={problemOf(link.error, "setup_code")}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        label="Hub name (optional)"
        placeholder="Such as Harbour flats"
        value={name}
        onChangeText={setName}
        error={problemOf(link.error, "name")}
      />
    </Screen>
  );
}
