import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { window } from "expo-screen-capture/build/ExpoScreenCapture";
import { AppState, BackHandler, DeviceEventEmitter, Platform } from "react-native";
import { Dialog, Text } from "@/components/ui";
import { AppLockGate } from "@/context/AppLockGate";
import { setPreferences } from "@/stores/preferences";

const secrets = () => screen.queryAllByText(/482915/);

async function launch() {
  render(
    <AppLockGate>
      <Text>PIN 482915</Text>
      <Dialog title="New PIN" message="482915" onClose={() => {}} />
    </AppLockGate>
  );
  await act(async () => {});
}

const tell = (state) => AppState.addEventListener.mock.calls.forEach(([, on]) => on(state));

async function leaveFor(seconds) {
  await act(async () => tell("background"));
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(async () => tell("active"));
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  setPreferences({ appLock: true, appLockAfterSeconds: 60, screenshotsPermitted: false });
  getEnrolledLevelAsync.mockResolvedValue(1);
  authenticateAsync.mockResolvedValue({ success: false });
});

test("nothing shows, not even an open dialog, until the owner is recognised", async () => {
  await launch();
  expect(secrets()).toHaveLength(0);
  expect(window.isSecure).toBe(true);

  authenticateAsync.mockResolvedValue({ success: true });
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Open the app" })));
  expect(secrets()).toHaveLength(2);
});

test.each([
  [59, 2],
  [60, 0],
  [-3600, 0],
])("after %i seconds away, %i secrets show", async (seconds, shown) => {
  authenticateAsync.mockResolvedValueOnce({ success: true });
  await launch();
  await leaveFor(seconds);
  expect(secrets()).toHaveLength(shown);
});

test("removing the device's screen lock does not shut the owner out", async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);
  await launch();
  expect(secrets()).toHaveLength(2);
});

test("the passcode prompt, which sends the app to the background, is not a time away", async () => {
  let answer;
  authenticateAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await launch();
  await act(async () => tell("background"));
  jest.setSystemTime(Date.now() + 90_000);
  await act(async () => answer({ success: true }));
  await act(async () => tell("active"));
  expect(secrets()).toHaveLength(2);
});

test("screenshots follow the setting, both ways", async () => {
  await launch();
  for (const screenshotsPermitted of [true, false, true]) {
    await act(async () => setPreferences({ screenshotsPermitted }));
    expect(window.isSecure).toBe(!screenshotsPermitted);
  }
});

if (Platform.OS === "android") {
  test("screenshots are blocked again in each new activity", async () => {
    for (let activity = 0; activity < 3; activity++) {
      window.isSecure = false;
      await launch();
      expect(window.isSecure).toBe(true);
      screen.unmount();
    }
  });

  test("Back leaves the locked app, and does not reach the screens under it", async () => {
    const exit = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
    const navigator = jest.fn(() => true);
    BackHandler.addEventListener("hardwareBackPress", navigator);
    await launch();
    DeviceEventEmitter.emit("hardwareBackPress");
    expect([exit.mock.calls.length, navigator.mock.calls.length]).toEqual([1, 0]);
  });
}
