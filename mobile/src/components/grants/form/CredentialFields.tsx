import {
  CREDENTIAL_LIMITS,
  labelSchema,
  type Credential,
  type CredentialKind,
} from "@smartlock/domain";
import { Fragment, type ReactElement } from "react";
import { Keyboard } from "react-native";
import {
  Button,
  IconButton,
  ListRow,
  ProblemLine,
  Text,
  TextField,
  useToast,
} from "@/components/ui";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { useClientState } from "@/hooks/useClient";
import { describeCredential } from "../wording";
import { EnrolDialog } from "./EnrolDialog";
import { problemWith } from "./grantValues";
import { useEnrolment } from "./useEnrolment";
import type { GrantForm } from "./useGrantForm";

const NOUNS = { nfc: "Tag", fingerprint: "Finger" };

function freeLabel(noun: string, credentials: Credential[]): string {
  let number = 1;
  while (credentials.some(({ label }) => label === `${noun} ${number}`)) number++;
  return `${noun} ${number}`;
}

interface Props {
  form: GrantForm;
  lockId: string;
  kind: CredentialKind;
}

export function CredentialFields({ form, lockId, kind }: Props): ReactElement {
  const toast = useToast();
  const enrolment = useEnrolment(lockId, kind);
  const inRange = useClientState(({ locks }) => locks.get(lockId)?.in_range ?? false);
  const { credentials } = form.values;
  const listed = credentials.filter((credential) => credential.kind === kind);
  const full = credentials.length >= CREDENTIAL_LIMITS.live;
  const noun = NOUNS[kind];

  async function enrol(): Promise<void> {
    Keyboard.dismiss();
    const credential = await enrolment.start(freeLabel(noun, credentials));
    if (!credential) return;
    form.change({ credentials: [...credentials, credential] });
    toast(`${noun} read`);
  }

  function relabel(id: string, label: string): void {
    form.change({
      credentials: credentials.map((one) => (one.id === id ? { ...one, label } : one)),
    });
  }

  return (
    <>
      {listed.map((credential, index) => {
        const { id, label } = credential;
        const saved = form.baseline.credentials.some((one) => one.id === id);
        const remove = (
          <IconButton
            icon="trash-outline"
            label={`Remove ${label}`}
            tone="danger"
            onPress={() => form.change({ credentials: credentials.filter((one) => one.id !== id) })}
          />
        );
        return (
          <Fragment key={id}>
            {saved && form.grant ? (
              <ListRow
                label={label}
                detail={describeCredential(form.grant, credential)}
                trailing={remove}
              />
            ) : (
              <TextField
                label={`Label of ${noun.toLowerCase()} ${index + 1}`}
                hint="It opens the door only after you save."
                error={problemWith(labelSchema, label)}
                value={label}
                onChangeText={(text) => relabel(id, text)}
                selectTextOnFocus
                trailing={remove}
              />
            )}
          </Fragment>
        );
      })}
      {listed.length === 0 && <ProblemLine message={form.errors[kind]} />}
      <BluetoothOffer purpose="to enrol at the lock" />
      <Button
        label="Enrol at lock"
        spokenLabel={`Enrol at lock: ${noun.toLowerCase()}`}
        icon="add"
        variant="tinted"
        compact
        disabled={full}
        onPress={() => void enrol()}
      />
      {(full || !inRange) && (
        <Text variant="small" tone="muted">
          {full
            ? `One person can have at most ${CREDENTIAL_LIMITS.live} tags and fingers at a lock.`
            : "Stand at the lock, with Bluetooth on, to enrol."}
        </Text>
      )}
      {enrolment.step && (
        <EnrolDialog
          kind={kind}
          step={enrolment.step}
          onRetry={() => void enrol()}
          onCancel={enrolment.cancel}
        />
      )}
    </>
  );
}
