import { mapValues } from "es-toolkit";
import { z } from "zod";

function withoutValueRules(schema: z.core.$ZodType): z.core.$ZodType {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  switch (def.type) {
    case "string":
    case "enum":
      return z.string();
    case "number":
      return z.number();
    case "object":
      return z.looseObject(mapValues(def.shape, withoutValueRules));
    case "array":
      return z.array(withoutValueRules(def.element));
    case "record":
      return z.record(z.string(), withoutValueRules(def.valueType));
    case "union":
      return z.union(def.options.map(withoutValueRules));
    case "optional":
    case "nullable":
    case "default":
    case "prefault":
      return z.clone(schema, {
        ...def,
        checks: [],
        innerType: withoutValueRules(def.innerType),
      } as typeof def);
    default:
      return schema;
  }
}

/**
 * The schema's fields, types and defaults, without its rules for values, and keeping unknown fields.
 * A newer phone or server may have sent a value that this one would refuse as input, such as a new
 * time zone, and that must not make the storage unreadable.
 */
export function structureOf<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return withoutValueRules(schema) as z.ZodType<Value>;
}
