import { Platform } from "react-native";
import { useOverlays } from "@/stores/overlayStore";

/**
 * Opens a share sheet or a picker, with our dialogs out of its way. iOS does not report every way
 * of closing one, so the user can also go back to the dialog by hand, which resolves to null.
 */
export async function showSystemSheet<Result>(show: () => Promise<Result>): Promise<Result | null> {
  if (Platform.OS !== "ios" || useOverlays.getState().layers.length === 0) return show();
  return new Promise<Result | null>((resolve, reject) => {
    useOverlays.setState({ leaveSheet: () => resolve(null) });
    show().then(resolve, reject);
  }).finally(() => useOverlays.setState({ leaveSheet: null }));
}
