import { openSystemSettings } from "@/platform/systemSettings";
import type { Offer } from "@/stores/overlayStore";
import { useAction } from "./useAction";
import { useClient, useClientState } from "./useClient";

interface Obstacle {
  title: string;
  /** What to do about it. */
  advice: string;
  action?: Offer;
}

/** What keeps this device from using Bluetooth, or null. */
export function useBluetoothObstacle(): Obstacle | null {
  const client = useClient();
  const radio = useClientState((state) => state.radio);
  const request = useAction(() => client.pairing.requestBluetooth());
  const openSettings = useAction(openSystemSettings);

  switch (radio) {
    case "on":
      return null;
    case "permission_needed":
      return {
        title: "Allow Bluetooth",
        advice: "It does not use your location.",
        action: { label: "Allow Bluetooth", onPress: request.run },
      };
    case "permission_denied":
      return {
        title: "Bluetooth is not allowed",
        advice: "Allow it for this app in the system settings.",
        action: { label: "Open settings", onPress: openSettings.run },
      };
    case "off":
      return { title: "Bluetooth is off", advice: "Turn it on to carry on." };
    case "unsupported":
      return {
        title: "Bluetooth is not available here",
        advice: "Use the app on a phone or tablet for this.",
      };
  }
}
