import { router } from "expo-router";
import type { ReactElement } from "react";
import { ServerAddressRow } from "@/components/shell/ServerAddressRow";
import { Button, Card, Expander, ListRow, Screen, SelectField } from "@/components/ui";
import { APP_NAME, APP_VERSION } from "@/constants/app";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { LOOKS } from "@/themes";
import { AccountCard } from "./AccountCard";
import { AppLockCard } from "./AppLockCard";
import { BlockedOwners } from "./BlockedOwners";
import { DeviceList } from "./DeviceList";
import { SignOutButton } from "./SignOutButton";

export function SettingsScreen(): ReactElement {
  const look = usePreferences((preferences) => preferences.look);
  return (
    <Screen title="Settings" back scroll>
      <AccountCard />
      <Expander icon="phone-portrait" title="Devices">
        <DeviceList />
      </Expander>
      <Card>
        <ListRow
          icon="alert-circle"
          label="I lost a phone"
          detail="Shut it out of your account and your doors"
          onPress={() => router.push("/lost-phone")}
        />
      </Card>
      <AppLockCard />
      <Expander icon="ban" title="Blocked owners">
        <BlockedOwners />
      </Expander>
      <Expander icon="color-palette" title="Appearance">
        <SelectField
          label="Look"
          options={LOOKS}
          value={look}
          onChange={(chosen) => setPreferences({ look: chosen })}
        />
      </Expander>
      <Expander icon="information-circle" title="About">
        <ListRow label={APP_NAME} detail={`Version ${APP_VERSION}`} />
        <ServerAddressRow />
        <ListRow label="Privacy policy" onPress={() => router.push("/privacy")} />
      </Expander>
      <SignOutButton />
      <Button
        label="Delete account"
        variant="quiet"
        onPress={() => router.push("/delete-account")}
      />
    </Screen>
  );
}
