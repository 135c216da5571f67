import { useWindowDimensions } from "react-native";

const TABLET_WIDTH = 768;

export function useWideLayout(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
