import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import { MaskedPin } from "@/components/grants/MaskedPin";

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const isShown = () => screen.queryByText("482915") !== null;

test("a PIN shows only after the screen lock, which is asked for again after a minute", async () => {
  jest.useFakeTimers();
  authenticateAsync.mockResolvedValue({ success: false });
  render(<MaskedPin pin="482915" />);
  await press("Show PIN");
  expect(isShown()).toBe(false);

  authenticateAsync.mockResolvedValueOnce({ success: true });
  await press("Show PIN");
  await press("Hide PIN");
  await press("Show PIN");
  expect([isShown(), authenticateAsync.mock.calls.length]).toEqual([true, 2]);

  await press("Hide PIN");
  jest.setSystemTime(Date.now() + 60_000);
  await press("Show PIN");
  expect(isShown()).toBe(false);
});
