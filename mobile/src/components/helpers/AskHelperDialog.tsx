import { Refusal } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { SelectField, TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";

const EVERY_GROUP = "all";

export function AskHelperDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { helpers } = useClient();
  const groups = useClientState((state) => state.groups);
  const [email, setEmail] = useState("");
  const [groupId, setGroupId] = useState(groups.length === 1 ? groups[0]!.id : EVERY_GROUP);
  const options = [
    ...(groups.length > 1 ? [{ value: EVERY_GROUP, label: `All ${groups.length} groups` }] : []),
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const ask = useAction(
    async () => {
      const chosen = groups.filter(({ id }) => groupId === EVERY_GROUP || id === groupId);
      if (chosen.length === 0) throw new Refusal("invalid", "Choose a group.", "group");
      for (const { id } of chosen) await helpers.ask(id, email);
      onClose();
    },
    { inline: true }
  );

  return (
    <FormDialog
      title="Ask a helper"
      message="They find the doors under My access. No mail is sent, so tell them yourself."
      submitLabel="Ask"
      submit={ask}
      fields={["email", "group"]}
      onClose={onClose}
    >
      <TextField
        label="Their e-mail"
        value={email}
        error={problemOf(ask.error, "email")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onChangeText={(text) => {
          setEmail(text);
          ask.clearError();
        }}
      />
      <SelectField
        label="Group"
        options={options}
        value={groupId}
        error={problemOf(ask.error, "group")}
        onChange={(id) => {
          setGroupId(id);
          ask.clearError();
        }}
      />
    </FormDialog>
  );
}
