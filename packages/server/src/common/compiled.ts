import { memoize } from "es-toolkit";
import { z } from "zod";

/** The same schema, several times faster. Call it where it is used, so that a start compiles nothing. */
export const compiled: <Schema extends z.ZodType>(schema: Schema) => Schema = memoize((schema) =>
  z.compile(schema)
);
