import { peopleSharedWithOtherLocks } from "@smartlock/client";
import { DAY_MS, TRANSFER_LIFETIME_MS } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Card, ListRow, Section } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

export function TransferTerms({ lockIds }: { lockIds: string[] }): ReactElement {
  const shared = useClientState((state) => peopleSharedWithOtherLocks(state, lockIds).length);
  return (
    <Section title="What happens">
      <Card>
        <ListRow
          icon="time-outline"
          label={`They have ${TRANSFER_LIFETIME_MS / DAY_MS} days to accept`}
          detail="They need an account. Until they accept, you can cancel."
        />
        <ListRow
          icon="people-outline"
          label="People keep their access"
          detail="PINs, tags, fingerprints and the log go with a lock."
        />
        {shared > 0 && (
          <ListRow
            icon="warning-outline"
            tone="warning"
            label={`${countOf(shared, "person also opens", "people also open")} doors that you keep`}
            detail="The new owner can read their PINs and tags. Replace those after the transfer."
          />
        )}
        <ListRow
          icon="exit-outline"
          label="You lose yours"
          detail="A lock also leaves its group and its gateway."
        />
      </Card>
    </Section>
  );
}
