import { doorName, namePlaces, type GrantView, type PassView } from "@smartlock/client";
import { compareNames, describeSchedule, listWithAnd, type Schedule } from "@smartlock/domain";
import { uniq, upperFirst } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useOutcome } from "@/components/grants/outcome";
import { METHODS } from "@/components/grants/methods";
import { Badge, Button, Card, Column, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { countOf } from "@/utils/countOf";
import { statusBadges } from "../peopleWords";
import { PinsAtDoors } from "../PinsAtDoors";

export function PassCard({ pass }: { pass: PassView }): ReactElement {
  const locks = useClientState((state) => state.locks);
  const lockIds = uniq(pass.grants.map(({ lock_id }) => lock_id));
  const doors = namePlaces(lockIds, locks) || "Locks that are no longer yours";
  const timesOf = (schedule: Schedule, zone = pass.time_zone): string =>
    describeSchedule(schedule, zone, deviceTimeZone());

  function describeException(grant: GrantView): string {
    const times = timesOf(grant, locks.get(grant.lock_id)?.time_zone);
    const methods = listWithAnd(grant.methods.map((method) => METHODS[method].label));
    return `At ${doorName(grant.lock_id, locks)}: ${times}, ${methods ? `by ${methods}` : "with no way in"}`;
  }
  const exceptions = pass.grants
    .filter(({ lock_id, revoked }) => !revoked && pass.exception_lock_ids.includes(lock_id))
    .map(describeException)
    .sort(compareNames);
  const notices = uniq(pass.grants.flatMap((grant) => grant.notices.map(({ text }) => text)));
  const showDoors = (): void =>
    useOutcome.setState({ outcome: { title: "Doors", grantIds: pass.grants.map(({ id }) => id) } });

  return (
    <Card>
      <Column gap="xs">
        <Text variant="subheading">{doors}</Text>
        <Text tone="secondary">{upperFirst(timesOf(pass))}</Text>
        {exceptions.map((exception) => (
          <Text key={exception} variant="small" tone="secondary">
            {exception}
          </Text>
        ))}
        <Row wrap gap="xs">
          {statusBadges(pass.grants).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
        {notices.map((notice) => (
          <Text key={notice} variant="small" tone="warning">
            {notice}
          </Text>
        ))}
      </Column>
      {!pass.past && <PinsAtDoors grants={pass.grants} withoutOwn />}
      {lockIds.length > 0 && (
        <Row wrap>
          {!pass.revoked && (
            <Button
              label="Edit"
              spokenLabel={`Edit access to ${doors}`}
              icon="create-outline"
              variant="tinted"
              compact
              grow
              onPress={() => router.push({ pathname: "/edit-access", params: { pass: pass.id } })}
            />
          )}
          <Button
            label={countOf(lockIds.length, "door")}
            spokenLabel={`Show ${countOf(lockIds.length, "door")}: ${doors}`}
            icon="link-outline"
            variant="outline"
            compact
            grow
            onPress={showDoors}
          />
        </Row>
      )}
    </Card>
  );
}
