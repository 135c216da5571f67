import { MIN_PASSWORD_LENGTH } from "@smartlock/client";
import { Refusal } from "@smartlock/domain";
import type { ReactElement } from "react";
import { problemOf } from "@/components/forms/FormProblem";
import { TextField } from "@/components/ui";
import { useDemo } from "@/hooks/useDemo";

const CODE_MASK = Array<RegExp>(6).fill(/\d/);

interface Props<Value = string> {
  value: Value;
  onChange: (value: Value) => void;
  error: Refusal | null;
  onSubmit?: () => void;
}

export function EmailField(props: Props & { label?: string }): ReactElement {
  return (
    <TextField
      label={props.label ?? "E-mail"}
      value={props.value}
      onChangeText={props.onChange}
      onSubmitEditing={() => props.onSubmit?.()}
      error={problemOf(props.error, "email")}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function mailedCode(typed: string): string {
  if (typed.length === CODE_MASK.length) return typed;
  throw new Refusal("invalid", "Enter the six digits from the e-mail.", "code");
}

export function MailedCodeField({ value, onChange, error }: Props): ReactElement {
  const inDemo = useDemo() !== null;
  return (
    <TextField
      label="Code from the e-mail"
      hint={inDemo ? "In the demo, mail arrives in the Simulator’s mailbox." : undefined}
      value={value}
      onChangeText={onChange}
      error={problemOf(error, "code")}
      mask={CODE_MASK}
      code
      autoFocus
      keyboardType="number-pad"
      autoComplete="one-time-code"
    />
  );
}

export interface NewPassword {
  password: string;
  again: string;
}

export const NO_PASSWORD: NewPassword = { password: "", again: "" };

/** The server never sees a password and cannot put a mistyped one right, so it is typed twice. */
export function confirmedPassword({ password, again }: NewPassword): string {
  if (password !== again) throw new Refusal("invalid", "The two passwords differ.", "again");
  return password;
}

export function NewPasswordFields(props: Props<NewPassword> & { label?: string }): ReactElement {
  const { label = "New password", value, onChange, error, onSubmit } = props;
  return (
    <>
      <TextField
        label={label}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        value={value.password}
        onChangeText={(password) => onChange({ ...value, password })}
        error={problemOf(error, "password")}
        secret
        autoComplete="new-password"
      />
      <TextField
        label="Password once more"
        value={value.again}
        onChangeText={(again) => onChange({ ...value, again })}
        onSubmitEditing={() => onSubmit?.()}
        error={problemOf(error, "again")}
        secret
        autoComplete="new-password"
      />
    </>
  );
}
