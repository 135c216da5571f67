import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useOutcome } from "@/components/grants/outcome";
import { MaskedPin } from "@/components/grants/MaskedPin";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { Button, Card, Dialog } from "@/components/ui";
import { DoorResults } from "../DoorResults";

const close = (): void => useOutcome.setState({ outcome: null });

export function OutcomeDialog(): ReactElement | null {
  const { outcome } = useOutcome();
  const share = useShareGrants();
  useEffect(() => close, []);
  if (!outcome) return null;
  const { title, grantIds, withHolders, pin } = outcome;
  const header = pin && (
    <Card>
      <MaskedPin pin={pin} justChosen />
      {grantIds.length > 0 && (
        <Button label="Share" icon="share-outline" onPress={() => share.run(grantIds)} />
      )}
    </Card>
  );
  if (grantIds.length === 0) {
    return (
      <Dialog
        title={title}
        message="This changes nothing at a door that they can open."
        onClose={close}
      >
        {header}
      </Dialog>
    );
  }
  return (
    <Dialog title={title} scroll={false} onClose={close}>
      <DoorResults
        grantIds={grantIds}
        withHolders={withHolders}
        header={header}
        onOpen={(grant) => {
          close();
          router.navigate(`/lock/${grant.lock_id}`);
        }}
      />
    </Dialog>
  );
}
