export interface Palette {
  dark: boolean;
  page: string;
  card: string;
  border: string;
  text: string;
  secondary: string;
  muted: string;
  accent: string;
  onAccent: string;
  success: string;
  warning: string;
  danger: string;
}

export const palettes = {
  light: {
    dark: false,
    page: "#f8f9fa",
    card: "#ffffff",
    border: "#dee2e6",
    text: "#212529",
    secondary: "#495057",
    muted: "#646c74",
    accent: "#3b63d9",
    onAccent: "#ffffff",
    success: "#16733c",
    warning: "#8f5700",
    danger: "#c22626",
  },
  dark: {
    dark: true,
    page: "#0b1020",
    card: "#161b2c",
    border: "#393d4c",
    text: "#e9ecef",
    secondary: "#b8c0cc",
    muted: "#929bac",
    accent: "#22d3ee",
    onAccent: "#000000",
    success: "#34d399",
    warning: "#fbbf24",
    danger: "#ff6b6b",
  },
  brass: {
    dark: true,
    page: "#17130e",
    card: "#241e16",
    border: "#463c2e",
    text: "#f4ecdf",
    secondary: "#d3c6b0",
    muted: "#b0a28b",
    accent: "#e8b961",
    onAccent: "#1d1508",
    success: "#86d69a",
    warning: "#ffa45c",
    danger: "#ff8a80",
  },
  sage: {
    dark: false,
    page: "#f2f6f1",
    card: "#ffffff",
    border: "#d3ded2",
    text: "#1b2620",
    secondary: "#41524a",
    muted: "#586960",
    accent: "#0f6b63",
    onAccent: "#ffffff",
    success: "#24702b",
    warning: "#8a5400",
    danger: "#b92525",
  },
  contrast: {
    dark: false,
    page: "#ffffff",
    card: "#ffffff",
    border: "#1a1a1a",
    text: "#000000",
    secondary: "#1a1a1a",
    muted: "#3d3d3d",
    accent: "#0033b3",
    onAccent: "#ffffff",
    success: "#00591f",
    warning: "#6b3f00",
    danger: "#a00000",
  },
} satisfies Record<string, Palette>;

export type Look = "system" | keyof typeof palettes;

export const LOOKS: readonly { value: Look; label: string; detail: string }[] = [
  { value: "system", label: "Automatic", detail: "Light or dark, as this device is set" },
  { value: "light", label: "Light", detail: "Blue on white" },
  { value: "dark", label: "Dark", detail: "Cyan on navy" },
  { value: "brass", label: "Brass", detail: "Warm and dark" },
  { value: "sage", label: "Sage", detail: "Soft and light" },
  { value: "contrast", label: "High contrast", detail: "For bright sunlight" },
];
