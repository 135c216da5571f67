import {
  CREDENTIAL_LIMITS,
  labelSchema,
  listWithAnd,
  type CredentialKind,
} from "@smartlock/domain";
import { differenceBy } from "es-toolkit";
import { Fragment, type ReactElement } from "react";
import { Keyboard } from "react-native";
import {
  Banner,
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
import { countOf } from "@/utils/countOf";
import { describeCredential } from "../wording";
import { EnrolDialog } from "./EnrolDialog";
import { problemWith } from "./grantValues";
import { sharedTags } from "./startingValues";
import { freeLabel, useEnrolment } from "./useEnrolment";
import type { GrantForm } from "./useGrantForm";

const NOUNS = { nfc: "Tag", fingerprint: "Finger" };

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
  const kept = kind === "nfc" && !form.grant ? sharedTags(form.person) : [];
  const elsewhere = form.person?.lock_ids.filter((id) => id !== lockId).length ?? 0;
  const removed = differenceBy(form.baseline.credentials, credentials, ({ id }) => id);
  const removedTags = removed.flatMap((one) => (one.kind === "nfc" ? one.label : []));

  async function enrol(): Promise<void> {
    Keyboard.dismiss();
    const label = freeLabel(noun, [...credentials, ...(form.person?.credentials ?? [])]);
    const unsaved = differenceBy(credentials, form.baseline.credentials, ({ id }) => id);
    const credential = await enrolment.start(label, { person_id: form.person?.id, unsaved });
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
      {kept.map((label) => (
        <ListRow key={label} label={label} detail="They have this tag already." />
      ))}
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
                hint={`It opens ${kind === "nfc" ? "all their doors that take tags" : "this door"} once you save.`}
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
      {kind === "nfc" && removedTags.length > 0 && elsewhere > 0 && (
        <Banner
          tone="warning"
          message={`Saving takes ${listWithAnd(removedTags)} off ${countOf(elsewhere, "other lock")} too. To stop tags at this door only, switch NFC off instead.`}
        />
      )}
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
