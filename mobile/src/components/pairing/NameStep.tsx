import { lockByHardwareId } from "@smartlock/client";
import { UNGROUPED } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { LockNameField } from "@/components/forms/LockNameField";
import { GroupPicker } from "@/components/groups/GroupPicker";
import { Banner, Button, Field, Screen } from "@/components/ui";
import { ValueButton } from "@/components/ui/SelectField";
import { useClientState } from "@/hooks/useClient";
import { NearbyLockCard } from "./NearbyLockCard";
import { TimeZoneField } from "./TimeZoneField";
import { Unreachable } from "./Unreachable";
import type { Pairing } from "./usePairing";

interface Props {
  hardwareId: string;
  viaHub: boolean;
  pairing: Pairing;
  onChooseAnother: () => void;
}

export function NameStep({ hardwareId, viaHub, pairing, onChooseAnother }: Props): ReactElement {
  const { draft, edit, error, pair } = pairing;
  const [picking, setPicking] = useState(false);
  const pairable = useClientState(({ nearby }) => viaHub || !!nearby.get(hardwareId)?.setup);
  const knownId = useClientState(({ locks }) => lockByHardwareId(locks, hardwareId)?.id);
  const group = useClientState(({ groups }) => groups.find(({ id }) => id === draft.groupId));
  const failure =
    error && error.field !== "name" && error.code !== "cancelled" ? error.message : null;

  return (
    <Screen
      back={onChooseAnother}
      title="Add lock"
      scroll
      footer={
        <Button
          label={failure ? "Try again" : "Pair lock"}
          disabled={!pairable}
          busy={pairing.stopping}
          onPress={pair}
        />
      }
    >
      {viaHub ? (
        <Banner tone="success" message="The hub has found the lock." />
      ) : (
        <NearbyLockCard hardwareId={hardwareId} />
      )}
      {!pairable && <Unreachable hardwareId={hardwareId} onChooseAnother={onChooseAnother} />}
      {pairable && failure && <Banner tone="danger" title="Not paired yet" message={failure} />}
      {pairable && knownId && (
        <Banner
          title="This lock has been reset"
          message="Pairing it again brings back its people and their PINs and tags. Fingers must be enrolled again."
        />
      )}
      <LockNameField
        lockId={knownId}
        value={draft.name}
        placeholder="Such as Front door or Unit 12"
        hint="People see this name in the message with their PIN."
        error={error?.field === "name" ? error.message : null}
        autoFocus={draft.name === ""}
        selectTextOnFocus={pairing.suggested}
        onChangeText={(name) => edit({ name })}
      />
      <Field label="Group (optional)">
        <ValueButton
          label="Group"
          text={group?.name}
          placeholder={UNGROUPED}
          icon="chevron-down"
          invalid={false}
          onPress={() => setPicking(true)}
        />
      </Field>
      <TimeZoneField value={draft.timeZone} onChange={(timeZone) => edit({ timeZone })} />
      {picking && (
        <GroupPicker
          title="Group"
          value={group?.id ?? null}
          onChange={(groupId) => edit({ groupId })}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
