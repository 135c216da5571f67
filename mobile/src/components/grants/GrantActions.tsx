import type { GrantView } from "@smartlock/client";
import { useRouter } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { Button, Column, Row, Text } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { editorRoute } from "./editorRoute";
import { usePauseGrant } from "./usePauseGrant";
import { useRevokeGrant } from "./useRevokeGrant";
import { useShareGrants } from "./useShareGrants";
import { formatMoment } from "./wording";

/** Half of a row whatever its label, so that the buttons form a grid. */
function Cell(button: ComponentProps<typeof Button>): ReactElement {
  return (
    <View style={{ flexGrow: 1, flexBasis: 112 }}>
      <Button compact {...button} />
    </View>
  );
}

/** The way back in for someone whose access is over, unless they have been given it anew. */
function Renew({ grant }: { grant: GrantView }): ReactElement | null {
  const router = useRouter();
  const { id, lock_id: lockId, person_id: personId, revoked } = grant;
  const renewed = useClientState(({ grants }) =>
    grants.get(lockId)?.some((one) => one.person_id === personId && !one.revoked && !one.past)
  );
  if (renewed) return null;
  return (
    <Cell
      label={revoked ? "Give access again" : "Extend"}
      icon={revoked ? "person-add-outline" : "calendar-outline"}
      variant="tinted"
      onPress={() =>
        router.push(editorRoute(lockId, revoked ? { person: personId } : { grant: id }))
      }
    />
  );
}

export function GrantActions({ grant }: { grant: GrantView }): ReactElement {
  const client = useClient();
  const router = useRouter();
  const share = useShareGrants();
  const revoke = useRevokeGrant();
  const pause = usePauseGrant(grant);
  const revokeButton = (
    <Cell
      label="Revoke"
      icon="trash-outline"
      variant="danger"
      onPress={() => void revoke.run(grant)}
    />
  );
  if (grant.revoked || grant.past) {
    // Expired access keeps its PIN reserved until it is revoked.
    return (
      <Row wrap>
        <Renew grant={grant} />
        {!grant.revoked && revokeButton}
      </Row>
    );
  }

  const hasPin = grant.methods.includes("pin");
  return (
    <Column gap="sm">
      <Row wrap>
        {hasPin && (
          <Cell
            label="Share"
            icon="share-outline"
            variant={grant.shared_at ? "tinted" : "primary"}
            onPress={() => void share.run([grant.id])}
          />
        )}
        <Cell
          label="Edit"
          icon="create-outline"
          variant="tinted"
          onPress={() => router.push(editorRoute(grant.lock_id, { grant: grant.id }))}
        />
      </Row>
      <Row wrap>
        <Cell
          label={grant.paused ? "Resume" : "Pause"}
          icon={grant.paused ? "play-outline" : "pause-outline"}
          variant="outline"
          disabled={pause.busy}
          onPress={() => void pause.run()}
        />
        {revokeButton}
      </Row>
      {hasPin && grant.shared_at !== null && (
        <Text variant="caption" tone="muted">
          {`Last shared ${formatMoment(grant.shared_at, client.now())}`}
        </Text>
      )}
    </Column>
  );
}
