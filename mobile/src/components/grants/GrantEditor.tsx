import { doorName, type LockView } from "@smartlock/client";
import { isKnownZone } from "@smartlock/domain";
import type { ReactElement } from "react";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { WithEveryone } from "@/components/shell/WithEveryone";
import {
  Banner,
  Button,
  Checkbox,
  Column,
  EmptyState,
  ProblemLine,
  Row,
  Screen,
  Text,
} from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { GrantFields } from "./form/GrantFields";
import { ReachReminder } from "./form/InstantCodeOffer";
import { useGrantEditor, type EditorSubject } from "./useGrantEditor";
import { describeSlots, UNKNOWN_ZONE } from "./wording";

const titleOf = ({ grantId }: EditorSubject): string => (grantId ? "Edit access" : "Add person");

function EditorForm({ lock, ...subject }: EditorSubject & { lock: LockView }): ReactElement {
  const { form, refused, otherDoors, saving, save } = useGrantEditor(subject);
  const name = useClientState(({ locks }) => doorName(lock.id, locks));
  const offer = otherDoors && <Checkbox {...otherDoors} />;
  const stuck = refused && !form.dirty;
  // At a Matter lock, room depends on the times, and the form says when there is none.
  const full = !form.grant && !lock.hub && lock.capacity > 0 && lock.slots_used >= lock.capacity;
  return (
    <Screen
      back
      scroll
      title={titleOf(subject)}
      subtitle={name}
      footer={
        <>
          {stuck && (
            <Banner
              tone="danger"
              title={refused.status.label}
              message={refused.status.detail ?? describeSlots(lock)}
            />
          )}
          {form.grant && offer}
          {!saving && <ReachReminder instant={form.instant} />}
          <ProblemLine message={form.summary} />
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
          message={`${describeSlots(lock)}. Unless someone's access has expired or starts later, revoke one to make room.`}
        />
      )}
      <Column style={{ pointerEvents: saving ? "none" : "auto" }}>
        <GrantFields form={form} underTimes={!form.grant && offer} />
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

  if (lock && !isKnownZone(lock.time_zone)) {
    return (
      <Screen back title={titleOf(subject)} subtitle={lock.name}>
        <EmptyState icon="globe-outline" title="Update the app" message={UNKNOWN_ZONE} />
      </Screen>
    );
  }
  if (loaded && lock && editable) {
    return (
      <WithEveryone back title={titleOf(subject)}>
        <EditorForm key={grantId} {...subject} lock={lock} />
      </WithEveryone>
    );
  }
  return (
    <Screen back title={titleOf(subject)} subtitle={lock?.name}>
      <OnceLoaded what="this lock">
        <EmptyState
          icon="help-circle-outline"
          title={lock ? "This access has ended" : "This lock is not in your account"}
          message={
            lock
              ? "It was revoked and cannot be changed. Go back and add the person again."
              : "It may have been removed or transferred."
          }
        />
      </OnceLoaded>
    </Screen>
  );
}
