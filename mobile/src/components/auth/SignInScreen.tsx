import type { SignInStatus } from "@smartlock/client";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormProblem, problemOf } from "@/components/forms/FormProblem";
import { ServerAddressRow } from "@/components/shell/ServerAddressRow";
import { Banner, Button, Column, Text, TextField } from "@/components/ui";
import { APP_NAME } from "@/constants/app";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useDemo } from "@/hooks/useDemo";
import { EmailField } from "./AuthFields";
import { AuthPage } from "./AuthPage";
import { SignInCode } from "./SignInCode";

export function SignInScreen(): ReactElement {
  const { auth } = useClient();
  const demo = useDemo();
  const expiredEmail = useClientState((state) => state.expiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? "");
  const [password, setPassword] = useState("");
  const [status, setStatus] = useState<SignInStatus | null>(null);

  const signIn = useAction(async () => setStatus(await auth.signIn(email, password)), {
    inline: true,
  });
  const tryDemo = useAction(() => auth.signIn(demo?.email ?? "", demo?.password ?? ""));

  if (status && status !== "signed_in") {
    return (
      <SignInCode
        reason={status}
        email={email}
        password={password}
        onBack={() => setStatus(null)}
      />
    );
  }
  return (
    <AuthPage icon="lock-closed" title={APP_NAME} message="Your doors, and who can open them.">
      {expiredEmail && (
        <Banner
          tone="warning"
          title="You were signed out"
          message="Sign in again. Changes that were still waiting are kept on this device."
        />
      )}
      <EmailField value={email} onChange={setEmail} error={signIn.error} onSubmit={signIn.run} />
      <TextField
        label="Password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => signIn.run()}
        error={problemOf(signIn.error, "password")}
        secret
        autoComplete="current-password"
        enterKeyHint="go"
      />
      <FormProblem error={signIn.error} fields={["email", "password"]} />
      <Column gap="sm">
        <Button label="Sign in" busy={signIn.busy} disabled={tryDemo.busy} onPress={signIn.run} />
        {demo?.email && (
          <Button
            label="Try the demo"
            variant="tinted"
            icon="play"
            busy={tryDemo.busy}
            disabled={signIn.busy}
            onPress={tryDemo.run}
          />
        )}
        <Button
          label="Forgot your password?"
          variant="quiet"
          compact
          onPress={() => router.push({ pathname: "/forgot-password", params: { email } })}
        />
      </Column>
      <Text variant="small" tone="muted" centered>
        New here? Enter your e-mail address and choose a password, and you are mailed a code.
      </Text>
      <ServerAddressRow />
    </AuthPage>
  );
}
