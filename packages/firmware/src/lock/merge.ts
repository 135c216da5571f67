import {
  covers,
  CREDENTIAL_LIMITS,
  mergeStamped,
  perSwitch,
  stampIn,
  ZERO_STAMP,
  type DoorField,
} from "@smartlock/domain";
import { frameSchedule, type GrantFrame } from "@smartlock/protocol";
import { difference, uniq } from "es-toolkit";
import { blankRow, type Row } from "./row";

const ROW_COLUMNS: Record<DoorField, readonly (keyof Row)[]> = {
  pin: ["code"],
  schedule: ["schedule"],
  paused: ["paused"],
  ble: ["ble"],
  pass: ["holder", "pass"],
  ...perSwitch((field) => [field]),
};

/** All that one frame can name. Bounding a row keeps its receipt within a message. */
const MAX_IDS = 2 * CREDENTIAL_LIMITS.ever;

/** The row that a frame describes, before it has a slot. */
export function frameRow(frame: GrantFrame): Row {
  const { holder = frame.grant } = frame;
  const dropped = uniq(frame.dropped ?? []).sort();
  return {
    ...blankRow(frame.grant),
    stamps: frame.stamps,
    code: frame.op === "add_pin" ? frame.code : null,
    schedule: frameSchedule(frame),
    paused: frame.paused ?? false,
    ble: frame.ble ?? false,
    ...perSwitch((field) => frame[field] ?? false),
    ...(stampIn(frame, "pass") !== ZERO_STAMP && { holder, pass: frame.pass ?? holder }),
    credentials: difference(uniq(frame.credentials ?? []), dropped).sort(),
    dropped,
  };
}

/** The ids of both rows. A drop is final, and an id that finds no room is left out. */
export function mergeIds(held: Row, sent: Row): Pick<Row, "credentials" | "dropped"> {
  const all = [held.credentials, held.dropped, sent.dropped, sent.credentials].flat();
  const kept = uniq(all).slice(0, MAX_IDS).sort();
  const dropped = new Set([...held.dropped, ...sent.dropped]);
  return {
    credentials: kept.filter((id) => !dropped.has(id)),
    dropped: kept.filter((id) => dropped.has(id)),
  };
}

/** Merges a frame into a row that holds a slot. */
export function mergeRows(held: Row, sent: Row): Row {
  const merged = { ...mergeStamped(held, sent, ROW_COLUMNS), ...mergeIds(held, sent) };
  // A refused PIN left its stamp and no digits, so the same stamp must be able to bring them.
  const retriesPin = held.err === "duplicate" && sent.stamps.pin >= held.stamps.pin;
  if (held.err === "tag_refused" && covers(sent, held)) return { ...merged, err: null };
  return retriesPin ? { ...merged, code: sent.code, err: null } : merged;
}
