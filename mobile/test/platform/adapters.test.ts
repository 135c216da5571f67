import { toHex, toUtf8 } from "@smartlock/protocol";
import * as Notifications from "expo-notifications";
import { PermissionsAndroid, Platform, Share } from "react-native";
import { bluetoothPermission } from "@/platform/ble/permission";
import { notify } from "@/platform/notifications";
import { scrypt } from "@/platform/scrypt";
import { parseServerAddress } from "@/platform/server";
import { shareMessage } from "@/platform/share";
import { usePreferences } from "@/stores/preferences";

beforeEach(() => {
  jest.clearAllMocks();
  usePreferences.setState(usePreferences.getInitialState());
});

describe("scrypt", () => {
  test("gives RFC 7914's value", async () => {
    const cost = { N: 1024, r: 8, p: 16, dkLen: 16 };
    const key = await scrypt(toUtf8("password"), toUtf8("NaCl"), cost);
    expect(toHex(key)).toBe("fdbabe1c9d3472007856e7190d01e9fe");
  });

  test("is not stopped by the default memory limit at the sign-in cost", async () => {
    const key = await scrypt(toUtf8("a"), toUtf8("b"), { N: 2 ** 16, r: 8, p: 2, dkLen: 64 });
    expect(key).toHaveLength(64);
  });
});

describe("low-battery notices", () => {
  const notice = (lock_id) => ({ lock_id, title: "Low battery", body: "15%" });

  test("the channel exists before the prompt, or Android 13 would show none", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    expect(await notify(notice("a"))).toBe(true);
    const [channelAt] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptAt] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelAt).toBeLessThan(promptAt);
    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content.body).toBe("15%");
  });

  test("a user who says no is asked once, and nothing counts as shown", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await Promise.all(["a", "b"].map(notice).map(notify))).toEqual([false, false]);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

test("a dismissed share sheet does not count as shared", async () => {
  const sheet = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  expect(await shareMessage("Your access code")).toBe(false);
  expect(sheet).toHaveBeenCalledWith({ message: "Your access code" });
  sheet.mockResolvedValue({ action: Share.sharedAction });
  expect(await shareMessage("Your access code")).toBe(true);
});

describe("Bluetooth permission", () => {
  if (Platform.OS === "ios") {
    test("the manager, which prompts, waits until the user has asked for Bluetooth", async () => {
      expect(await bluetoothPermission.check()).toBe(false);
      await bluetoothPermission.request();
      expect(await bluetoothPermission.check()).toBe(true);
    });
    return;
  }
  test.each([
    [30, ["ACCESS_FINE_LOCATION"]],
    [31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
  ])("API level %i needs all of %j", async (level, names) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(level);
    const wanted = names.map((name) => `android.permission.${name}`);
    const answers = Object.fromEntries(wanted.map((name) => [name, "granted"]));
    const prompt = jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue(answers);
    expect(await bluetoothPermission.request()).toBe(true);
    expect(prompt).toHaveBeenCalledWith(wanted);
    prompt.mockResolvedValue({ ...answers, [wanted.at(-1)]: "never_ask_again" });
    expect(await bluetoothPermission.request()).toBe(false);
  });
});

describe("the server's address", () => {
  afterEach(() => (global.__DEV__ = true));

  test.each([" Locks.Example.com ", "HTTPS://locks.example.com/", "locks.example.com:443/api"])(
    "%j is cleaned",
    (typed) => expect(parseServerAddress(typed)).toBe("https://locks.example.com")
  );

  test.each(["", "two words", "https://", "ann@example.com", "ftp://example.com"])(
    "%j is refused",
    (typed) => expect(() => parseServerAddress(typed)).toThrow(/address/)
  );

  test("plain HTTP passes only in development", () => {
    expect(parseServerAddress("http://localhost:8787")).toBe("http://localhost:8787");
    global.__DEV__ = false;
    expect(() => parseServerAddress("http://localhost:8787")).toThrow("https://");
  });
});
