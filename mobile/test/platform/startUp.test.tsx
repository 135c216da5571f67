import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createStore } from "zustand";
import { CrashBoundary } from "@/components/shell/CrashBoundary";
import { Text } from "@/components/ui";
import { DataProvider } from "@/context/DataProvider";
import { reportError } from "@/platform/crashReports";
import { openClient } from "@/platform/openClient";
import { setPreferences } from "@/stores/preferences";

jest.mock("@/platform/openClient", () => ({ openClient: jest.fn() }));
jest.mock("@/platform/crashReports", () => ({ reportError: jest.fn(), setCrashAccount() {} }));
jest.mock("axios", () => ({ get: async () => ({ data: {} }) }));

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

function nextClientStarts(phase) {
  const store = createStore(() => ({ phase: "loading" }));
  const client = {
    store,
    start: async () => store.setState({ phase }),
    stop: jest.fn(async () => {}),
    setForeground: jest.fn(),
  };
  openClient.mockResolvedValueOnce(client);
  return client;
}

async function launch() {
  render(
    <DataProvider>
      <Text>The screens</Text>
    </DataProvider>
  );
  await act(async () => {});
}

beforeEach(() => setPreferences({ serverAddress: "https://locks.example.com" }));

test("a build that names no server asks for one, and says what is wrong with it", async () => {
  setPreferences({ serverAddress: null });
  nextClientStarts("signed_out");
  await launch();
  await press("Connect");
  expect(screen.getByText("Enter an address such as locks.example.com.")).toBeVisible();

  fireEvent.changeText(screen.getByLabelText("Server address"), "doors.example.org");
  await press("Connect");
  expect(openClient).toHaveBeenLastCalledWith("https://doors.example.org");
  expect(screen.getByText("The screens")).toBeVisible();
});

test("unreadable storage is reported, never shown as an empty account", async () => {
  const first = nextClientStarts("unreadable");
  await launch();
  expect(screen.getByText(/could not be read/)).toBeVisible();
  expect(screen.queryByText("The screens")).toBeNull();

  nextClientStarts("ready");
  await press("Try again");
  expect(first.stop).toHaveBeenCalled();
  expect(screen.getByText("The screens")).toBeVisible();
});

test("the client hears of leaving and returning, but not of a passing system prompt", async () => {
  const client = nextClientStarts("ready");
  await launch();
  const [, listener] = AppState.addEventListener.mock.lastCall;
  for (const state of ["inactive", "background", "active"]) listener(state);
  expect(client.setForeground.mock.calls).toEqual([[false], [true]]);
});

test("a screen that crashes is reported, and can be tried again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const draw = jest.fn(() => {
    throw new TypeError("broken");
  });
  const Broken = () => draw();
  render(
    <CrashBoundary>
      <Broken />
    </CrashBoundary>
  );
  expect(reportError).toHaveBeenCalledWith(expect.any(TypeError));

  draw.mockReturnValue(<Text>Mended</Text>);
  await press("Try again");
  expect(screen.getByText("Mended")).toBeVisible();
});
