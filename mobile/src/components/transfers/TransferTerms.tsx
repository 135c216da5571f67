import { DAY_MS, TRANSFER_LIFETIME_MS } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Card, ListRow, Section } from "@/components/ui";

export function TransferTerms(): ReactElement {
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
        <ListRow
          icon="exit-outline"
          label="You lose yours"
          detail="A lock also leaves its group and its gateway."
        />
      </Card>
    </Section>
  );
}
