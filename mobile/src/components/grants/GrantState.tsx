import type { GrantNotice, GrantView } from "@smartlock/client";
import { useRouter } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { Banner, Column, ProgressBar, Text, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { editorRoute } from "./editorRoute";
import { statusTone } from "./GrantStatusBadge";
import { InstantCodeForGrants } from "./InstantCodeForGrants";
import { useSavedGrant } from "./savedGrant";
import { formatMoment } from "./wording";

type Offer = ComponentProps<typeof Banner>["action"];

/** What the grant waits for and what is amiss with it, each with the way to put it right. */
export function GrantState({ grant }: { grant: GrantView }): ReactElement {
  const { status, notices } = grant;
  const client = useClient();
  const confirm = useConfirm();
  const router = useRouter();
  const progress = useClientState(({ locks }) => locks.get(grant.lock_id)?.progress);
  const retry = useAction(() => client.locks.retry(grant.lock_id));
  const trust = useAction(async () => {
    const sure = await confirm({
      title: "Trust this account?",
      message: `Go on only if ${grant.holder_name} tells you that they reset their account. Whoever now has ${grant.invite_email} will be able to open the door.`,
      confirmLabel: "Trust",
    });
    if (sure) await client.grants.trustInvitee(grant.id);
  });
  const overrule = useAction(async () => {
    const sure = await confirm({
      title: "Use what is shown here?",
      message: `If another device paused ${grant.holder_name}, or changed their PIN or times, that is undone at this door.`,
      confirmLabel: "Use this",
    });
    if (sure) await client.grants.overruleLock([grant.id]);
  });

  const edit = (): void => router.push(editorRoute(grant.lock_id, { grant: grant.id }));
  const retrying = { label: "Retry", busy: retry.busy, onPress: () => void retry.run() };
  const offers: Partial<Record<GrantNotice["kind"], Offer>> = {
    key_changed: { label: "Trust this account", onPress: () => void trust.run() },
    enrol_again: { label: "Enrol again", onPress: edit },
    lost_pin: { label: "Replace PIN", onPress: edit },
    inherited_pin: { label: "Replace PIN", onPress: edit },
    overtaken: { label: "Use what is shown here", onPress: () => void overrule.run() },
    not_uploaded: status.canRetry ? undefined : retrying,
  };

  function remedy(): Offer {
    if (status.canRetry) return retrying;
    if (grant.sync_error === "duplicate") return { label: "Choose another PIN", onPress: edit };
    return undefined;
  }

  const since = status.since && `Since ${formatMoment(status.since, client.now())}.`;
  const message = [status.detail, since].filter(Boolean).join(" ");
  const offer = remedy();

  return (
    <>
      {(message !== "" || offer) && (
        <Banner tone={statusTone(status)} message={message || status.label} action={offer} />
      )}
      {progress && !grant.synced && progress.total > 1 && (
        <Column gap="xs">
          <ProgressBar label="Syncing" value={progress.done} max={progress.total} />
          <Text variant="caption" tone="muted">
            {`${progress.done} of ${progress.total} changes sent to the lock`}
          </Text>
        </Column>
      )}
      {!grant.synced && (
        <InstantCodeForGrants
          grantIds={[grant.id]}
          onReplaced={([grantId]) => useSavedGrant.setState({ grantId })}
        />
      )}
      {notices.map(({ kind, text }) => (
        <Banner key={kind} tone="warning" message={text} action={offers[kind]} />
      ))}
    </>
  );
}
