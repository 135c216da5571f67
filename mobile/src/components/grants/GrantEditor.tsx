import type { LockView } from "@smartlock/client";
import type { ReactElement } from "react";
import { Banner, Button, Column, EmptyState, Loading, Row, Screen, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { FormProblem, GrantFields } from "./form/GrantFields";
import { useGrantEditor, type EditorSubject } from "./useGrantEditor";
import { describeSlots } from "./wording";

const titleOf = ({ grantId }: EditorSubject): string => (grantId ? "Edit access" : "Add person");

function EditorForm({ lock, ...subject }: EditorSubject & { lock: LockView }): ReactElement {
  const { form, refused, saving, save } = useGrantEditor(subject);
  const stuck = refused && !form.dirty;
  const full = !form.grant && lock.capacity > 0 && lock.slots_used >= lock.capacity;
  return (
    <Screen
      back
      scroll
      title={titleOf(subject)}
      subtitle={lock.name}
      footer={
        <>
          {stuck && (
            <Banner
              tone="danger"
              title={refused.status.label}
              message={refused.status.detail ?? describeSlots(lock)}
            />
          )}
          <FormProblem form={form} />
          <Row wrap>
            {form.values.methods.includes("pin") && !stuck && (
              <Button
                label="Save and share"
                variant="tinted"
                grow
                disabled={saving}
                onPress={() => save({ andShare: true })}
              />
            )}
            <Button
              label={stuck ? "Done" : "Save"}
              grow
              busy={saving}
              onPress={() => save({ andShare: false })}
            />
          </Row>
        </>
      }
    >
      {full && (
        <Banner
          tone="warning"
          message={`${describeSlots(lock)}. Unless someone's access has expired, revoke one to make room.`}
        />
      )}
      <Column style={{ pointerEvents: saving ? "none" : "auto" }}>
        <GrantFields form={form} />
      </Column>
      {lock.capacity > 0 && !full && (
        <Text variant="caption" tone="muted" centered>
          {describeSlots(lock)}
        </Text>
      )}
    </Screen>
  );
}

export function GrantEditor(subject: EditorSubject): ReactElement {
  const { lockId, grantId } = subject;
  const lock = useClientState(({ locks }) => locks.get(lockId));
  const loaded = useClientState((state) => state.grantsLoaded);
  const editable = useClientState(
    ({ grants }) =>
      !grantId || grants.get(lockId)?.some(({ id, revoked }) => id === grantId && !revoked)
  );

  if (loaded && lock && editable) return <EditorForm key={grantId} {...subject} lock={lock} />;
  return (
    <Screen back title={titleOf(subject)} subtitle={lock?.name}>
      {loaded ? (
        <EmptyState
          icon="help-circle-outline"
          title={lock ? "This access has ended" : "This lock is not in your account"}
          message={
            lock
              ? "It was revoked and cannot be changed. Go back and add the person again."
              : "It may have been removed or transferred."
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
