import { statusRank } from "@smartlock/client";
import { describeSchedule } from "@smartlock/domain";
import { minBy, uniq } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { GrantStatusBadge } from "@/components/grants/GrantStatusBadge";
import { InstantCodeForGrants } from "@/components/grants/InstantCodeForGrants";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { nameLocks } from "@/components/people/peopleWords";
import { Badge, Button, Card, ListRow, Row } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";

interface Props {
  grantIds: string[];
  onReplaced: (newGrantIds: string[]) => void;
}

/** One person's imported access. Sending takes a tap here, and one in the share sheet. */
export function RecipientCard({ grantIds, onReplaced }: Props): ReactElement | null {
  const client = useClient();
  const share = useShareGrants();
  const grants = useClientState(() => grantIds.flatMap((id) => client.grants.find(id) ?? []));
  const { locks } = client.store.getState();
  const standing = grants.filter(({ revoked }) => !revoked);
  const described = standing.length > 0 ? standing : grants;
  const worst = minBy(described, statusRank);
  if (!worst) return null;

  const doors = nameLocks(uniq(described.map(({ lock_id }) => lock_id)), locks);
  const times = described.map(
    (grant) =>
      `Valid ${describeSchedule(grant, locks.get(grant.lock_id)?.time_zone ?? "UTC", deviceTimeZone())}`
  );
  const isSent = standing.every(({ shared_at }) => shared_at);
  return (
    <Card>
      <ListRow
        label={worst.holder_name}
        detail={[worst.contact, doors, ...uniq(times)].filter(Boolean).join("\n")}
        onPress={() => router.push(`/person/${worst.person_id}`)}
      />
      <InstantCodeForGrants grantIds={grantIds} onReplaced={onReplaced} />
      <Row wrap justify="space-between">
        <Row wrap style={{ flexShrink: 1 }}>
          <GrantStatusBadge status={worst.status} />
          {grants.some((grant) => grant.still_opens && !described.includes(grant)) && (
            <Badge label="Old door still opens" tone="danger" icon="alert-circle" />
          )}
          {standing.length > 0 && isSent && (
            <Badge label="Code sent" tone="success" icon="paper-plane" />
          )}
        </Row>
        {standing.length > 0 && (
          <Button
            label={isSent ? "Send again" : "Send code"}
            spokenLabel={`${isSent ? "Send again" : "Send code"} to ${worst.holder_name}`}
            icon="share-outline"
            variant={isSent ? "quiet" : "tinted"}
            compact
            onPress={() => share.run(standing.map(({ id }) => id))}
          />
        )}
      </Row>
    </Card>
  );
}
