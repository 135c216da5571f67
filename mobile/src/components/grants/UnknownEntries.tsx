import { describeWait, type LockView } from "@smartlock/client";
import type { Receipt } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Button, Card, ListRow, Text, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

function labelOf({ other_app }: Receipt): string {
  return other_app === undefined ? "Unknown entry" : other_app || "Unnamed user";
}

export function UnknownEntries({ lock }: { lock: LockView }): ReactElement | null {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const remove = useAction(async (entry: Receipt) => {
    const sure = await confirm({
      title: "Remove this entry?",
      message:
        "Whoever uses it loses access, even if you added them on another device. This cannot be undone.",
      confirmLabel: "Remove",
      danger: true,
    });
    if (!sure) return;
    await client.locks.removeUnknownEntry(lock.id, entry.grant);
    if (!lock.in_range)
      toast(`It may still open the door. ${describeWait(lock)}`, { tone: "warning" });
  });

  if (lock.unknown_entries.length === 0) return null;
  return (
    <Card>
      <Text variant="small" tone="secondary">
        {lock.unknown_entries.every(({ other_app }) => other_app !== undefined)
          ? "Another app put these on the lock. They may open the door at any time, even in a lockdown, and are left alone unless you remove them."
          : "The lock holds access that this app has no record of, and that may open the door. If you use another phone or tablet, bring it online first: it may have added this."}
      </Text>
      {lock.unknown_entries.map((entry) => (
        <ListRow
          key={entry.grant}
          icon={entry.other_app === undefined ? "help-circle" : "apps"}
          tone={entry.other_app === undefined ? "warning" : undefined}
          label={labelOf(entry)}
          detail={entry.slot === undefined ? undefined : `Slot ${entry.slot}`}
          trailing={
            <Button
              label="Remove"
              spokenLabel={`Remove ${entry.other_app || labelOf(entry).toLowerCase()} ${entry.slot ?? ""}`.trim()}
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
