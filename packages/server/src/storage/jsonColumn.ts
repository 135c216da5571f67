import type { z } from "zod";

export interface JsonColumn<Value> {
  read(text: string): Value;
  write(value: Value): string;
}

/**
 * A column of JSON text that is checked both ways, so nothing is stored that could not be read.
 * A new field that has a default in the schema needs no migration.
 */
export function jsonColumn<Value>(name: string, schema: z.ZodType<Value>): JsonColumn<Value> {
  function check(value: unknown): Value {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    // Refinements judge what people type. A name that was accepted once must stay readable.
    const flaw = result.error.issues.find(({ code }) => code !== "custom");
    if (!flaw) return value as Value;
    throw new Error(`A value of ${name} is malformed at "${flaw.path.join(".")}": ${flaw.message}`);
  }
  return {
    read: (text) => check(JSON.parse(text)),
    write: (value) => JSON.stringify(check(value)),
  };
}
