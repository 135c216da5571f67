import type { ZodType } from "zod";

/** Input that a rule or an action turns down. The message is written for the end user. */
export class Refusal extends Error {
  override readonly name = "Refusal";
  readonly code: string;
  readonly field?: string;

  constructor(code: string, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** The parsed value, or a Refusal with the first thing wrong with it. */
export function accept<T>(schema: ZodType<T>, value: unknown, field?: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  throw new Refusal(
    "invalid",
    issue?.message ?? "This value is not valid.",
    field ?? issue?.path[0]?.toString()
  );
}

const EXCERPT_LENGTH = 40;

/** The user's own text as it appears inside a message: one short line in quotes. */
export function quoted(text: string): string {
  const characters = [...text.slice(0, 4 * EXCERPT_LENGTH).replace(/[\s\p{Cc}]+/gu, " ")];
  const ellipsis = characters.length > EXCERPT_LENGTH ? "…" : "";
  return `"${characters.slice(0, EXCERPT_LENGTH).join("").trim()}${ellipsis}"`;
}
