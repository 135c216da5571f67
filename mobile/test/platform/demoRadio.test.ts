import { createClient } from "@smartlock/client";
import { openLink, systemClock } from "@smartlock/protocol";
import { Simulator } from "@smartlock/simulator/core";
import axios from "axios";
import { openBluetooth } from "@/platform/bluetooth";
import { withDemoControls } from "@/platform/demoRadio";
import { openClient } from "@/platform/openClient";
import { random } from "@/platform/random";
import { useOverlays } from "@/stores/overlayStore";
import { setPreferences, usePreferences } from "@/stores/preferences";

jest.mock("@smartlock/client", () => ({ createClient: jest.fn() }));
jest.mock("axios", () => ({ get: jest.fn() }));
jest.mock("@/platform/ble/permission", () => ({
  bluetoothPermission: { check: async () => false },
}));
jest.mock("@/platform/device", () => ({ deviceName: () => "Phone", deviceTimeZone: () => "UTC" }));

beforeEach(() => usePreferences.setState(usePreferences.getInitialState()));
afterEach(() => (global.__DEV__ = true));

test("the demo's radio reaches nothing without permission, or while switched off", async () => {
  const simulator = new Simulator({ clock: systemClock, random });
  const { hardwareId } = simulator.addLock();
  const radio = withDemoControls(simulator.createRadio());
  const inRange = new Set();
  await radio.scan({
    found: (advert) => inRange.add(advert.hardware_id),
    lost: (id) => inRange.delete(id),
  });
  expect([radio.state(), inRange.size]).toEqual(["permission_needed", 0]);

  const asking = radio.requestPermission();
  useOverlays.getState().question.answer(true);
  expect([await asking, inRange.size]).toEqual(["on", 1]);

  const link = await openLink(radio, hardwareId, systemClock);
  setPreferences({ demoBluetoothOn: false });
  expect(inRange.size).toBe(0);
  await expect(link.exchange(Uint8Array.of(1))).rejects.toMatchObject({ code: "dropped" });
  await expect(radio.connect(hardwareId, {})).rejects.toMatchObject({ code: "out_of_range" });
  simulator.close();
});

describe("the choice of radio", () => {
  async function usesRealBluetooth() {
    await openClient("https://locks.example.com");
    return createClient.mock.lastCall[0].radio === (await openBluetooth());
  }

  test("a development build takes a demo's simulator, also when it next starts offline", async () => {
    axios.get.mockResolvedValue({ data: { demo: {} } });
    expect(await usesRealBluetooth()).toBe(false);
    axios.get.mockRejectedValue(new Error("offline"));
    expect(await usesRealBluetooth()).toBe(false);
    axios.get.mockResolvedValue({ data: {} });
    expect(await usesRealBluetooth()).toBe(true);
  });

  test("a release build never does", async () => {
    global.__DEV__ = false;
    setPreferences({ demo: {} });
    axios.get.mockResolvedValue({ data: { demo: {} } });
    expect(await usesRealBluetooth()).toBe(true);
    expect(usePreferences.getState().demo).toBeNull();
  });
});
