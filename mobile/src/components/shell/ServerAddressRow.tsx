import { useState, type ReactElement } from "react";
import { Dialog, ListRow } from "@/components/ui";
import { useServerAddress } from "@/hooks/useServerAddress";
import { ServerAddressForm } from "./ServerAddressForm";

export function ServerAddressRow(): ReactElement | null {
  const { address, editable } = useServerAddress();
  const [open, setOpen] = useState(false);
  if (!editable) return null;
  return (
    <>
      <ListRow
        icon="server-outline"
        label="Server"
        detail={address ?? undefined}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title="Server"
        message="Each server has its own accounts. Changes that are still waiting stay on this device, and are sent when you come back to this one."
        onClose={() => setOpen(false)}
      >
        <ServerAddressForm onSaved={() => setOpen(false)} />
      </Dialog>
    </>
  );
}
