import { awaitsLock, type ClientState, type GrantView } from "@smartlock/client";
import type { ReactElement } from "react";
import { Banner, Button, Column, ProgressBar, Text } from "@/components/ui";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { doorProgress, waitingNotes, withoutRepeats } from "./peopleWords";

interface Props {
  grants: GrantView[];
  locks: ClientState["locks"];
}

/** How many locks have confirmed these grants, and what the others wait for. */
export function DoorProgress({ grants: all, locks }: Props): ReactElement {
  const client = useClient();
  const grants = withoutRepeats(all);
  const waiting = grants.filter(awaitsLock);
  const { confirmed, total } = doorProgress(grants);
  const failed = new Set(grants.filter(({ status }) => status.canRetry).map((g) => g.lock_id));
  const withCode = new Set(
    grants.filter(({ status }) => status.kind === "instant").map((g) => g.lock_id)
  );
  const retry = useAction(() => Promise.all([...failed].map((id) => client.locks.retry(id))));

  return (
    <>
      <Column gap="sm" role="status">
        <Text variant="strong">{`Confirmed by ${confirmed.toLocaleString("en-US")} of ${countOf(total, "lock")}`}</Text>
        <ProgressBar
          label="Locks that have confirmed"
          value={confirmed}
          max={total}
          tone={confirmed === total ? "success" : "accent"}
        />
        {withCode.size > 0 && (
          <Text variant="small" tone="secondary">
            {`At ${countOf(withCode.size, "lock")}, an instant code works without confirmation.`}
          </Text>
        )}
      </Column>
      <BluetoothOffer
        lockIds={waiting.map(({ lock_id }) => lock_id)}
        purpose="to send this to the locks near you"
      />
      {waitingNotes(grants, locks).map((note) => (
        <Banner key={note.title} {...note} />
      ))}
      {failed.size > 0 && (
        <Button
          label={`Retry ${countOf(failed.size, "lock")}`}
          variant="tinted"
          compact
          busy={retry.busy}
          onPress={retry.run}
        />
      )}
    </>
  );
}
