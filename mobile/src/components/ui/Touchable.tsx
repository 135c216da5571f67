import type { ReactElement } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTheme } from "@/themes";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export function Touchable({ role = "button", onPress, style, ...rest }: Props): ReactElement {
  const { size } = useTheme();
  const dimmed = rest.disabled && !rest["aria-busy"];

  // react-native-web answers the space bar on buttons only.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== " " || rest.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...spaceBar}
      {...rest}
      style={({ pressed }) => [
        { minHeight: size.target, minWidth: size.target },
        style,
        pressed && { opacity: 0.6 },
        dimmed && { opacity: 0.45 },
      ]}
    />
  );
}
