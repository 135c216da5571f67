import type { ReactElement } from "react";
import { View } from "react-native";
import { useBluetoothObstacle } from "@/components/pairing/useBluetoothObstacle";
import { Banner } from "@/components/ui";
import { useTheme } from "@/themes";

interface Props {
  /** Follows "It is needed". */
  purpose: string;
  /** Leaves a gap under it, in a list that has none. */
  spaced?: boolean;
}

/** Says why Bluetooth cannot be used, and offers the way to put that right. */
export function BluetoothNotice({ purpose, spaced }: Props): ReactElement | null {
  const { space } = useTheme();
  const obstacle = useBluetoothObstacle();
  if (!obstacle) return null;
  const { title, advice, action } = obstacle;
  return (
    <View style={spaced && { paddingBottom: space.md }}>
      <Banner
        icon="bluetooth"
        title={title}
        message={`It is needed ${purpose}. ${advice}`}
        action={action}
      />
    </View>
  );
}
