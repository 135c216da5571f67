import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { openSystemSettings } from "@/platform/systemSettings";
import { useTheme } from "@/themes";

interface Props {
  /** Follows "Bluetooth is needed". */
  purpose: string;
  /** Leaves a gap under it, in a list that has none. */
  spaced?: boolean;
}

/** Says why Bluetooth cannot be used, and offers the way to put that right. */
export function BluetoothNotice({ purpose, spaced }: Props): ReactElement | null {
  const { pairing } = useClient();
  const { space } = useTheme();
  const radio = useClientState((state) => state.radio);
  const allow = useAction(() => pairing.requestBluetooth());
  const settings = useAction(openSystemSettings);
  if (radio === "on") return null;
  const notice = {
    off: { title: "Bluetooth is off" },
    unsupported: { title: "This device has no Bluetooth" },
    permission_needed: { action: { label: "Allow Bluetooth", onPress: allow.run } },
    permission_denied: {
      title: "Bluetooth is not allowed",
      action: { label: "Open settings", onPress: settings.run },
    },
  }[radio];
  return (
    <View style={spaced && { paddingBottom: space.md }}>
      <Banner icon="bluetooth" message={`Bluetooth is needed ${purpose}.`} {...notice} />
    </View>
  );
}
