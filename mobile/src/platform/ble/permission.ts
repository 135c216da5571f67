import { PermissionsAndroid, Platform, type Permission } from "react-native";
import { setPreferences, usePreferences } from "@/stores/preferences";
import type { BluetoothPermission } from "./radio";

const ANDROID_12 = 31;

function androidPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12
    ? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
    : ["android.permission.ACCESS_FINE_LOCATION"];
}

const android: BluetoothPermission = {
  async check() {
    const held = await Promise.all(
      androidPermissions().map((name) => PermissionsAndroid.check(name))
    );
    return held.every(Boolean);
  },
  async request() {
    const answers = await PermissionsAndroid.requestMultiple(androidPermissions());
    return androidPermissions().every((name) => answers[name] === "granted");
  },
};

// iOS asks when the manager is first built, and the manager's state then carries the answer.
const ios: BluetoothPermission = {
  check: async () => usePreferences.getState().bluetoothAsked,
  async request() {
    setPreferences({ bluetoothAsked: true });
    return true;
  },
};

export const bluetoothPermission = Platform.OS === "android" ? android : ios;
