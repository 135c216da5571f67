import { parseServerAddress, probeServer, SERVER_IS_FIXED, serverInUse } from "@/platform/server";
import { setPreferences, usePreferences } from "@/stores/preferences";

interface ServerAddress {
  /** Null until one is chosen, in a build that names none. */
  address: string | null;
  editable: boolean;
  /** Rejects with a Refusal unless a server answers there. Each server's data is kept apart. */
  change: (text: string) => Promise<void>;
}

async function change(text: string): Promise<void> {
  const serverAddress = parseServerAddress(text);
  await probeServer(serverAddress);
  if (serverAddress === serverInUse(usePreferences.getState().serverAddress)) return;
  setPreferences({ serverAddress, demo: null });
}

export function useServerAddress(): ServerAddress {
  const chosen = usePreferences((preferences) => preferences.serverAddress);
  return { address: serverInUse(chosen), editable: !SERVER_IS_FIXED, change };
}
