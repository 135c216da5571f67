import type { IdentityCheck } from "@smartlock/client";
import type { Refusal } from "@smartlock/domain";
import type { ReactElement } from "react";
import { MailedCodeField } from "@/components/auth/AuthFields";
import { problemOf } from "@/components/forms/FormProblem";
import { Banner, Button, Column, TextField, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export const NO_CHECK: IdentityCheck = { password: "" };
export const IDENTITY_FIELDS = ["current_password", "code"];

interface Props {
  value: IdentityCheck;
  onChange: (value: IdentityCheck) => void;
  error: Refusal | null;
  onSubmit?: () => void;
}

/** The current password or, if that is forgotten, a mailed code. */
export function IdentityFields({ value, onChange, error, onSubmit }: Props): ReactElement {
  const { account } = useClient();
  const toast = useToast();
  const mail = useAction(
    async () => {
      await account.requestCode();
      onChange({ code: "" });
      toast("A code is on its way");
    },
    { inline: true }
  );
  return (
    <Column gap="xs">
      {"code" in value ? (
        <MailedCodeField value={value.code} onChange={(code) => onChange({ code })} error={error} />
      ) : (
        <TextField
          label="Current password"
          value={value.password}
          onChangeText={(password) => onChange({ password })}
          onSubmitEditing={() => onSubmit?.()}
          error={problemOf(error, "current_password")}
          secret
          autoComplete="current-password"
        />
      )}
      <Button
        label={"code" in value ? "Send a new code" : "Forgot it? Mail me a code"}
        variant="quiet"
        compact
        busy={mail.busy}
        onPress={mail.run}
      />
      {mail.error && <Banner tone="warning" message={mail.error.message} />}
    </Column>
  );
}
