import { doorName, type ClientState, type PersonView } from "@smartlock/client";
import { accept, labelSchema, lockCan, Refusal } from "@smartlock/domain";
import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { EnrolDialog } from "@/components/grants/form/EnrolDialog";
import { freeLabel, useEnrolment } from "@/components/grants/form/useEnrolment";
import { changePeople } from "@/components/grants/outcome";
import { Banner, SelectField, TextField } from "@/components/ui";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";

const NONE_IN_RANGE = "Stand at any of your locks, with Bluetooth on, to read the tag.";

/** The locks in range that read tags, nearest first. */
function readerIds({ locks, nearby }: ClientState): string[] {
  const readers = [...locks.values()].filter(
    (lock) => lock.in_range && !lock.removing && lockCan(lock, "nfc")
  );
  return sortBy(readers, [({ hardware_id }) => -(nearby.get(hardware_id)?.rssi ?? -Infinity)]).map(
    ({ id }) => id
  );
}

interface Props {
  person: PersonView;
  onClose: () => void;
}

export function AddTagDialog({ person, onClose }: Props): ReactElement {
  const client = useClient();
  const locks = useClientState((state) => state.locks);
  const inRange = useClientState(readerIds);
  const [label, setLabel] = useState(() => freeLabel("Tag", person.credentials));
  const [lockId, setLockId] = useState(inRange[0]);
  const enrolment = useEnrolment(lockId ?? "", "nfc");
  // Signals waver, so the choice moves only when its lock has left.
  if (inRange[0] && !inRange.includes(lockId ?? "") && !enrolment.step) setLockId(inRange[0]);

  const read = useAction(
    async () => {
      if (!lockId) throw new Refusal("out_of_range", "No lock is in range.");
      Keyboard.dismiss();
      const tidyLabel = accept(labelSchema, label, "label");
      const tag = await enrolment.start(tidyLabel, { person_id: person.id });
      if (!tag) return;
      await changePeople(client, [person.id], { title: `${tag.label} added` }, () =>
        client.people.edit(person.id, { add_credentials: [tag] })
      );
      onClose();
    },
    { inline: true }
  );

  if (enrolment.step) {
    return (
      <EnrolDialog
        kind="nfc"
        lockName={doorName(lockId ?? "", locks)}
        step={enrolment.step}
        onRetry={read.run}
        onCancel={enrolment.cancel}
      />
    );
  }
  return (
    <FormDialog
      title="Add a tag"
      message="Read it once, at any lock. It then opens all of this person’s doors that take tags."
      submitLabel="Read tag"
      submit={read}
      fields={["label"]}
      onClose={onClose}
    >
      <TextField
        label="Label"
        hint="Its colour or printed number, so that you know which one is lost."
        value={label}
        onChangeText={setLabel}
        error={problemOf(read.error, "label")}
        selectTextOnFocus
      />
      <BluetoothOffer purpose="to read the tag at a lock" />
      {inRange.length === 0 ? (
        <Banner tone="warning" message={NONE_IN_RANGE} />
      ) : (
        <SelectField
          label="Read it at"
          options={inRange.map((id) => ({ value: id, label: doorName(id, locks) ?? "" }))}
          value={lockId}
          onChange={setLockId}
        />
      )}
    </FormDialog>
  );
}
