import type { GrantView } from "@smartlock/client";
import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { Platform, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Column, Icon, Text } from "@/components/ui";
import { useTheme } from "@/themes";
import { useRevokeGrant } from "./useRevokeGrant";

const REVEALED_WIDTH = 112;
const DRAG_FROM_PX = 10;

/** In a browser, the release that ends a drag also clicks the button on which it began. */
function ignoreClickAfterDrag(view: View | null): () => void {
  const element = view as HTMLElement | null;
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let startX = 0;
  element?.addEventListener("pointerdown", ({ clientX }) => (startX = clientX), options);
  element?.addEventListener(
    "click",
    (click) => {
      const byPointer = click.detail > 0;
      if (byPointer && Math.abs(click.clientX - startX) > DRAG_FROM_PX) click.stopPropagation();
    },
    options
  );
  return () => listening.abort();
}

function Underlay(): ReactElement {
  const { radius, space, tones } = useTheme();
  return (
    // The open card has a Revoke button for those who cannot swipe.
    <View aria-hidden style={{ width: REVEALED_WIDTH, paddingLeft: space.sm }}>
      <Column
        grow
        align="center"
        gap="xs"
        style={{
          paddingTop: space.xl,
          borderRadius: radius.card,
          backgroundColor: tones.danger.tint,
        }}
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
  grants,
  children,
}: PropsWithChildren<{ grants: GrantView[] }>): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const revoke = useRevokeGrant();
  const standing = grants.filter(({ revoked, past }) => !revoked && !past);

  async function ask(): Promise<void> {
    await revoke.run(...standing);
    row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      enabled={standing.length > 0}
      overshootRight={false}
      renderRightActions={() => <Underlay />}
      onSwipeableWillOpen={() => void ask()}
    >
      <View ref={Platform.OS === "web" ? ignoreClickAfterDrag : undefined}>{children}</View>
    </Swipeable>
  );
}
