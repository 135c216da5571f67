import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { KEY_CHANGE_EFFECT } from "@/components/locks-settings/ChangeKeyRow";
import { Banner, Divider, ListRow, ProgressBar, useConfirm } from "@/components/ui";
import { asRefusal, useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

const NAMED_FAILURES = 3;

interface Failure {
  id: string;
  text: string;
}

export function ChangeAllKeys(): ReactElement | null {
  const client = useClient();
  const confirm = useConfirm();
  const [owned, waiting] = useClientState(({ locks }) => [
    locks.size,
    [...locks.values()].filter(({ key_frames }) => key_frames.length > 0).length,
  ]) as [number, number];
  const [progress, setProgress] = useState(0);
  const [failures, setFailures] = useState<Failure[] | null>(null);

  const change = useAction(async (lockIds: string[]) => {
    const failed: Failure[] = [];
    for (const [index, id] of lockIds.entries()) {
      setProgress(index / lockIds.length);
      const name = client.store.getState().locks.get(id)?.name;
      await client.locks
        .changeKey(id)
        .catch((error) => failed.push({ id, text: `${name}: ${asRefusal(error).message}` }));
    }
    setFailures(failed);
  });

  async function ask(): Promise<void> {
    const locks = [...client.store.getState().locks.values()].filter(({ removing }) => !removing);
    const sure = await confirm({
      title: `Change the key of ${countOf(locks.length, "lock")}?`,
      message: KEY_CHANGE_EFFECT,
      confirmLabel: "Change keys",
    });
    if (sure) await change.run(locks.map(({ id }) => id));
  }

  if (owned === 0) return null;
  return (
    <>
      <Divider />
      <ListRow
        icon="key-outline"
        label="Change every lock’s key"
        detail="After a phone is lost or stolen"
        disabled={change.busy}
        onPress={() => void ask()}
      />
      {change.busy && <ProgressBar label="Changing keys" value={progress} />}
      {!change.busy && failures && failures.length > 0 && (
        <Banner
          tone="danger"
          title={`Not changed on ${countOf(failures.length, "lock")}`}
          message={failures
            .slice(0, NAMED_FAILURES)
            .map(({ text }) => text)
            .join("\n")}
          action={{ label: "Try again", onPress: () => change.run(failures.map(({ id }) => id)) }}
        />
      )}
      {waiting > 0 ? (
        <Banner
          tone="warning"
          message={`The old key still works at ${countOf(waiting, "lock")}. A lock takes its new key when it syncs.`}
          action={{ label: "Show which", onPress: () => router.push("/attention") }}
        />
      ) : (
        !change.busy &&
        failures?.length === 0 && <Banner tone="success" message="Every lock has its new key." />
      )}
    </>
  );
}
