import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Expander, ListRow, SelectField, SwitchRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { APP_LOCK_DELAYS, useAppLock } from "@/hooks/useAppLock";
import { setPreferences, usePreferences } from "@/stores/preferences";

export function AppLockCard(): ReactElement {
  const appLock = useAppLock();
  const toggle = useAction(appLock.setEnabled);
  const capturable = usePreferences((preferences) => preferences.screenshotsPermitted);
  return (
    <Expander icon="shield-checkmark" title="Privacy">
      {appLock.available ? (
        <SwitchRow
          label="App lock"
          detail="Ask for your face, fingerprint or passcode"
          value={appLock.enabled}
          onChange={toggle.run}
        />
      ) : (
        <ListRow label="App lock" detail="Needs a phone or tablet with a screen lock" value="Off" />
      )}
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
          onChange={(allowed) => setPreferences({ screenshotsPermitted: allowed })}
        />
      )}
    </Expander>
  );
}
