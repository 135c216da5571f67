import {
  credentialKindSchema,
  emailSchema,
  listWithAnd,
  lockCan,
  methodSchema,
  type Method,
} from "@smartlock/domain";
import type { PropsWithChildren, ReactElement } from "react";
import { Card, Divider, ProblemLine, SwitchRow, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { METHODS } from "../methods";
import { CredentialFields } from "./CredentialFields";
import { FormTextField } from "./FormTextField";
import { sharedTags } from "./startingValues";
import type { GrantForm } from "./useGrantForm";

const DETAILS: Record<Method, string> = {
  pin: "A code for the keypad",
  nfc: "A tag, fob or card",
  fingerprint: "A finger on the reader",
  ble: "Their phone, with this app",
};

type SwitchProps = PropsWithChildren<{ form: GrantForm; method: Method }>;

function MethodSwitch({ form, method, children }: SwitchProps): ReactElement | null {
  const { methods, contact, inviteEmail } = form.values;
  const on = methods.includes(method);
  const isOffered = useClientState(({ locks }) =>
    (form.atLockId ? [form.atLockId] : form.lockIds)
      .flatMap((id) => locks.get(id) ?? [])
      .some((lock) => lockCan(lock, method))
  );
  if (!isOffered && !on) return null;

  function toggle(): void {
    form.change({
      methods: methodSchema.options.filter((one) => (one === method ? !on : methods.includes(one))),
    });
    if (method === "pin" && !on && !form.values.pin) form.suggestPinAgain();
    if (method === "ble" && !on && !inviteEmail) {
      form.change({ inviteEmail: emailSchema.safeParse(contact).data ?? "" });
    }
  }

  return (
    <>
      {method !== "pin" && <Divider />}
      <SwitchRow {...METHODS[method]} detail={DETAILS[method]} value={on} onChange={toggle} />
      {on && children}
    </>
  );
}

export function MethodFields({ form }: { form: GrantForm }): ReactElement {
  const { atLockId: lockId, values } = form;
  const tags = sharedTags(form.person);
  return (
    <Card>
      <ProblemLine message={form.errors.methods} />
      <MethodSwitch form={form} method="pin" />
      {lockId &&
        credentialKindSchema.options.map((kind) => (
          <MethodSwitch key={kind} form={form} method={kind}>
            <CredentialFields form={form} lockId={lockId} kind={kind} />
          </MethodSwitch>
        ))}
      {!lockId && tags.length > 0 && (
        <MethodSwitch form={form} method="nfc">
          <Text tone="secondary">{listWithAnd(tags)}</Text>
        </MethodSwitch>
      )}
      <MethodSwitch form={form} method="ble">
        <FormTextField
          form={form}
          field="invite_email"
          label="Invite e-mail"
          hint="They sign in to this app with this address. Someone with no account yet gets an invitation."
          value={values.inviteEmail}
          onChangeText={(inviteEmail) => form.change({ inviteEmail })}
          keyboardType="email-address"
          autoCapitalize="none"
        />
      </MethodSwitch>
      {!lockId && (
        <Text variant="small" tone="muted">
          You can add a tag next. A fingerprint is enrolled at each lock.
        </Text>
      )}
    </Card>
  );
}
