import type { AccountDeletion, LockView } from "@smartlock/client";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormProblem, problemOf } from "@/components/forms/FormProblem";
import { Banner, Button, Screen, Text, TextField, useConfirm, useToast } from "@/components/ui";
import type { Question } from "@/stores/overlayStore";
import { howToSync, lockdownsThatStay, OTHER_APPS_STAY } from "@/utils/lockAdvice";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { APP_NAME } from "@/constants/app";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

/** Open to everyone, since the stores link to it. */
export function DeleteAccountScreen(): ReactElement {
  const email = useClientState(({ account }) => account?.email);
  return (
    <Screen title="Delete account" subtitle={email} back scroll>
      <Text>
        {`This erases your ${APP_NAME} account from the server at once: your address, name, keys, groups and gateways, and your locks with their people and logs. It cannot be undone.`}
      </Text>
      <Text tone="secondary">
        What other owners have recorded about you at their locks stays with them.
      </Text>
      {email ? (
        <DeletionForm />
      ) : (
        <Banner
          message="Sign in, open Settings and choose Delete account."
          action={{ label: "Sign in", onPress: () => router.dismissTo("/sign-in") }}
        />
      )}
    </Screen>
  );
}

function nextStep(fleet: LockView[]): Question & Pick<AccountDeletion, "locks"> {
  const owned = fleet.length;
  if (owned === 0) {
    return {
      title: "Delete your account?",
      message: "This cannot be undone.",
      confirmLabel: "Delete",
    };
  }
  if (fleet.some(({ removing }) => !removing)) {
    const exception = fleet.some(({ hub }) => hub) ? ` ${OTHER_APPS_STAY}` : "";
    return {
      locks: "wipe",
      title: `Wipe ${countOf(owned, "lock")}?`,
      message: `Every PIN, tag, fingerprint and phone stops opening your doors, and then your account is deleted.${exception} This cannot be undone.`,
      confirmLabel: "Wipe and delete",
    };
  }
  return {
    locks: "forget",
    title: `Leave ${countOf(owned, "lock")} unwiped?`,
    message: `Codes, tags and fingerprints go on working there, and nobody can change them without resetting the lock.${lockdownsThatStay(fleet)}`,
    confirmLabel: "Delete anyway",
  };
}

function DeletionForm(): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const [password, setPassword] = useState("");
  const fleet = useClientState(({ locks }) => [...locks.values()]);
  const owned = fleet.length;
  const { locks, ...question } = nextStep(fleet);
  const remove = useAction(
    async () => {
      if (!(await confirm({ ...question, danger: true }))) return;
      await client.deleteAccount({ password, locks });
      toast("Your account is deleted");
      router.dismissTo("/sign-in");
    },
    { inline: true }
  );
  const seeLocks = { label: "See locks", onPress: () => router.dismissTo("/") };

  return (
    <>
      {locks === "wipe" && (
        <Banner
          tone="warning"
          title={`You own ${countOf(owned, "lock")}`}
          message="Each is wiped first. To keep one in use, transfer it from its Settings tab and wait until it is accepted."
          action={seeLocks}
        />
      )}
      {locks === "forget" && (
        <Banner
          tone="warning"
          title={`Waiting to wipe ${countOf(owned, "lock")}`}
          message={`Your account is not deleted yet, and codes still open there. ${howToSync(fleet)} Then come back.`}
          action={seeLocks}
        />
      )}
      {fleet.some(({ hub }) => !hub) && <BluetoothOffer purpose="to wipe the locks near you" />}
      <TextField
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={problemOf(remove.error, "password")}
        secret
        autoComplete="current-password"
      />
      {remove.error?.code !== "locks_waiting" && (
        <FormProblem error={remove.error} fields={["password"]} />
      )}
      <Button
        label="Delete account"
        icon="trash-outline"
        variant="danger"
        busy={remove.busy}
        disabled={password === ""}
        onPress={remove.run}
      />
    </>
  );
}
