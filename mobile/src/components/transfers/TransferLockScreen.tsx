import { accept, emailSchema, MATTER_TRANSFER_REFUSAL, Refusal } from "@smartlock/domain";
import { partition } from "es-toolkit";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { EmailField } from "@/components/auth/AuthFields";
import { FormProblem, problemOf } from "@/components/forms/FormProblem";
import { LocksByGroup } from "@/components/lists/LocksByGroup";
import { nameLocks } from "@/components/people/peopleWords";
import { LockGone } from "@/components/shell/LockGone";
import { Banner, Button, Screen, Text, useConfirm, useLeaveGuard, useToast } from "@/components/ui";
import { asRefusal, useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { ownerAllows } from "@/platform/ownerCheck";
import { countOf } from "@/utils/countOf";
import { goBack } from "@/utils/goBack";
import { chosenLockIds } from "@/utils/lockChoice";
import { TransferTerms } from "./TransferTerms";

export function TransferLockScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TransferForm lockIds={[id]} />;
}

export function TransferChosenScreen(): ReactElement {
  const { choice } = useLocalSearchParams<{ choice?: string }>();
  return <TransferForm lockIds={chosenLockIds(choice)} />;
}

function TransferForm({ lockIds }: { lockIds: string[] }): ReactElement {
  const { transfers } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const locks = useClientState((state) => state.locks);
  const open = useClientState((state) => state.transfers);
  const [email, setEmail] = useState("");

  const [staying, owned] = partition(
    lockIds.filter((id) => locks.has(id)),
    (id) => !!locks.get(id)?.hub
  );
  const offered = new Set(open.map(({ lock_id }) => lock_id));
  // Sending again after a failure goes on with the rest.
  const unsent = owned.filter((id) => !offered.has(id));
  const sent = owned.filter((id) => offered.has(id));
  const release = useLeaveGuard(email !== "" && unsent.length > 0);

  function blame(lockId: string, error: unknown): never {
    const refusal = asRefusal(error);
    if (owned.length === 1 || problemOf(refusal, "email")) throw refusal;
    throw new Refusal(refusal.code, `Stopped at ${nameLocks([lockId], locks)}. ${refusal.message}`);
  }

  const send = useAction(
    async () => {
      const recipient = accept(emailSchema, email, "email");
      const many = unsent.length > 1;
      const code = await transfers
        .recipientCheckCode(unsent[0]!, recipient)
        .catch((error) => blame(unsent[0]!, error));
      const effect = many
        ? `Once ${recipient} accepts, the locks are theirs and you cannot take them back.`
        : `Once ${recipient} accepts, the lock is theirs and you cannot take it back.`;
      const sure = await confirm({
        title: `Transfer ${many ? countOf(unsent.length, "lock") : nameLocks(unsent, locks)}?`,
        message: `${effect}\n\nTo be sure that it is their account, ask for the check code in their Settings, under Account. It must be:\n${code}`,
        confirmLabel: "Transfer",
        danger: true,
      });
      if (!sure || !(await ownerAllows("Confirm the transfer"))) return;
      for (const id of unsent) await transfers.send(id, recipient, code).catch((e) => blame(id, e));
      toast("Transfer request sent");
      release();
      goBack("/");
    },
    { inline: true }
  );

  if (owned.length + staying.length === 0) return <LockGone title="Transfer lock" />;
  return (
    <Screen
      title={owned.length > 1 ? `Transfer ${countOf(owned.length, "lock")}` : "Transfer lock"}

      back
      scroll
      footer={
        unsent.length > 0 && (
          <>
            <FormProblem error={send.error} fields={["email"]} />
            <Button label="Send request" busy={send.busy} onPress={send.run} />
          </>
        )
      }
    >
      {owned.length > 1 ? (
        <LocksByGroup lockIds={owned} />
      ) : (
        <Text variant="strong">{nameLocks(owned, locks)}</Text>
      )}
      {staying.length > 0 && (
        <Banner
          tone="warning"
          title={`Left out: ${nameLocks(staying, locks)}`}
          message={MATTER_TRANSFER_REFUSAL}
        />
      )}
      {unsent.length > 0 && (
        <EmailField
          label="Recipient’s e-mail"
          value={email}
          onChange={setEmail}
          error={send.error}
          onSubmit={send.run}
        />
      )}
      {sent.length > 0 && (
        <Banner
          icon="swap-horizontal"
          title={
            owned.length > 1
              ? `${sent.length} of ${owned.length} already offered`
              : "Already offered"
          }
          message={`${nameLocks(sent, locks)}. You can cancel an offer on the Locks screen.`}
        />
      )}
      {owned.length > 0 && <TransferTerms lockIds={owned} />}
    </Screen>
  );
}
