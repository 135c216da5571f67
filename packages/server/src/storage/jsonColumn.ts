import { Memo } from "@smartlock/domain";
import { compiled } from "@smartlock/protocol";
import { channel } from "node:diagnostics_channel";
import type { z } from "zod";

/** Carries a line for the log about each damaged value that was passed over. */
export const damageReports = channel("smartlock:damaged-record");

/** One delivery reads the same rows several times. Long texts are rare, and would fill the memory. */
const RECENT_TEXTS = { count: 1000, longest: 4096 };

/** Readers of the same text may share one value, so none may change it. */
export interface JsonColumn<Value> {
  read(text: string): Value;
  /** Null for a damaged value, so that one row does not fail all that are read with it. */
  readIfIntact(text: string, rowId: string): Value | null;
  write(value: Value): string;
}

/**
 * A column of JSON text that is checked both ways, so nothing is stored that could not be read.
 * A new field that has a default in the schema needs no migration.
 */
export function jsonColumn<Value>(name: string, schema: z.ZodType<Value>): JsonColumn<Value> {
  function check(value: unknown): Value {
    const result = compiled(schema).safeParse(value);
    if (result.success) return result.data;
    // Refinements judge what people type. A name that was accepted once must stay readable.
    const flaw = result.error.issues.find(({ code }) => code !== "custom");
    if (!flaw) return value as Value;
    throw new Error(`A value of ${name} is malformed at "${flaw.path.join(".")}": ${flaw.message}`);
  }
  const recent = new Memo<Value>(RECENT_TEXTS.count);
  const parse = (text: string): Value => check(JSON.parse(text));
  const read = (text: string): Value =>
    text.length > RECENT_TEXTS.longest ? parse(text) : recent.get(text, parse);
  return {
    read,
    readIfIntact(text, rowId) {
      try {
        return read(text);
      } catch (error) {
        // The parser's own message quotes the text, which may name people.
        const flaw =
          error instanceof SyntaxError
            ? `A value of ${name} is not JSON`
            : (error as Error).message;
        damageReports.publish(`${flaw} (row ${rowId})`);
        return null;
      }
    },
    write: (value) => JSON.stringify(check(value)),
  };
}
