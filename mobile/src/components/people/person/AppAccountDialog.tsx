import type { PersonView } from "@smartlock/client";
import { emailSchema } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { changePeople } from "@/components/grants/outcome";
import { TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

interface Props {
  person: PersonView;
  onClose: () => void;
}

export function AppAccountDialog({ person, onClose }: Props): ReactElement {
  const client = useClient();
  const [email, setEmail] = useState(
    person.invite_email ?? emailSchema.safeParse(person.contact).data ?? ""
  );
  const removing = person.invite_email !== null && email.trim() === "";

  const save = useAction(
    async () => {
      const title = removing ? "Remove the app account" : "App account saved";
      await changePeople(client, [person.id], { title }, () =>
        client.people.edit(person.id, { invite_email: removing ? null : email })
      );
      onClose();
    },
    { inline: true }
  );

  return (
    <FormDialog
      title="App account"
      message="They sign in to this app with this address, and open their doors with their phone."
      submitLabel={removing ? "Remove account" : "Save"}
      submit={save}
      fields={["invite_email"]}
      onClose={onClose}
    >
      <TextField
        label="Invite e-mail"
        hint={
          person.invite_email
            ? "Empty it to stop their phone opening doors."
            : "Someone with no account yet gets an invitation."
        }
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => save.run()}
        error={problemOf(save.error, "invite_email")}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
    </FormDialog>
  );
}
