import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import MaskInput, { type Mask } from "react-native-mask-input";
import { useTheme } from "@/themes";
import { Field, inputBox, inputText, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";

interface Props extends FieldProps, Omit<TextInputProps, "style"> {
  /** Hides the text, with a button that reveals it. */
  secret?: boolean;
  /** Drops what does not fit, silently: the caller still checks the length. */
  mask?: Mask;
  /** Large spaced figures, for PINs and mailed codes. */
  code?: boolean;
  /** IconButtons inside the box, at the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  counter,
  secret,
  mask,
  code,
  trailing,
  onFocus,
  onBlur,
  onChangeText,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const invalid = Boolean(error);

  const input = {
    "aria-label": label,
    "aria-invalid": invalid,
    accessibilityHint: error ?? hint,
    placeholderTextColor: theme.colors.muted,
    keyboardAppearance: theme.dark ? "dark" : "light",
    secureTextEntry: secret && !revealed,
    ...(secret && { autoCapitalize: "none", autoCorrect: false }),
    ...rest,
    style: [
      inputText(theme),
      code && { ...theme.type.code, lineHeight: undefined, paddingVertical: theme.space.sm },
    ],
    onChangeText: (text) => onChangeText?.(text),
    onFocus: (event) => {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setFocused(false);
      onBlur?.(event);
    },
  } satisfies TextInputProps & { "aria-invalid": boolean };

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <View style={[inputBox(theme, { focused, invalid }), { paddingRight: theme.space.xs }]}>
        {mask ? <MaskInput placeholder="" {...input} mask={mask} /> : <TextInput {...input} />}
        {secret && (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={revealed ? "Hide what is typed" : "Show what is typed"}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}
