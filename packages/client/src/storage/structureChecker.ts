import { z } from "zod";

/** Returns the value, with its defaults filled in, or throws. */
type Check = (value: unknown) => unknown;
type Fields = Record<string, unknown>;

function refuse(expected: string): never {
  throw new TypeError(`Expected ${expected}`);
}

function ofType(type: string): Check {
  return (value) => (typeof value === type ? value : refuse(type));
}

function objectCheck(shape: z.core.$ZodShape): Check {
  const names = Object.keys(shape);
  const checks = Object.values(shape).map(checkOf);
  return (value) => {
    if (typeof value !== "object" || value === null) refuse("object");
    for (let i = 0; i < names.length; i++) {
      const stored = (value as Fields)[names[i]!];
      const checked = checks[i]!(stored);
      if (checked !== stored) (value as Fields)[names[i]!] = checked;
    }
    return value;
  };
}

function collectionCheck(type: "array" | "record", checkItem: Check): Check {
  return (value) => {
    if (typeof value !== "object" || !value || Array.isArray(value) !== (type === "array"))
      refuse(type);
    // JSON leaves out a record's undefined fields.
    for (const item of Array.isArray(value) ? value : Object.values(value))
      if (item !== undefined || type === "array") checkItem(item);
    return value;
  };
}

function tupleCheck(checks: Check[]): Check {
  return (value) => {
    if (!Array.isArray(value) || value.length !== checks.length) refuse("tuple");
    checks.forEach((check, at) => check(value[at]));
    return value;
  };
}

function checkOf(schema: z.core.$ZodType): Check {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  const parse: Check = (value) => z.parse(schema, value);
  switch (def.type) {
    case "string":
    case "boolean":
      return ofType(def.type);
    case "number":
      // JSON would turn any other into null.
      return (value) => (Number.isFinite(value) ? value : refuse(def.type));
    case "enum":
      return ofType("string");
    case "object":
      return objectCheck(def.shape);
    case "array":
      return collectionCheck(def.type, checkOf(def.element));
    case "tuple":
      return def.rest ? parse : tupleCheck(def.items.map(checkOf));
    case "record":
      return collectionCheck(def.type, checkOf(def.valueType));
    case "optional":
    case "nullable": {
      const [empty, check] = [def.type === "nullable" ? null : undefined, checkOf(def.innerType)];
      return (value) => (value === empty ? value : check(value));
    }
    case "default":
    case "prefault": {
      const check = checkOf(def.innerType);
      return (value) => (value === undefined ? parse(value) : check(value));
    }
    default:
      return parse;
  }
}

/**
 * Checks a stored value's fields and types against a schema, and fills in its defaults in place.
 *
 * It skips the schema's rules for values: a newer phone may have sent one that this phone would refuse
 * as input, such as a new time zone, and that must not make the storage unreadable. It does not go
 * through zod's parser, which doubles the time to start with 20,000 grants where there is no JIT.
 */
export function structureChecker<Value>(schema: z.ZodType<Value>): (value: unknown) => Value {
  return checkOf(schema) as (value: unknown) => Value;
}
