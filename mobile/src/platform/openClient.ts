import { sha256 } from "@noble/hashes/sha2.js";
import { createClient, type Client } from "@smartlock/client";
import {
  createRemoteRadio,
  systemClock,
  toHex,
  toUtf8,
  type OpenSocket,
} from "@smartlock/protocol";
import { Platform } from "react-native";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { openBluetooth } from "./bluetooth";
import { reportError } from "./crashReports";
import { withDemoControls } from "./demoRadio";
import { deviceName, deviceTimeZone } from "./device";
import { notify } from "./notifications";
import { canCheckOwner, checkOwner } from "./ownerCheck";
import { random } from "./random";
import { scrypt } from "./scrypt";
import { openSecrets } from "./secrets";
import { probeServer } from "./server";
import { openStorage } from "./storage";

const openSocket: OpenSocket = (url) => new WebSocket(url);

/** A release build on a phone uses real Bluetooth, whatever a server says. */
async function isDemo(server: string): Promise<boolean> {
  const remembered = usePreferences.getState().demo;
  const maySimulate = Platform.OS === "web" || __DEV__;
  const demo = maySimulate ? await probeServer(server).catch(() => remembered) : null;
  setPreferences({ demo });
  return demo !== null;
}

/** Not yet started. Each server has its own storage and keys, so none sees another's token. */
export async function openClient(server: string): Promise<Client> {
  const scope = toHex(sha256(toUtf8(server))).slice(0, 12);
  const [storage, secrets, demo] = await Promise.all([
    openStorage(scope),
    openSecrets(scope),
    isDemo(server),
  ]);
  const simulator = demo
    ? createRemoteRadio({ url: `${server}/sim`, openSocket, clock: systemClock })
    : null;
  const client = createClient({
    server,
    deviceName: deviceName(),
    timeZone: deviceTimeZone(),
    storage,
    secrets,
    radio: simulator ? withDemoControls(simulator) : await openBluetooth(),
    clock: systemClock,
    random,
    scrypt,
    openSocket,
    notify,
    screenLock: { isSet: canCheckOwner, ask: checkOwner },
    onError: reportError,
  });
  return { ...client, stop: () => client.stop().finally(() => simulator?.close()) };
}
