import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { askDemoPermission } from "./demoRadio";

/** Where a refused permission can be given after all. A page has only the demo's own prompt. */
export function openSystemSettings(): Promise<void> {
  return Platform.OS === "web" ? askDemoPermission() : openSettings();
}
