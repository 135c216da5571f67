export { LOOKS, type Look } from "./palettes";
export { useTheme, type Space, type TextVariant, type Theme, type Tone } from "./theme";
