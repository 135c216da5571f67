import { MotiView } from "moti";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "@/themes";

interface Props extends PropsWithChildren {
  /** Its place in the staggered animation. With null it is not animated. */
  place?: number | null;
  style?: StyleProp<ViewStyle>;
}

export function Entrance({ place = 0, style, children }: Props): ReactElement {
  const { motion, space } = useTheme();
  // A list recycles its rows, and each enters only once.
  const [firstPlace] = useState(place);
  if (useReducedMotion() || firstPlace === null) return <View style={style}>{children}</View>;
  return (
    <MotiView
      from={{ opacity: 0, translateY: space.md }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: "timing", duration: motion.quick, delay: firstPlace * motion.stagger }}
      style={style}
    >
      {children}
    </MotiView>
  );
}
