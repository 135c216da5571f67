import type { Refusal } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";

/** The server's refusals name no field. */
const FIELDS_BY_CODE: Record<string, string> = {
  wrong_password: "password",
  wrong_current_password: "current_password",
  wrong_recovery_key: "recovery_key",
  wrong_code: "code",
  code_expired: "code",
  no_account: "email",
  own_account: "email",
};

const fieldOf = (error: Refusal): string => error.field ?? FIELDS_BY_CODE[error.code] ?? "";

export function problemOf(error: Refusal | null, field: string): string | null {
  return error && fieldOf(error) === field ? error.message : null;
}

interface Props {
  error: Refusal | null;
  /** The fields on screen, which show their own problems. */
  fields?: string[];
}

export function FormProblem({ error, fields = [] }: Props): ReactElement | null {
  if (!error || fields.includes(fieldOf(error))) return null;
  return <Banner tone="danger" message={error.message} />;
}
