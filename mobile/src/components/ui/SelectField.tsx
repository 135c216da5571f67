import { useState, type ReactElement } from "react";
import { useTheme } from "@/themes";
import { Field, inputBox, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { OptionPicker, type Option } from "./OptionPicker";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ValueButtonProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function ValueButton(props: ValueButtonProps): ReactElement {
  const { label, text, placeholder, icon, invalid, onPress } = props;
  const theme = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[inputBox(theme, { invalid }), { padding: theme.space.md, gap: theme.space.sm }]}
    >
      <Text tone={text ? "text" : "muted"} style={{ flex: 1 }}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} tone="muted" />
    </Touchable>
  );
}

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,

  ...field
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <ValueButton
        label={field.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder="Choose"
        icon="chevron-down"
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
      />
      <OptionPicker
        visible={open}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}
