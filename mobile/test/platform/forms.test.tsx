import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { useState } from "react";
import { DeviceEventEmitter, Modal, Platform } from "react-native";
import {
  Button,
  DateTimeField,
  Dialog,
  OverlayHost,
  Screen,
  TextField,
  useLeaveGuard,
} from "@/components/ui";

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

test("a picked time comes back as it was shown, though the phone's zone may skip it", async () => {
  const onChange = jest.fn();
  const picked = new Date("2027-03-14T02:30Z");
  const shown = [];
  if (Platform.OS === "android") {
    jest.spyOn(DateTimePickerAndroid, "open").mockImplementation((picker) => {
      shown.push(picker);
      picker.onChange({ type: "set" }, picked);
    });
  }
  render(<DateTimeField label="From" value="2027-03-13T15:00" onChange={onChange} />);
  await press("From: Sat 13 Mar 2027, 15:00");
  if (Platform.OS === "ios") {
    shown.push(screen.UNSAFE_getByType(DateTimePicker).props);
    act(() => shown[0].onChange({ type: "set" }, picked));
    await press("Done");
  }

  const modes = Platform.select({ ios: ["datetime"], android: ["date", "time"] });
  expect(shown.map(({ mode }) => mode)).toEqual(modes);
  expect(shown[0]).toMatchObject({ timeZoneName: "UTC", value: new Date("2027-03-13T15:00Z") });
  expect(onChange.mock.calls).toEqual([["2027-03-14T02:30"]]);
});

describe("leaving a form", () => {
  function Form() {
    const [name, setName] = useState("");
    const release = useLeaveGuard(name !== "");
    return (
      <Screen title="Form" back>
        <TextField label="Name" value={name} onChangeText={setName} />
        <Button label="Save" onPress={() => (release(), router.back())} />
      </Screen>
    );
  }

  function openAndType(text) {
    const app = renderRouter({
      _layout: () => (
        <>
          <Stack />
          <OverlayHost />
        </>
      ),
      index: () => <Screen title="Home" />,
      form: Form,
    });
    act(() => router.push("/form"));
    fireEvent.changeText(screen.getByLabelText("Name"), text);
    return app;
  }

  test("typed text is not lost without a question", async () => {
    const app = openAndType("Ann");
    await press("Back");
    await press("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ann");
    await press("Back");
    await press("Discard");
    expect(app.getPathname()).toBe("/");
  });

  test.each([
    ["", "Back"],
    ["Ann", "Save"],
  ])("with %j typed, %s asks nothing", async (text, button) => {
    const app = openAndType(text);
    await press(button);
    expect(app.getPathname()).toBe("/");
  });
});

if (Platform.OS === "android") {
  test("cancelling the time after picking the day changes nothing", async () => {
    const onChange = jest.fn();
    // The library hands back the starting value with a dismissal.
    jest.spyOn(DateTimePickerAndroid, "open").mockImplementation((picker) => {
      picker.onChange({ type: picker.mode === "date" ? "set" : "dismissed" }, picker.value);
    });
    render(<DateTimeField label="From" value="2027-03-13T15:00" onChange={onChange} />);
    await press("From: Sat 13 Mar 2027, 15:00");
    expect(onChange).not.toHaveBeenCalled();
  });

  test("Android's Back goes one step back within a screen, as its arrow does", () => {
    function Steps() {
      const [step, setStep] = useState(2);
      return <Screen title={`Step ${step}`} back={step === 1 || (() => setStep(1))} />;
    }
    const app = renderRouter({ index: () => <Screen title="Home" />, steps: Steps });
    act(() => router.push("/steps"));
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    expect(screen.getByText("Step 1")).toBeOnTheScreen();
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    expect(app.getPathname()).toBe("/");
  });

  test("Android's Back closes a dialog", () => {
    const onClose = jest.fn();
    render(<Dialog title="Sort locks" onClose={onClose} />);
    screen.UNSAFE_getByType(Modal).props.onRequestClose();
    expect(onClose).toHaveBeenCalled();
  });
}
