import type { LockView } from "@smartlock/client";
import { lockCan, unconfirmedSettings, type SettingsField } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { Banner, Card, Divider, ListRow, SwitchRow, TimeField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

function StayTimesDialog({ lock, onClose }: { lock: LockView; onClose: () => void }): ReactElement {
  const client = useClient();
  const [checkIn, setCheckIn] = useState(lock.check_in);
  const [checkOut, setCheckOut] = useState(lock.check_out);
  const [forGroup, setForGroup] = useState(false);
  const group = useClientState(({ locks }) =>
    [...locks.values()].filter(
      (one) => one.group_id === lock.group_id && !one.removing && lockCan(one, "check_in")
    )
  );
  const chosen = forGroup ? group : [lock];
  const outOfReach = chosen.filter(
    (one) => one.unlock.via === null && (one.check_in !== checkIn || one.check_out !== checkOut)
  );
  const save = useAction(
    async () => {
      const ids = chosen.map(({ id }) => id);
      await client.locks.changeSettings(ids, { check_in: checkIn, check_out: checkOut });
      onClose();
    },
    { inline: true }
  );
  return (
    <FormDialog
      title="Check-in and check-out"
      message="For imported bookings and instant codes. Access that is already given keeps its times."
      submit={save}
      fields={["check_in", "check_out"]}
      onClose={onClose}
    >
      <TimeField
        label="Check-in"
        value={checkIn}
        onChange={setCheckIn}
        error={problemOf(save.error, "check_in")}
      />
      <TimeField
        label="Check-out"
        value={checkOut}
        onChange={setCheckOut}
        error={problemOf(save.error, "check_out")}
      />
      {lock.group && group.length > 1 && (
        <SwitchRow
          label={`For all ${countOf(group.length, "lock")} in ${lock.group}`}
          value={forGroup}
          onChange={setForGroup}
        />
      )}
      {outOfReach.length > 0 && (
        <Banner
          tone="warning"
          message={`${countOf(outOfReach.length, "lock")} cannot be reached now. Until someone visits with the app, you can make no instant code for a stay there, even if you change the times back.`}
        />
      )}
    </FormDialog>
  );
}

export function StayRows({ lock }: { lock: LockView }): ReactElement | null {
  const { locks } = useClient();
  const [editing, setEditing] = useState(false);
  const allow = useAction((on: boolean) => locks.changeSettings([lock.id], { instant_codes: on }));
  const unconfirmed = unconfirmedSettings(lock, lock.settings_held);
  const waiting = (...fields: SettingsField[]): string =>
    fields.some((field) => unconfirmed.includes(field)) ? " · waiting for the lock" : "";
  if (!lockCan(lock, "check_in")) return null;
  return (
    <Card>
      <ListRow
        icon="bed-outline"
        label="Check-in and check-out"
        detail={`${lock.check_in} and ${lock.check_out}${waiting("check_in", "check_out")}`}
        onPress={() => setEditing(true)}
      />
      {lockCan(lock, "instant") && (
        <>
          <Divider />
          <SwitchRow
            icon="flash-outline"
            label="Instant codes"
            detail={`Codes that work without a visit${waiting("instant_codes")}`}
            value={lock.instant_codes}
            onChange={allow.run}
          />
        </>
      )}
      {editing && <StayTimesDialog lock={lock} onClose={() => setEditing(false)} />}
    </Card>
  );
}
