import type { LockView } from "@smartlock/client";
import type { Receipt } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Button, Card, ListRow, Text, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

function nameOf({ slot }: Receipt): string {
  return slot === undefined ? "Unknown entry" : `Unknown entry in slot ${slot}`;
}

export function UnknownEntries({ lock }: { lock: LockView }): ReactElement | null {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const remove = useAction(async (entry: Receipt) => {
    const sure = await confirm({
      title: "Remove this entry?",
      message:
        "Whoever uses it loses access as soon as the lock syncs, even if you added them on another device. This cannot be undone.",
      confirmLabel: "Remove",
      danger: true,
    });
    if (!sure) return;
    await client.locks.removeUnknownEntry(lock.id, entry.grant);
    toast("The entry goes when the lock syncs", { tone: "neutral" });
  });

  if (lock.unknown_entries.length === 0) return null;
  return (
    <Card>
      <Text variant="small" tone="secondary">
        The lock holds access that this app has no record of, and that may open the door. If you use
        another phone or tablet, bring it online first: it may have added this.
      </Text>
      {lock.unknown_entries.map((entry) => (
        <ListRow
          key={entry.grant}
          icon="help-circle"
          tone="warning"
          label={nameOf(entry)}
          trailing={
            <Button
              label="Remove"
              spokenLabel={`Remove ${nameOf(entry).toLowerCase()}`}
              variant="danger"
              compact
              onPress={() => void remove.run(entry)}
            />
          }
        />
      ))}
    </Card>
  );
}
