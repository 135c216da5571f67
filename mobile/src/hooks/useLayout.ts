import { useWindowDimensions } from "react-native";

const TABLET_WIDTH = 768;
const SMALL_PHONE_WIDTH = 340;

export function useWideLayout(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}

/** On a small phone, or with large text, decorative icons are hidden to fit names. */
export function useTightLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SMALL_PHONE_WIDTH;
}
