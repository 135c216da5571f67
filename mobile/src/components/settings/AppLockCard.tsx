import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Expander, SelectField, SwitchRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { APP_LOCK_DELAYS, useAppLock } from "@/hooks/useAppLock";
import { setPreferences, usePreferences } from "@/stores/preferences";

export function AppLockCard(): ReactElement {
  const appLock = useAppLock();
  const toggle = useAction(appLock.setEnabled);
  const capturable = usePreferences((preferences) => preferences.allowScreenCapture);
  return (
    <Expander icon="shield-checkmark" title="Privacy">
      <SwitchRow
        label="App lock"
        detail={
          appLock.available
            ? "Ask for your face, fingerprint or passcode"
            : "Needs a phone or tablet with a screen lock"
        }
        value={appLock.enabled}
        disabled={!appLock.available}
        onChange={toggle.run}
      />
      {appLock.enabled && (
        <SelectField
          label="Lock the app"
          options={APP_LOCK_DELAYS}
          value={appLock.afterSeconds}
          onChange={appLock.setAfterSeconds}
        />
      )}
      {Platform.OS !== "web" && (
        <SwitchRow
          label="Allow screenshots"
          detail="They can show PINs"
          value={capturable}
          onChange={(allowed) => setPreferences({ allowScreenCapture: allowed })}
        />
      )}
    </Expander>
  );
}
