import type { ReactElement } from "react";
import { View } from "react-native";
import { ClockInput, type ClockInputProps } from "./ClockInput";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";

interface Props extends FieldProps, Pick<ClockInputProps, "value" | "onChange"> {
  /** Adds a button that empties the field. */
  optional?: boolean;
}

function ClockField({
  mode,
  value,
  onChange,
  optional,
  ...field
}: Props & Pick<ClockInputProps, "mode">): ReactElement {
  const { label, error } = field;
  return (
    <Field {...field}>
      <Row gap="xs">
        <View style={{ flex: 1 }}>
          <ClockInput {...{ mode, label, value, onChange }} invalid={Boolean(error)} />
        </View>
        {optional && value !== "" && (
          <IconButton icon="close-circle" label={`Clear ${label}`} onPress={() => onChange("")} />
        )}
      </Row>
    </Field>
  );
}

/** The value is zone-free text such as "2027-03-13T15:00", or "". */
export function DateTimeField(props: Props): ReactElement {
  return <ClockField mode="datetime" {...props} />;
}

/** The value is "2027-03-13", or "". */
export function DateField(props: Props): ReactElement {
  return <ClockField mode="date" {...props} />;
}

/** The value is "HH:MM", or "". */
export function TimeField(props: Props): ReactElement {
  return <ClockField mode="time" {...props} />;
}
