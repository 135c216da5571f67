import type { RoundView } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { IconButton, OptionPicker, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useBlockOwner } from "@/hooks/useBlockOwner";
import { useClient } from "@/hooks/useClient";

export function RoundMenu({ round: { id, owner_name } }: { round: RoundView }): ReactElement {
  const { helpers } = useClient();
  const confirm = useConfirm();
  const [open, setOpen] = useState(false);

  const block = useBlockOwner(owner_name, () => helpers.stopHelping(id, { block: true }));
  const stop = useAction(async () => {
    const sure = await confirm({
      title: `Stop helping ${owner_name}?`,
      message: "Their app shows that you have stopped. Any access of your own stays.",
      confirmLabel: "Stop",
      danger: true,
    });
    if (sure) await helpers.stopHelping(id);
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        outlined
        disabled={stop.busy || block.busy}
        onPress={() => setOpen(true)}
      />
      <OptionPicker
        visible={open}
        title={owner_name}
        options={[
          { value: stop, icon: "exit-outline", label: "Stop helping" },
          { value: block, icon: "ban-outline", label: `Block ${owner_name}` },
        ]}
        onChange={({ run }) => run()}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
