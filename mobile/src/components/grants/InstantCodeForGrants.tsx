import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { describeChoices } from "./instantWords";

interface Props {
  /** Of one person. */
  grantIds: string[];
  /** The codes are new grants, in place of those that they were offered for. */
  onReplaced?: (newGrantIds: string[]) => void;
}

/** Offers instant codes for saved PINs that wait for a door out of reach. Otherwise it shows nothing. */
export function InstantCodeForGrants({ grantIds, onReplaced }: Props): ReactElement | null {
  const client = useClient();
  const { locks } = useClientState(({ locks, grants, connection }) => ({
    locks,
    grants,
    connection,
  }));
  const doors = grantIds.flatMap((grantId) => {
    const choice = client.instant.offerFor(grantId);
    const lockId = choice && client.grants.find(grantId)?.lock_id;
    return lockId ? { ...choice, grantId, lockId } : [];
  });
  const offers = doors.flatMap(({ grantId, offer }) => (offer ? [[grantId, offer] as const] : []));
  const replace = useAction(async () => {
    const ids = await client.instant.replace(Object.fromEntries(offers));
    onReplaced?.(ids);
  });
  if (doors.length === 0) return null;
  const terms = describeChoices(doors, locks);
  if (offers.length === 0)
    return <Banner tone="neutral" icon="flash-off-outline" message={terms} />;
  return (
    <Banner
      icon="flash"
      title="An instant code needs no visit"
      message={`${terms} It replaces their PIN, so send it to them.`}
      action={{
        label: offers.length > 1 ? "Use instant codes" : "Use an instant code",
        busy: replace.busy,
        onPress: () => void replace.run(),
      }}
    />
  );
}
