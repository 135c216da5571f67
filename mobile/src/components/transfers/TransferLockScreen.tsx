import { accept, emailSchema } from "@smartlock/domain";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { EmailField } from "@/components/auth/AuthFields";
import { FormProblem } from "@/components/auth/FormProblem";
import { LockGone } from "@/components/locks-settings/LockGone";
import {
  Button,
  Card,
  ListRow,
  Screen,
  Section,
  useConfirm,
  useLeaveGuard,
  useToast,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { PendingTransfer } from "./PendingTransfer";

export function TransferLockScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { transfers } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const name = useClientState(({ locks }) => locks.get(id)?.name);
  const pending = useClientState((state) => state.transfers.find(({ lock_id }) => lock_id === id));
  const [email, setEmail] = useState("");
  const release = useLeaveGuard(email !== "" && name !== undefined);

  const send = useAction(
    async () => {
      const recipient = accept(emailSchema, email, "email");
      const sure = await confirm({
        title: `Transfer ${name}?`,
        message: `Once ${recipient} accepts, the lock is theirs and you cannot take it back.`,
        confirmLabel: "Transfer",
        danger: true,
      });
      if (!sure) return;
      await transfers.send(id, recipient);
      toast("Transfer request sent");
      release();
      if (router.canGoBack()) router.back();
    },
    { inline: true }
  );

  if (name === undefined) return <LockGone title="Transfer lock" />;
  return (
    <Screen
      title="Transfer lock"
      subtitle={name}
      back
      scroll
      footer={
        !pending && (
          <>
            <FormProblem error={send.error} fields={["email"]} />
            <Button label="Send request" busy={send.busy} onPress={send.run} />
          </>
        )
      }
    >
      {pending ? (
        <PendingTransfer transfer={pending} />
      ) : (
        <EmailField
          label="Recipient’s e-mail"
          value={email}
          onChange={setEmail}
          error={send.error}
          onSubmit={send.run}
        />
      )}
      <Section title="What happens">
        <Card>
          <ListRow
            icon="time-outline"
            label="They have 7 days to accept"
            detail="They need an account. Until they accept, you can cancel."
          />
          <ListRow
            icon="people-outline"
            label="People keep their access"
            detail="PINs, tags, fingerprints and the log go with the lock."
          />
          <ListRow
            icon="exit-outline"
            label="You lose yours"
            detail="The lock also leaves its group and its gateway."
          />
        </Card>
      </Section>
    </Screen>
  );
}
