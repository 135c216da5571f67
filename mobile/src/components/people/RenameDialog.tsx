import type { Person } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export function RenameDialog({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}): ReactElement {
  const { grants } = useClient();
  const [name, setName] = useState(person.name);
  const [contact, setContact] = useState(person.contact ?? "");
  const save = useAction(
    async () => {
      const grantIds = person.grants.filter(({ revoked }) => !revoked).map(({ id }) => id);
      await grants.edit(grantIds, { holder_name: name, contact: contact.trim() || null });
      onClose();
    },
    { inline: true }
  );
  return (
    <FormDialog
      title="Name and contact"
      submit={save}
      fields={["holder_name", "contact"]}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
        error={problemOf(save.error, "holder_name")}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
      />
      <TextField
        label="Contact (optional)"
        hint="A phone number or an e-mail address."
        value={contact}
        onChangeText={setContact}
        onSubmitEditing={() => save.run()}
        error={problemOf(save.error, "contact")}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
