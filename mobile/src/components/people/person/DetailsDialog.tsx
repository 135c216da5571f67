import type { PersonView } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export function DetailsDialog({
  person,
  onClose,
}: {
  person: PersonView;
  onClose: () => void;
}): ReactElement {
  const { people } = useClient();
  const [opened] = useState(person);
  const [name, setName] = useState(person.name);
  const [contact, setContact] = useState(person.contact ?? "");
  const [note, setNote] = useState(person.note);
  const save = useAction(
    async () => {
      // Only what was changed, so that another device's edit of the rest survives.
      await people.edit(person.id, {
        ...(name !== opened.name && { name }),
        ...(contact !== (opened.contact ?? "") && { contact: contact.trim() || null }),
        ...(note !== opened.note && { note }),
      });
      onClose();
    },
    { inline: true }
  );
  return (
    <FormDialog
      title="Name, contact and note"
      submit={save}
      fields={["holder_name", "contact", "note"]}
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
      <TextField
        label="Note (optional)"
        hint="Only you see it."
        value={note}
        onChangeText={setNote}
        error={problemOf(save.error, "note")}
        multiline
      />
    </FormDialog>
  );
}
