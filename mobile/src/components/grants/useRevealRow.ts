import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useEffect, useState, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "@/themes";

const MEASURED_AFTER_MS = 50;

interface RevealRequest {
  key: string;
  /** The list's screen is sliding back into view, and has no true sizes until it has. */
  returning: boolean;
}

/** Returns a way to scroll just far enough that a row shows whole, clear of the floating button. */
export function useRevealRow<Row extends { key: string }>(
  list: RefObject<FlashListRef<Row> | null>,
  rows: Row[]
): (request: RevealRequest | null) => void {
  const { motion, size, space } = useTheme();
  const focused = useIsFocused();
  const animated = !useReducedMotion();
  const [request, setRequest] = useState<RevealRequest | null>(null);
  const index = request ? rows.findIndex(({ key }) => key === request.key) : -1;

  useEffect(() => {
    if (!request || !focused) return;

    function reveal(): void {
      setRequest(null);
      const view = list.current;
      const layout = index < 0 ? undefined : view?.getLayout(index);
      if (!view || !layout) return;
      const top = layout.y + view.getFirstItemOffset() - view.getAbsoluteLastScrollOffset();
      const lowestTop = view.getWindowSize().height - size.fabClearance - layout.height;
      if (top >= 0 && top <= lowestTop) return;
      const wantedTop = top < 0 ? space.md : Math.max(space.md, lowestTop);
      void view.scrollToIndex({ index, viewOffset: -wantedTop, animated });
    }

    const timer = setTimeout(reveal, request.returning ? motion.calm : MEASURED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [animated, focused, index, list, motion, request, size, space]);

  return setRequest;
}
