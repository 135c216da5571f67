import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/stores/overlayStore";

/** Copies `text`, and says in a toast whether `what` (such as "PIN") was copied. */
export async function copyText(what: string, text: string): Promise<boolean> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(`${what} copied`);
  else showToast(`${what} could not be copied`, { tone: "danger" });
  return copied;
}
