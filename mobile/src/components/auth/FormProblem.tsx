import type { Refusal } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";

export function problemOf(error: Refusal | null, field: string): string | null {
  return error?.field === field ? error.message : null;
}

interface Props {
  error: Refusal | null;
  /** The fields on screen, which show their own problems. */
  fields?: string[];
}

export function FormProblem({ error, fields = [] }: Props): ReactElement | null {
  if (!error || fields.includes(error.field ?? "")) return null;
  return <Banner tone="danger" message={error.message} />;
}
