import type { AccessView } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { IconButton, OptionPicker, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useBlockOwner } from "@/hooks/useBlockOwner";
import { useClient } from "@/hooks/useClient";

export function LeaveMenu({ access }: { access: AccessView }): ReactElement {
  const { lock, lock_id, owner_name } = access;
  const { blocks } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const [open, setOpen] = useState(false);

  const block = useBlockOwner(owner_name, () => blocks.blockOwnerOf(lock_id));
  const leave = useAction(async () => {
    const sure = await confirm({
      title: `Leave ${lock.name}?`,
      message: `It goes from all your devices, and only ${owner_name} can invite you again. A PIN, tag or finger is not affected.`,
      confirmLabel: "Leave",
      danger: true,
    });
    if (!sure) return;
    await blocks.leaveLock(lock_id);
    toast(`You have left ${lock.name}`);
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More for ${lock.name}`}
        disabled={leave.busy || block.busy}
        onPress={() => setOpen(true)}
      />
      <OptionPicker
        visible={open}
        title={lock.name}
        options={[
          { value: leave, icon: "exit-outline", label: "Leave this door" },
          { value: block, icon: "ban-outline", label: `Block ${owner_name}` },
        ]}
        onChange={({ run }) => run()}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
