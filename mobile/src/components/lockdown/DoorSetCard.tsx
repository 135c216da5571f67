import { describeLockdown, exemptPeople, hasLockdown, type ExemptPerson } from "@smartlock/client";
import { isLockdownOvertaken, listWithAnd } from "@smartlock/domain";
import type { ReactElement } from "react";
import { LocksByGroup } from "@/components/lists/LocksByGroup";
import { Button, Card, Column, Row, Text, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import type { DoorSet } from "./lockdownRows";

interface Props {
  set: DoorSet;
  exempt: ExemptPerson[];
}

export function DoorSetCard({ set: { key, name, locks }, exempt }: Props): ReactElement {
  const { lockdown } = useClient();
  const confirm = useConfirm();
  const lockIds = locks.map(({ id }) => id);
  const exemptIds = exempt.map(({ id }) => id);
  const doors = countOf(locks.length, "door");
  const isOrdered = locks.every((lock) => lock.lockdown?.on && !isLockdownOvertaken(lock));
  const hasTheseExempt = useClientState((state) =>
    locks.every(
      (lock) =>
        exemptIds.every((id) => lock.lockdown?.exempt.includes(id)) &&
        exemptPeople(state, lock).every(({ id }) => exemptIds.includes(id))
    )
  );
  const startLabel = isOrdered ? "Apply exemptions" : "Lock down";

  const start = useAction(async () => {
    const admitted = listWithAnd(["you", ...exempt.map((person) => person.name)]);
    const sure = await confirm({
      title: `Lock down ${name}?`,
      message: `${doors} will open only for ${admitted}. A door that is held open locks. Anyone inside can still leave.`,
      confirmLabel: "Lock down",
      danger: true,
    });
    if (sure) await lockdown.start(lockIds, exemptIds);
  });
  const end = useAction(async () => {
    const sure = await confirm({
      title: `End the lockdown of ${name}?`,
      message: "Everyone has the access that they had. Whoever is paused or revoked stays so.",
      confirmLabel: "End lockdown",
    });
    if (sure) await lockdown.end(lockIds);
  });

  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="subheading">{name}</Text>
          <Text variant="small" tone="secondary" aria-live="polite">
            {describeLockdown(locks) ?? doors}
          </Text>
          {key === "chosen" && locks.length > 1 && <LocksByGroup lockIds={lockIds} />}
        </Column>
        <Row wrap style={{ flexShrink: 1 }}>
          {!(isOrdered && hasTheseExempt) && (
            <Button
              label={startLabel}
              spokenLabel={`${startLabel}: ${name}`}
              variant="danger"
              compact
              onPress={start.run}
            />
          )}
          {locks.some(hasLockdown) && (
            <Button
              label="End lockdown"
              spokenLabel={`End lockdown: ${name}`}
              variant="outline"
              compact
              onPress={end.run}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}
