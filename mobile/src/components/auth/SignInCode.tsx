import { useState, type ReactElement } from "react";
import { FormProblem } from "@/components/forms/FormProblem";
import { Button, Column, Text, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { confirmedPassword, mailedCode, MailedCodeField, NewPasswordFields } from "./AuthFields";
import { AuthPage } from "./AuthPage";

const WORDS = {
  code_sent: { why: "has no account yet", submit: "Create account" },
  restored: {
    why: "must be confirmed, because the server was restored from a backup",
    submit: "Sign in",
  },
};

interface Props {
  reason: keyof typeof WORDS;
  email: string;
  password: string;
  onBack: () => void;
}

export function SignInCode({ reason, email, password, onBack }: Props): ReactElement {
  const { auth } = useClient();
  const toast = useToast();
  const [code, setCode] = useState("");
  const [chosen, setChosen] = useState({ password, again: "" });

  const create = useAction(
    () => {
      const typed = mailedCode(code);
      return auth.signIn(email, confirmedPassword(chosen), typed);
    },
    { inline: true }
  );
  const resend = useAction(async () => {
    await auth.signIn(email, password);
    toast("A new code is on its way");
  });

  return (
    <AuthPage
      icon="mail"
      title="Check your e-mail"
      message={`${email.trim()} ${WORDS[reason].why}. Enter the six-digit code that was just sent there.`}
    >
      <MailedCodeField value={code} onChange={setCode} error={create.error} />
      {reason === "restored" && (
        <Text tone="secondary">This will be your password from now on, so type it twice.</Text>
      )}
      <NewPasswordFields
        label="Password"
        value={chosen}
        onChange={setChosen}
        error={create.error}
        onSubmit={create.run}
      />
      <FormProblem error={create.error} fields={["code", "password", "again"]} />
      <Column gap="xs">
        <Button label={WORDS[reason].submit} busy={create.busy} onPress={create.run} />
        <Button
          label="Send a new code"
          variant="quiet"
          compact
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button label="Use another address" variant="quiet" compact onPress={onBack} />
      </Column>
    </AuthPage>
  );
}
