import { field, INSETS, launchPhone, press, user } from "./phone";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, Share, StyleSheet } from "react-native";

const SCREEN_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;

const hostsAbove = (element) =>
  element
    ? [...(typeof element.type === "string" ? [element] : []), ...hostsAbove(element.parent)]
    : [];

/** All the padding between a control and one edge of the screen. */
const clearance = (name, side) =>
  hostsAbove(screen.getByRole("button", { name }).parent)
    .map(({ props }) => StyleSheet.flatten(props.style)?.[side] ?? 0)
    .reduce((sum, padding) => sum + padding);

const goBack = () =>
  Platform.OS === "android"
    ? act(async () => DeviceEventEmitter.emit("hardwareBackPress"))
    : press("Back");

async function showKeyboard(over) {
  const layout = { x: 0, y: 0, width: 390, height: SCREEN_HEIGHT - INSETS.bottom };
  await act(async () => fireEvent(over, "layout", { nativeEvent: { layout }, persist() {} }));
  const endCoordinates = { screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  const event = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
}

let phone;
let lock;

beforeAll(async () => {
  phone = await launchPhone();
  lock = phone.sim.addLock({ hardware_id: "SL-0001" });
  await phone.signIn();
  await press("Add lock");
  await user.press(await screen.findByText("SL-0001"));
  await user.paste(await field("Name"), "Storage A");
  await press("Pair lock");
}, 300_000);

beforeEach(() => press("Add person"));

afterAll(() => phone.close());

test("a paired lock takes a PIN, the share sheet carries it, and a revocation ends it", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  await user.type(await field("Name"), "Dana");
  const pin = screen.getByDisplayValue(/^\d{6}$/);
  expect(pin).toHaveProp("keyboardType", "number-pad");
  await user.paste(pin, "111111");
  expect(screen.getByText(/all digits the same/)).toBeVisible();
  await user.paste(pin, "482 915");
  await press("Save");

  await press("Share");
  expect(screen.getByText("Active")).toBeVisible();
  expect(share).toHaveBeenCalledWith({
    message:
      "Your access code for Storage A: 482915. Valid always.\nAt the door, type the code and press #.",
  });
  expect(await act(async () => lock.keypad("482915"))).toBe(true);

  await press("Revoke");
  await screen.findByText("Revoke access?");
  await user.press(screen.getAllByRole("button", { name: "Revoke" }).at(-1));
  await screen.findByText("Dana can no longer open Storage A");
  expect(await act(async () => lock.keypad("482915"))).toBe(false);
  expect(phone.bluetooth.misuse).toEqual([]);
});

test("the editor stays clear of the notch, home bar and keyboard, and going back asks first", async () => {
  await user.type(await field("Name"), "Dana");
  expect(clearance("Back", "paddingTop")).toBeGreaterThanOrEqual(INSETS.top);
  expect(clearance("Save", "paddingBottom")).toBeGreaterThanOrEqual(INSETS.bottom);
  expect(clearance("Save", "paddingBottom")).toBeLessThan(KEYBOARD_HEIGHT);
  await showKeyboard(screen.getByRole("button", { name: "Save" }));
  await waitFor(() =>
    expect(clearance("Save", "paddingBottom")).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT)
  );

  await goBack();
  await press("Keep editing");
  expect(screen.getByDisplayValue("Dana")).toBeVisible();
  await goBack();
  await press("Discard");
  expect(await screen.findByText("No people added")).toBeVisible();
  expect(screen.queryByDisplayValue("Dana")).toBeNull();
});

test("a person's page gives a new PIN, and shows that the door has it", async () => {
  await user.paste(await field("Name"), "Omar");
  await user.paste(screen.getByDisplayValue(/^\d{6}$/), "591837");
  await press("Save");
  await press(/This person's locks/);
  await press("New PIN");
  await user.paste(await screen.findByDisplayValue(/^\d{6}$/), "730264");
  await press("Save");
  await screen.findByText("Confirmed by 1 of 1 lock");
  expect(await act(async () => [lock.keypad("591837"), lock.keypad("730264")])).toEqual([
    false,
    true,
  ]);
});
