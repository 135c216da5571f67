import type { ReactElement } from "react";
import { Screen, Text } from "@/components/ui";
import { APP_NAME } from "@/constants/app";
import { ServerAddressForm } from "./ServerAddressForm";

/** The first screen of a build that names no server. */
export function ChooseServer(): ReactElement {
  return (
    <Screen title="Welcome" scroll>
      <Text tone="secondary">{`${APP_NAME} keeps your account on your organisation's own server.`}</Text>
      <ServerAddressForm />
    </Screen>
  );
}
