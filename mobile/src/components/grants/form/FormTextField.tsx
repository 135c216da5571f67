import { useEffect, useRef, type ComponentProps, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { TextField } from "@/components/ui";
import type { GrantFieldName } from "./grantValues";
import type { GrantForm } from "./useGrantForm";

interface Props extends ComponentProps<typeof TextField> {
  form: GrantForm;
  field: GrantFieldName;
}

/** Shows the field's error, and takes the cursor (which scrolls to it) when it stops a save. */
export function FormTextField({ form, field, error, ...input }: Props): ReactElement {
  const ref = useRef<TextInput>(null);
  const { attention } = form;

  useEffect(() => {
    if (attention?.field === field) ref.current?.focus();
  }, [attention, field]);

  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      {...input}
      ref={ref}
      error={form.errors[field] ?? error}
      onBlur={() => input.value && form.leave(field)}
    />
  );
}
