import type { PersonView } from "@smartlock/client";
import { accept, pinSchema } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { changePeople } from "@/components/grants/outcome";
import { IconButton, TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

interface Props {
  person: PersonView;
  onClose: () => void;
}

export function NewPinDialog({ person, onClose }: Props): ReactElement {
  const client = useClient();
  const generate = (): string =>
    client.grants.generatePin(person.lock_ids, {
      minLength: client.people.pinOf(person.id)?.length,
    });
  const [typed, setTyped] = useState(generate);

  const save = useAction(
    async () => {
      const pin = accept(pinSchema, typed, "pin");
      await changePeople(client, [person.id], { title: "New PIN saved", pin }, () =>
        client.people.edit(person.id, { pin })
      );
      onClose();
    },
    { inline: true }
  );

  return (
    <FormDialog
      title="New PIN"
      message={
        person.has_pin
          ? "It replaces the old one at all their doors. A door takes the old one until it confirms."
          : "It opens all their doors."
      }
      submit={save}
      fields={["pin"]}
      onClose={onClose}
    >
      <TextField
        label="PIN"
        code
        value={typed}
        onChangeText={setTyped}
        error={problemOf(save.error, "pin")}
        keyboardType="number-pad"
        autoComplete="off"
        selectTextOnFocus
        trailing={
          <IconButton
            icon="dice-outline"
            label="Generate another"
            tone="accent"
            onPress={() => setTyped(generate())}
          />
        }
      />
    </FormDialog>
  );
}
