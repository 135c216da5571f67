import type { PropsWithChildren, ReactElement } from "react";
import type { TextStyle, ViewStyle } from "react-native";
import { useTheme, type Theme } from "@/themes";
import { Column, Row } from "./Layout";
import { ProblemLine } from "./ProblemLine";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shown opposite the label. */
  counter?: { count: number; max: number };
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const { space } = useTheme();
  return (
    <Column gap="none" style={{ gap: space.xs + 2 }}>
      <Row justify="space-between">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        {counter && (
          <Text variant="caption" tone={counter.count > counter.max ? "danger" : "muted"}>
            {`${counter.count}/${counter.max}`}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <ProblemLine message={error} />
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function inputBox(
  { colors, radius, size }: Theme,
  { focused, invalid }: { focused?: boolean; invalid?: boolean }
): ViewStyle {
  const highlight = invalid ? colors.danger : colors.accent;
  return {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: focused || invalid ? highlight : colors.border,
    boxShadow: focused ? `0 0 0 1px ${highlight}` : undefined,
    backgroundColor: colors.card,
  };
}

export function inputText({ colors, type, space }: Theme): TextStyle {
  return {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: space.md,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    // The box around the input shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  };
}
