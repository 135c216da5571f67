import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { useTheme, type TextVariant, type Theme, type Tone } from "@/themes";

export type Ink = Tone | "text" | "secondary" | "muted" | "onAccent";

export function inkColor({ colors }: Theme, ink: Ink): string {
  return colors[ink === "neutral" ? "secondary" : ink];
}

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  centered?: boolean;
}

export function Text({
  variant = "body",
  tone = "text",
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const base = theme.type[variant];
  return (
    <NativeText
      // Text that is already large grows less, as the platforms' own titles do.
      maxFontSizeMultiplier={base.fontSize >= 24 ? 1.4 : 2.2}
      {...rest}
      style={[
        base,
        // A sentence that starts with an Arabic or Hebrew name is still English.
        { color: inkColor(theme, tone), writingDirection: "ltr" },
        // A long word, such as an address, breaks before it leaves its parent.
        { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
        centered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
