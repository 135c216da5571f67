import { mapValues } from "es-toolkit";
import { createContext, useContext } from "react";
import type { TextStyle } from "react-native";
import { palettes, type Palette } from "./palettes";

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

export const FONTS = { regular: "Inter_400Regular", bold: "Inter_700Bold" } as const;

const type = {
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  subheading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  code: {
    fontFamily: FONTS.bold,
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: 3,
    fontVariant: ["tabular-nums"],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof type;

const metrics = {
  type,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 18 },
  radius: { small: 8, control: 12, card: 16, dialog: 20, round: 999 },
  size: {
    target: 44,
    control: 52,
    iconBadge: 48,
    fab: 56,
    /** Space under a list, so that its last row scrolls clear of the floating button. */
    fabClearance: 96,
    tabBar: 60,
    content: 720,
    dialog: 420,
  },
  motion: { quick: 200, calm: 300, stagger: 50 },
  shadow: { raised: "0 6px 16px rgba(0, 0, 0, 0.22)" },
} as const;

export type Space = keyof typeof metrics.space;

export interface Theme extends Readonly<typeof metrics> {
  dark: boolean;
  colors: Omit<Palette, "dark"> & { scrim: string };
  /** `ink` is readable on the page, on a card and on its own `tint`. `edge` borders the tint. */
  tones: Record<Tone, { ink: string; tint: string; edge: string }>;
}

/** Tints are opaque, so that their contrast is the same wherever they are laid. */
function blend(ink: string, ground: string, share: number): string {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(ink, at) * share + channel(ground, at) * (1 - share))
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
}

function buildTheme({ dark, ...colors }: Palette): Theme {
  const { secondary: neutral, accent, success, warning, danger, card } = colors;
  return {
    ...metrics,
    dark,
    colors: { ...colors, scrim: dark ? "rgba(0, 0, 0, 0.55)" : "rgba(20, 24, 36, 0.4)" },
    tones: mapValues({ neutral, accent, success, warning, danger }, (ink) => ({
      ink,
      tint: blend(ink, card, dark ? 0.12 : 0.09),
      edge: blend(ink, card, 0.3),
    })),
  };
}

export const themes = mapValues(palettes, buildTheme);

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
