import { doorName, type LockView } from "@smartlock/client";
import type { ReactElement } from "react";
import { useTransferWarning } from "../useTransferWarning";
import { Banner, Button, Card, Divider, ListRow, Screen, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { NearbyLockCard } from "@/components/pairing/NearbyLockCard";
import { Unreachable } from "@/components/pairing/Unreachable";
import type { Replacement } from "./useReplacement";

interface Props {
  lock: LockView;
  hardwareId: string;
  replacement: Replacement;
  onChooseAnother: () => void;
}

export function ConfirmStep({
  lock,
  hardwareId,
  replacement,
  onChooseAnother,
}: Props): ReactElement {
  const { failure, busy, start } = replacement;
  const name = useClientState(({ locks }) => doorName(lock.id, locks));
  const pairable = useClientState(({ nearby }) => !!nearby.get(hardwareId)?.setup);
  const transferWarning = useTransferWarning(lock.id);
  return (
    <Screen
      back={onChooseAnother}
      title="Replace lock"
      scroll
      footer={
        <Button
          label={failure ? "Try again" : "Replace lock"}
          disabled={!pairable}
          busy={busy}
          onPress={() => start(hardwareId)}
        />
      }
    >
      <Text variant="heading">{`This lock becomes ${name}`}</Text>
      <NearbyLockCard hardwareId={hardwareId} />
      {!pairable && <Unreachable hardwareId={hardwareId} onChooseAnother={onChooseAnother} />}
      {failure && <Banner tone="danger" title="Not replaced yet" message={failure} />}
      {transferWarning !== "" && <Banner tone="warning" message={transferWarning} />}
      <Card>
        <ListRow
          icon="people-outline"
          label="Everyone keeps their access"
          detail="PINs, tags and phones work as before, but one-time PINs end. The name, group, settings and log stay."
        />
        <Divider />
        <ListRow
          icon="finger-print"
          label="Fingers must be enrolled again"
          detail="You will see whose."
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          label={`${lock.hardware_id} leaves your account`}
          detail="Take it off the door. Its codes work until it is reset, and you can no longer change them."
        />
      </Card>
    </Screen>
  );
}
