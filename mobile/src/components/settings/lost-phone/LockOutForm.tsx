import { useState, type PropsWithChildren, type ReactElement } from "react";
import { confirmedPassword, NewPasswordFields, NO_PASSWORD } from "@/components/auth/AuthFields";
import { FormProblem } from "@/components/forms/FormProblem";
import { IDENTITY_FIELDS, IdentityFields, NO_CHECK } from "@/components/settings/IdentityFields";
import { Banner, Button, Screen, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export function LockOutForm({ children }: PropsWithChildren): ReactElement {
  const { account } = useClient();
  const [check, setCheck] = useState(NO_CHECK);
  const [chosen, setChosen] = useState(NO_PASSWORD);
  const lockOut = useAction(() => account.lockOutLostPhone(check, confirmedPassword(chosen)), {
    inline: true,
  });
  const { error } = lockOut;
  return (
    <Screen
      title="Lost phone"
      back
      scroll
      footer={
        <>
          <FormProblem error={error} fields={[...IDENTITY_FIELDS, "password", "again"]} />
          <Button label="Shut the phone out" busy={lockOut.busy} onPress={lockOut.run} />
        </>
      }
    >
      {children}
      <Text tone="secondary">
        This signs out every other device, cancels open transfers, and replaces your password, your
        recovery key and every lock’s key. Then you replace the PINs that the phone could show.
        Everyone you gave access keeps it.
      </Text>
      <Banner
        icon="mail"
        message="If the phone can read your e-mail, change that password first."
      />
      <IdentityFields value={check} onChange={setCheck} error={error} />
      <NewPasswordFields value={chosen} onChange={setChosen} error={error} onSubmit={lockOut.run} />
    </Screen>
  );
}
