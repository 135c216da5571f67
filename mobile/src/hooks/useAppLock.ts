import { useEffect, useState } from "react";
import { reportError } from "@/platform/crashReports";
import { canCheckOwner, checkOwner } from "@/platform/ownerCheck";
import { setPreferences, usePreferences } from "@/stores/preferences";

export const APP_LOCK_DELAYS = [
  { value: 0, label: "At once" },
  { value: 60, label: "After 1 minute" },
  { value: 300, label: "After 5 minutes" },
  { value: 900, label: "After 15 minutes" },
];

interface AppLock {
  /** False on a device with no screen lock, and in a browser. */
  available: boolean;
  enabled: boolean;
  /** Changes nothing unless the device's owner confirms. */
  setEnabled: (enabled: boolean) => Promise<void>;
  afterSeconds: number;
  setAfterSeconds: (seconds: number) => void;
}

async function setEnabled(appLock: boolean): Promise<void> {
  const prompt = appLock ? "Turn on the app lock" : "Turn off the app lock";
  if (await checkOwner(prompt)) setPreferences({ appLock });
}

export function useAppLock(): AppLock {
  const enabled = usePreferences((preferences) => preferences.appLock);
  const afterSeconds = usePreferences((preferences) => preferences.appLockAfterSeconds);
  const [available, setAvailable] = useState(false);

  useEffect(() => {
    canCheckOwner().then(setAvailable, reportError);
  }, []);

  return {
    available,
    enabled: enabled && available,
    setEnabled,
    afterSeconds,
    setAfterSeconds: (appLockAfterSeconds) => setPreferences({ appLockAfterSeconds }),
  };
}
