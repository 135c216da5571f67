import type { GroupDifference } from "@smartlock/client";
import type { ReactElement } from "react";
import { reviewGroupAccess } from "@/components/groups/groupReview";
import { Banner, Button } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { describeDifferences, settleLabel } from "./groupAccessWords";
import { useSettleAccess } from "./useSettleAccess";

/** Says that locks differ from their groups, with the choices that settle it. */
export function GroupAccessNotice({
  differences,
}: {
  differences: GroupDifference[];
}): ReactElement | null {
  const { store } = useClient();
  const settle = useSettleAccess();
  const message = useClientState(({ locks }) => describeDifferences(differences, locks));
  if (differences.length === 0) return null;
  const lockIds = differences.map(({ lock_id }) => lock_id);
  return (
    <Banner
      tone="warning"
      icon="people"
      title="Access differs from the group"
      message={message}
      action={{
        label: settleLabel(differences),
        busy: settle.busy,
        onPress: () => void settle.run(differences, () => true),
      }}
    >
      <Button
        label="Choose who"
        variant="outline"
        compact
        onPress={() => reviewGroupAccess(store.getState(), lockIds)}
      />
      <Button
        label="Leave it so"
        variant="outline"
        compact
        onPress={() => void settle.run(differences, () => false)}
      />
    </Banner>
  );
}
