import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { preventScreenCaptureAsync } from "expo-screen-capture";
import { AppState } from "react-native";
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

async function leaveFor(seconds) {
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  await act(async () => listener("background"));
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(async () => listener("active"));
}

beforeEach(() => {
  jest.useFakeTimers();
  setPreferences({ appLock: true, appLockAfterSeconds: 60 });
  getEnrolledLevelAsync.mockResolvedValue(1);
  authenticateAsync.mockResolvedValue({ success: false });
});

test("nothing shows, not even an open dialog, until the owner is recognised", async () => {
  await launch();
  expect(secrets()).toHaveLength(0);
  expect(preventScreenCaptureAsync).toHaveBeenCalled();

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
