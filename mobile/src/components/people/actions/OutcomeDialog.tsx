import { isPaused } from "@smartlock/domain";
import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useOutcome, type Outcome } from "@/components/grants/outcome";
import { InstantCodeForGrants } from "@/components/grants/InstantCodeForGrants";
import { MaskedPin } from "@/components/grants/MaskedPin";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { Button, Card, Dialog } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { DoorResults } from "../DoorResults";

const close = (): void => useOutcome.setState({ outcome: null });

/** What is left to do for one person: a code for a door out of reach, and sending it. */
function NextSteps({ outcome }: { outcome: Outcome }): ReactElement {
  const { grantIds } = outcome;
  const { grants } = useClient();
  const share = useShareGrants();
  const withPin = useClientState(() =>
    grantIds
      .flatMap((id) => grants.find(id) ?? [])
      .filter(
        (grant) =>
          !grant.past && !grant.revoked && !isPaused(grant) && grant.methods.includes("pin")
      )
  );
  return (
    <>
      <InstantCodeForGrants
        grantIds={grantIds}
        onReplaced={(ids) =>
          useOutcome.setState({ outcome: { ...outcome, grantIds: [...ids, ...grantIds] } })
        }
      />
      {withPin.some(({ shared_at }) => !shared_at) && (
        <Button
          label="Share their PIN"
          icon="share-outline"
          variant="tinted"
          compact
          onPress={() => share.run(withPin.map(({ id }) => id))}
        />
      )}
    </>
  );
}

export function OutcomeDialog(): ReactElement | null {
  const { outcome } = useOutcome();
  const share = useShareGrants();
  useEffect(() => close, []);
  if (!outcome) return null;
  const { title, grantIds, withHolders, pin } = outcome;
  const header = pin ? (
    <Card>
      <MaskedPin pin={pin} justChosen />
      {grantIds.length > 0 && (
        <Button label="Share" icon="share-outline" onPress={() => share.run(grantIds)} />
      )}
    </Card>
  ) : (
    !withHolders && <NextSteps outcome={outcome} />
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
