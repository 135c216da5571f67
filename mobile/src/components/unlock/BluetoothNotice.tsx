import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui";
import { useBluetoothObstacle } from "@/hooks/useBluetoothObstacle";
import { useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";

interface Props {
  /** Completes the sentence "It is needed …". */
  purpose: string;
  /** Leaves a gap under it, in a list that has none. */
  spaced?: boolean;
  onDismiss?: () => void;
}

/** Says why Bluetooth cannot be used, and offers the way to put that right. */
export function BluetoothNotice({ purpose, spaced, onDismiss }: Props): ReactElement | null {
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
        onDismiss={onDismiss}
      />
    </View>
  );
}

/**
 * For screens that also work without Bluetooth: it shows only while a permission is missing and,
 * with `lockIds`, only if one of them is out of reach and has Bluetooth.
 */
export function BluetoothOffer({
  lockIds,
  ...props
}: Props & { lockIds?: string[] }): ReactElement | null {
  const wouldHelp = useClientState(
    ({ locks }) =>
      lockIds
        ?.flatMap((id) => locks.get(id) ?? [])
        .some(({ hub, unlock }) => !hub && unlock.via === null) ?? true
  );
  return useBluetoothObstacle()?.action && wouldHelp ? <BluetoothNotice {...props} /> : null;
}
