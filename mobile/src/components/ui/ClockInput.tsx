import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { useTheme } from "@/themes";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { ValueButton } from "./SelectField";

export interface ClockInputProps {
  mode: "datetime" | "date" | "time";
  label: string;
  /** Zone-free text: "2027-03-13T15:00", "2027-03-13" or "15:00". Empty when not set. */
  value: string;
  onChange: (value: string) => void;
  invalid: boolean;
}

type Mode = ClockInputProps["mode"];

/** Where each mode's text lies in an ISO timestamp. */
const SPANS = { datetime: [0, 16], date: [0, 10], time: [11, 16] } as const;

// The pickers run in UTC. The door's zone may not be the phone's, whose daylight saving would
// otherwise move or refuse a time that exists at the door.
const timeZoneName = "UTC";

function toPickerDate(mode: Mode, value: string): Date {
  const now = format(new Date(), "yyyy-MM-dd'T'HH':00'");
  const start = SPANS[mode][0];
  return new Date(`${now.slice(0, start)}${value}${now.slice(start + value.length)}:00Z`);
}

function describe(mode: Mode, value: string): string {
  if (mode === "time") return value;
  const day = format(new Date(`${value.slice(0, 10)}T12:00`), "EEE d MMM yyyy");
  return mode === "date" ? day : `${day}, ${value.slice(11)}`;
}

function askAndroid(mode: "date" | "time", value: Date, onPicked: (date: Date) => void): void {
  DateTimePickerAndroid.open({
    mode,
    value,
    timeZoneName,
    onChange: (event, date) => event.type === "set" && date && onPicked(date),
  });
}

export function ClockInput(props: ClockInputProps): ReactElement {
  const { mode, label, value, onChange, invalid } = props;
  const { dark } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);

  function choose(date: Date): void {
    setDraft(null);
    onChange(date.toISOString().slice(...SPANS[mode]));
  }

  function open(): void {
    const start = toPickerDate(mode, value);
    if (Platform.OS !== "android") setDraft(start);
    else if (mode !== "datetime") askAndroid(mode, start, choose);
    else askAndroid("date", start, (day) => askAndroid("time", day, choose));
  }

  return (
    <>
      <ValueButton
        label={label}
        text={value ? describe(mode, value) : undefined}
        placeholder="Not set"
        icon={mode === "time" ? "time-outline" : "calendar-outline"}
        invalid={invalid}
        onPress={open}
      />
      {draft && (
        <Dialog
          title={label}
          onClose={() => setDraft(null)}
          actions={
            <>
              <Button label="Cancel" variant="outline" grow onPress={() => setDraft(null)} />
              <Button label="Done" grow onPress={() => choose(draft)} />
            </>
          }
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={draft}
            timeZoneName={timeZoneName}
            themeVariant={dark ? "dark" : "light"}
            onChange={(_, date) => date && setDraft(date)}
          />
        </Dialog>
      )}
    </>
  );
}
