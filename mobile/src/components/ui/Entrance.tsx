import { MotiView } from "moti";
import type { PropsWithChildren, ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "@/themes";

const STAGGERED_ROWS = 8;

interface Props extends PropsWithChildren {
  /** The row's place in its list. Rows past the first screenful appear at once. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

export function Entrance({ index = 0, style, children }: Props): ReactElement {
  const { motion, space } = useTheme();
  if (useReducedMotion()) return <View style={style}>{children}</View>;
  const staggered = index < STAGGERED_ROWS;
  return (
    <MotiView
      from={staggered ? { opacity: 0, translateY: space.md } : undefined}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{
        type: "timing",
        duration: motion.quick,
        delay: staggered ? index * motion.stagger : 0,
      }}
      style={style}
    >
      {children}
    </MotiView>
  );
}
