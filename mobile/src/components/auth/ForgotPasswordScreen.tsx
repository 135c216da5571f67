import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormProblem, problemOf } from "@/components/forms/FormProblem";
import {
  Button,
  Column,
  Screen,
  SegmentedControl,
  Text,
  TextField,
  useToast,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import {
  confirmedPassword,
  EmailField,
  mailedCode,
  MailedCodeField,
  NewPasswordFields,
  NO_PASSWORD,
} from "./AuthFields";

const WAYS = [
  { value: "key", label: "Recovery key" },
  { value: "mail", label: "Mailed code" },
] as const;

const EXPLANATIONS = {
  key: "Your recovery key sets a new password and keeps your locks. So does a phone with a screen lock that is still signed in, under Settings.",
  mail: "A mailed code resets only an account that owns no locks, so that your mailbox alone never opens your doors.",
};

export function ForgotPasswordScreen(): ReactElement {
  const { auth } = useClient();
  const toast = useToast();
  const params = useLocalSearchParams<{ email?: string }>();
  const [way, setWay] = useState<"key" | "mail">("key");
  const [email, setEmail] = useState(params.email ?? "");
  const [recoveryKey, setRecoveryKey] = useState("");
  const [mailedTo, setMailedTo] = useState<string | null>(null);
  const [code, setCode] = useState("");
  const [chosen, setChosen] = useState(NO_PASSWORD);
  const hasMail = mailedTo === email;
  const needsCode = way === "mail" && !hasMail;

  const submit = useAction(
    async (sendCode: boolean) => {
      if (sendCode && way === "mail") {
        await auth.requestReset(email);
        setMailedTo(email);
        return toast("If this address has an account, mail is on its way");
      }
      const password = confirmedPassword(chosen);
      const typedCode = hasMail && !sendCode ? mailedCode(code) : undefined;
      if (way === "mail") await auth.reset(email, mailedCode(code), password);
      else if ((await auth.recover(email, recoveryKey, password, typedCode)) !== "signed_in") {
        setMailedTo(email);
        return toast("A code is on its way");
      }
      toast("Password changed");
    },
    { inline: true }
  );
  const { error } = submit;
  const shownFields = needsCode ? [] : ["recovery_key", "code", "password", "again"];

  return (
    <Screen
      title="Forgotten password"
      back
      scroll
      footer={
        <>
          <FormProblem error={error} fields={["email", ...shownFields]} />
          <Button
            label={needsCode ? "Mail me a code" : "Set new password"}
            busy={submit.busy}
            onPress={() => submit.run(needsCode)}
          />
        </>
      }
    >
      <Column gap="lg">
        <SegmentedControl
          label="Reset with"
          options={WAYS}
          value={way}
          onChange={(next) => {
            setWay(next);
            setMailedTo(null);
            submit.clearError();
          }}
        />
        <Text tone="secondary">{EXPLANATIONS[way]}</Text>
        <EmailField value={email} onChange={setEmail} error={error} />
        {way === "key" && (
          <TextField
            label="Recovery key"
            value={recoveryKey}
            onChangeText={setRecoveryKey}
            error={problemOf(error, "recovery_key")}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
        {hasMail && (
          <Column gap="xs">
            {way === "key" && (
              <Text>The server was restored from a backup, so enter the mailed code too.</Text>
            )}
            <MailedCodeField value={code} onChange={setCode} error={error} />
            <Button
              label="Send a new code"
              variant="quiet"
              compact
              onPress={() => submit.run(true)}
            />
          </Column>
        )}
        {!needsCode && (
          <NewPasswordFields
            value={chosen}
            onChange={setChosen}
            error={error}
            onSubmit={() => submit.run(false)}
          />
        )}
      </Column>
    </Screen>
  );
}
