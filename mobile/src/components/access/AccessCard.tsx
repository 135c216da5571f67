import type { MyDoor } from "@smartlock/client";
import { describeSchedule } from "@smartlock/domain";
import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { Badge, Card, Column, IconBadge, LabelledValue, Row, Text } from "@/components/ui";
import { UnlockButton } from "@/components/unlock/UnlockButton";
import { useTightLayout } from "@/hooks/useLayout";
import { deviceTimeZone } from "@/platform/device";
import { describeOrigin } from "./describeOrigin";
import { LeaveMenu } from "./LeaveMenu";

export function AccessCard({ door: { access, further } }: { door: MyDoor }): ReactElement {
  const { lock, past, status } = access;
  const tight = useTightLayout();
  return (
    <Card>
      <Row gap="md">
        {!tight && (
          <IconBadge icon={past ? "key-outline" : "key"} tone={past ? "neutral" : "accent"} />
        )}
        <Column grow gap="xs">
          <Row>
            <Column grow>
              <Text variant="subheading">{lock.name}</Text>
            </Column>
            <LeaveMenu access={access} />
          </Row>
          <Text variant="small" tone="secondary">
            {describeOrigin(access)}
          </Text>
          <Badge label={status.label} tone={status.tone === "good" ? "success" : status.tone} />
        </Column>
      </Row>
      {status.advice ? <Text variant="small">{status.advice}</Text> : null}
      {!past && (
        <UnlockButton
          lockId={access.lock_id}
          route={access.unlock}
          open={lock.toggle_mode ? null : false}
          lockName={lock.name}
          standing={`${access.id} ${status.label}`}
        />
      )}
      {!access.revoked &&
        [access, ...further].map((grant) => (
          <LabelledValue
            key={grant.id}
            icon="calendar-outline"
            label={grant === access ? "Valid" : grant.status.label}
            value={upperFirst(describeSchedule(grant, lock.time_zone, deviceTimeZone()))}
          />
        ))}
    </Card>
  );
}
