import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Platform, Share, View } from "react-native";
import { Dialog, OverlayHost, TextField } from "@/components/ui";
import { shareMessage } from "@/platform/share";
import { ask, showToast } from "@/stores/overlayStore";

const mockPresenter = { isClosing: false };

// iOS drops a view controller that is presented while another closes, and tells nobody.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const React = require("react");
  function Modal({ visible, children }) {
    const [isPresented, setPresented] = React.useState(false);
    React.useLayoutEffect(() => {
      if (!visible) return;
      setPresented(!mockPresenter.isClosing);
      return () => {
        mockPresenter.isClosing = require("react-native").Platform.OS === "ios";
      };
    }, [visible]);
    return visible && isPresented ? children : null;
  }
  return { __esModule: true, default: Modal };
});

const onIos = Platform.OS === "ios" ? test : () => {};
const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const dialog = (title) => <Dialog key={title} title={title} onClose={() => {}} />;

beforeEach(() => (mockPresenter.isClosing = false));

test("a dialog that takes another's place is shown", () => {
  render(dialog("Recovery key"), { wrapper: View });
  screen.rerender(dialog("Your recovery key"));
  expect(screen.getByText("Your recovery key")).toBeOnTheScreen();
});

test("an offer to undo waits until the dialog has closed", async () => {
  const app = (open) => (
    <>
      {open && dialog("Update who has access?")}
      <OverlayHost />
    </>
  );
  const onPress = jest.fn();
  render(app(true), { wrapper: View });
  act(() => showToast("Moved 1 lock", { afterDialogs: true, action: { label: "Undo", onPress } }));
  expect(screen.queryByText("Undo")).toBeNull();
  screen.rerender(app(false));
  await press("Undo");
  expect(onPress).toHaveBeenCalled();
});

test("the share sheet opens straight after a question", async () => {
  jest.spyOn(Share, "share").mockImplementation(async () => ({
    action: mockPresenter.isClosing ? "never shown" : Share.sharedAction,
  }));
  render(<OverlayHost />);
  let answered;
  act(() => void (answered = ask({ title: "Share it now?", confirmLabel: "Share anyway" })));
  await press("Share anyway");
  expect((await answered) && (await shareMessage("482915"))).toBe(true);
});

onIos("a dialog makes way for a sheet, and returns though the sheet's end is untold", async () => {
  let closeSheet;
  jest.spyOn(Share, "share").mockImplementation(() => new Promise((end) => (closeSheet = end)));
  render(
    <>
      {dialog("Your recovery key")}
      <OverlayHost />
    </>
  );
  for (const end of [() => act(async () => closeSheet({})), () => press("Continue")]) {
    await act(async () => void shareMessage("key"));
    expect(screen.queryByText("Your recovery key")).toBeNull();
    await end();
    expect(screen.getByText("Your recovery key")).toBeOnTheScreen();
  }
});

onIos("the app switcher shows no dialog, and what was typed is there afterwards", () => {
  const become = (state) =>
    act(() => {
      AppState.currentState = state;
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
    });
  render(
    <Dialog title="New PIN" onClose={() => {}}>
      <TextField label="PIN" />
    </Dialog>
  );
  fireEvent.changeText(screen.getByLabelText("PIN"), "482915");
  become("inactive");
  expect(screen.queryByText("New PIN")).toBeNull();
  become("active");
  expect(screen.getByDisplayValue("482915")).toBeOnTheScreen();
});
