import type { Gateway } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { FormProblem } from "@/components/forms/FormProblem";
import { Banner, Button, Screen, useLeaveGuard, useToast } from "@/components/ui";
import { BluetoothNotice } from "@/components/unlock/BluetoothNotice";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { NO_WIFI, WifiFields } from "./WifiFields";

interface Props {
  gateway: Gateway;
  onClose: () => void;
}

export function ChangeWifi({ gateway: { name, hardware_id }, onClose }: Props): ReactElement {
  const { gateways, store } = useClient();
  const toast = useToast();
  const [wifi, setWifi] = useState(NO_WIFI);
  const isReady = useClientState(({ nearby }) => nearby.get(hardware_id)?.setup ?? false);
  const typed = wifi.ssid + wifi.password !== "";
  useLeaveGuard(typed);

  const connect = useAction(
    async () => {
      const id = await gateways.setUp({ hardware_id, ...wifi, lock_ids: [] });
      const linked = [...store.getState().locks.values()].filter((it) => it.gateway_id === id);
      toast(`${name} is on ${wifi.ssid}, and serves ${countOf(linked.length, "lock")}`);
      onClose();
    },
    { inline: true }
  );

  return (
    <Screen
      title="Change Wi-Fi"
      subtitle={name}
      back={typed || onClose}
      scroll
      footer={
        <>
          <FormProblem error={connect.error} fields={["ssid", "password"]} />
          <Button label="Connect" disabled={!isReady} busy={connect.busy} onPress={connect.run} />
        </>
      }
    >
      <BluetoothNotice purpose="to give the gateway your Wi-Fi" />
      {isReady || connect.busy ? (
        <Banner tone="success" message="The gateway is ready. It keeps its name and its locks." />
      ) : (
        <Banner
          title="Stand next to the gateway and press its button"
          message="It then forgets its old Wi-Fi. It keeps its name and its locks."
        />
      )}
      <WifiFields value={wifi} onChange={setWifi} error={connect.error} />
    </Screen>
  );
}
