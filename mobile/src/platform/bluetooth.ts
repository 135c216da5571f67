import { systemClock, type Radio } from "@smartlock/protocol";
import { once } from "es-toolkit";
import { AppState, Linking, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { showToast } from "@/stores/overlayStore";
import { bluetoothPermission } from "./ble/permission";
import { createBleRadio } from "./ble/radio";
import { reportError } from "./crashReports";

function askForLocation(): void {
  showToast("Turn on Location. This version of Android needs it to find locks.", {
    tone: "warning",
    action: {
      label: "Open",
      onPress: () => void Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS"),
    },
  });
}

/** The phone's own radio. There is one, whichever server the app talks to. */
export const openBluetooth: () => Promise<Radio | null> = once(async () => {
  const radio = createBleRadio({
    isAndroid: Platform.OS === "android",
    createManager: () => new BleManager(),
    permission: bluetoothPermission,
    clock: systemClock,
    onLocationOff: askForLocation,
  });
  AppState.addEventListener("change", (state) => {
    radio.setForeground(state !== "background").catch(reportError);
  });
  await radio.setForeground(true);
  return radio;
});
