import { Share } from "react-native";
import { showSystemSheet } from "./systemSheet";

/** False when the sheet was dismissed. Android cannot tell, and always gives true. */
export async function shareMessage(message: string, _contact?: string | null): Promise<boolean> {
  return (await showSystemSheet(() => Share.share({ message })))?.action === Share.sharedAction;
}
