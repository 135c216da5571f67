import type { ReactElement } from "react";
import { useTheme } from "@/themes";
import type { ClockInputProps } from "./ClockInput";

export function ClockInput(props: ClockInputProps): ReactElement {
  const { mode, label, value, onChange, invalid } = props;
  const { colors, dark, radius, size, space, type } = useTheme();
  return (
    <input
      type={mode === "datetime" ? "datetime-local" : mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      // Without a limit, the browser lets a year run to six digits.
      max={{ datetime: "9999-12-31T23:59", date: "9999-12-31", time: undefined }[mode]}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minWidth: 0,
        height: size.control,
        padding: `0 ${space.md}px`,
        border: `1px solid ${invalid ? colors.danger : colors.border}`,
        borderRadius: radius.control,
        outlineColor: colors.accent,
        background: colors.card,
        color: value ? colors.text : colors.muted,
        colorScheme: dark ? "dark" : "light",
        fontFamily: type.body.fontFamily,
        fontSize: type.body.fontSize,
      }}
    />
  );
}
