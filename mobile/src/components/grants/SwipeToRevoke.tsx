import type { GrantView } from "@smartlock/client";
import { useRef, useState, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Column, Icon, Text } from "@/components/ui";
import { useTheme } from "@/themes";
import { useRevokeGrant } from "./useRevokeGrant";

const REVEALED_WIDTH = 112;

function Underlay(): ReactElement {
  const { radius, space, tones } = useTheme();
  return (
    // The open card has a Revoke button for those who cannot swipe.
    <View aria-hidden style={{ width: REVEALED_WIDTH, paddingLeft: space.sm }}>
      <Column
        grow
        align="center"
        justify="center"
        gap="xs"
        style={{ borderRadius: radius.card, backgroundColor: tones.danger.tint }}
      >
        <Icon name="trash-outline" tone="danger" size={24} />
        <Text variant="label" tone="danger">
          Revoke
        </Text>
      </Column>
    </View>
  );
}

/** A swipe to the left asks whether to revoke, and the card slides back once that is answered. */
export function SwipeToRevoke({
  grant,
  children,
}: PropsWithChildren<{ grant: GrantView }>): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const revoke = useRevokeGrant();
  const [dragged, setDragged] = useState(false);

  async function ask(): Promise<void> {
    await revoke.run(grant);
    row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      enabled={!grant.revoked && !grant.past}
      overshootRight={false}
      renderRightActions={() => <Underlay />}
      onSwipeableOpenStartDrag={() => setDragged(true)}
      onSwipeableWillOpen={() => void ask()}
      onSwipeableClose={() => setDragged(false)}
    >
      {/* In a browser, the release that ends a drag would also count as a press on the card. */}
      <View style={{ pointerEvents: dragged ? "none" : "auto" }}>{children}</View>
    </Swipeable>
  );
}
