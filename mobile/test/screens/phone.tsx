// The whole app on a phone whose native modules are stand-ins, with the real server and locks.
import "@testing-library/react-native/dont-cleanup-after-each";
import { systemClock } from "@smartlock/protocol";
import { createApiFake } from "@smartlock/server/fake";
import { Simulator } from "@smartlock/simulator/core";
import { configure, renderAsync, screen, userEvent } from "@testing-library/react-native";
import axios from "axios";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { join } from "node:path";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { random } from "@/platform/random";
import { setPreferences } from "@/stores/preferences";
import { FakeBleManager } from "../../../tests/phone/fakeBleManager";
import "./measuredLists";

// The server's libraries need these two, which resolve to ES modules that Node loads and Jest cannot.
function mockLoadWithNode(name) {
  return process.getBuiltinModule("module").createRequire(__filename)(name);
}
jest.mock("yaml", () => mockLoadWithNode("yaml"));
jest.mock("cookie", () => mockLoadWithNode("cookie"));
jest.mock("react-native-ble-plx", () => ({ BleManager: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Europe/Berlin" }] }));

configure({ asyncUtilTimeout: 20_000 });

export const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const EMAIL = "owner@example.com";
const PASSWORD = "correct horse battery";

export const user = userEvent.setup();
export const press = async (name, role = "button") =>
  user.press(await screen.findByRole(role, { name }));
export const field = (label) => screen.findByLabelText(label);

/** Call it once in a file: the app keeps its one Bluetooth manager in a module. */
export async function launchPhone() {
  const clock = systemClock;
  const openSocket = (url) => api.openSocket(url);
  const sim = new Simulator({ clock, random, openSocket });
  const api = await createApiFake({ clock, random, mailer: sim.mail });
  axios.defaults.adapter = api.adapter;
  globalThis.WebSocket = jest.fn(openSocket);

  const bluetooth = new FakeBleManager({ os: Platform.OS, air: sim.createRadio(), clock });
  await bluetooth.watchAir();
  bluetooth.setAdapter("PoweredOn");
  BleManager.mockReturnValue(bluetooth);
  const allowed = new Set();
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(async (name) => allowed.has(name));
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async (names) => {
    for (const name of names) allowed.add(name);
    return Object.fromEntries(names.map((name) => [name, "granted"]));
  });
  useSafeAreaInsets.mockReturnValue(INSETS);

  setPreferences({ serverAddress: "https://locks.example.com" });
  // Not renderRouter, whose fake timers would stop the server and the locks.
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  await renderAsync(
    <ExpoRoot context={getMockContext(join(__dirname, "../../app"))} location="/" />
  );

  return {
    sim,
    bluetooth,
    async signIn() {
      await user.paste(await field("E-mail"), EMAIL);
      await user.paste(await field("Password"), PASSWORD);
      await press("Sign in");
      const code = await field("Code from the e-mail");
      await user.paste(code, /\b\d{6}\b/.exec(sim.mail.inbox(EMAIL)[0].text)[0]);
      await user.paste(await field("Password once more"), PASSWORD);
      await press("Create account");
    },
    async close() {
      await screen.unmountAsync();
      await bluetooth.stopDeviceScan();
      sim.close();
      await api.server.close();
    },
  };
}
