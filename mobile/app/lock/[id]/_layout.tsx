import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

export default function LockStack(): ReactElement {
  const animation = useReducedMotion() ? "none" : "slide_from_right";
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
