import Constants from "expo-constants";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

/** For the list of signed-in devices. On the web it is the browser's name. */
export function deviceName(): string {
  const kind = Platform.select({ ios: "iPhone or iPad", android: "Android device" });
  return Constants.deviceName?.slice(0, 40) || kind || "Web browser";
}
