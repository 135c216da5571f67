import type { GrantView } from "@smartlock/client";
import { credentialKindSchema } from "@smartlock/domain";
import type { ReactElement } from "react";
import { copyText, IconButton, LabelledValue, Text } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { MaskedPin } from "./MaskedPin";
import { METHODS } from "./methods";
import { describeCredential } from "./wording";

/** Mounted only while its card is open, so that a list decrypts no PINs. */
export function GrantCredentials({ grant }: { grant: GrantView }): ReactElement {
  // The compiler would keep the PIN for as long as the id is the same, even once it is replaced.
  "use no memo";
  const pin = useClient().grants.pinOf(grant.id);
  const { contact, invite_email: inviteEmail } = grant;
  return (
    <>
      {pin && <MaskedPin pin={pin} />}
      {credentialKindSchema.options
        .filter((kind) => grant.methods.includes(kind))
        .map((kind) => (
          <LabelledValue key={kind} {...METHODS[kind]}>
            {grant.credentials
              .filter((credential) => credential.kind === kind && !credential.removed)
              .map((credential) => (
                <Text key={credential.id}>
                  {credential.label}
                  <Text variant="small" tone="muted">
                    {` · ${describeCredential(grant, credential)}`}
                  </Text>
                </Text>
              ))}
          </LabelledValue>
        ))}
      {inviteEmail && <LabelledValue {...METHODS.ble} value={inviteEmail} />}
      {contact && (
        <LabelledValue
          label="Contact"
          icon={contact.includes("@") ? "mail-outline" : "call-outline"}
          value={contact}
          trailing={
            <IconButton
              icon="copy-outline"
              label="Copy contact"
              onPress={() => void copyText("Contact", contact)}
            />
          }
        />
      )}
    </>
  );
}
