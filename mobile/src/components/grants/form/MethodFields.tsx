import {
  credentialKindSchema,
  emailSchema,
  lockCan,
  methodSchema,
  type Method,
} from "@smartlock/domain";
import type { PropsWithChildren, ReactElement } from "react";
import { Card, ProblemLine, SwitchRow, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { METHODS } from "../methods";
import { CredentialFields } from "./CredentialFields";
import { FormTextField } from "./FormTextField";
import { PinField } from "./PinField";
import type { GrantForm } from "./useGrantForm";

const DETAILS: Record<Method, string> = {
  pin: "A code for the keypad",
  nfc: "A tag, fob or card",
  fingerprint: "A finger on the reader",
  ble: "Their phone, with this app",
};

type CardProps = PropsWithChildren<{ form: GrantForm; method: Method }>;

function MethodCard({ form, method, children }: CardProps): ReactElement | null {
  const { methods, contact, inviteEmail } = form.values;
  const on = methods.includes(method);
  const isOffered = useClientState(({ locks }) =>
    form.lockIds.flatMap((id) => locks.get(id) ?? []).every((lock) => lockCan(lock, method))
  );
  if (!isOffered && !on) return null;

  function toggle(): void {
    form.change({
      methods: methodSchema.options.filter((one) => (one === method ? !on : methods.includes(one))),
    });
    if (method === "ble" && !on && !inviteEmail) {
      form.change({ inviteEmail: emailSchema.safeParse(contact).data ?? "" });
    }
  }

  return (
    <Card>
      <SwitchRow {...METHODS[method]} detail={DETAILS[method]} value={on} onChange={toggle} />
      {on && children}
    </Card>
  );
}

export function MethodFields({ form }: { form: GrantForm }): ReactElement {
  const { lockIds, values } = form;
  const lockId = lockIds.length === 1 ? lockIds[0] : undefined;
  return (
    <>
      <ProblemLine message={form.errors.methods} />
      <MethodCard form={form} method="pin">
        <PinField form={form} />
      </MethodCard>
      {lockId &&
        credentialKindSchema.options.map((kind) => (
          <MethodCard key={kind} form={form} method={kind}>
            <CredentialFields form={form} lockId={lockId} kind={kind} />
          </MethodCard>
        ))}
      <MethodCard form={form} method="ble">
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
      </MethodCard>
      {lockIds.length > 1 && (
        <Text variant="small" tone="muted">
          NFC tags and fingerprints are enrolled at each lock. Add them there afterwards.
        </Text>
      )}
    </>
  );
}
