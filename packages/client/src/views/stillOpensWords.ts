import {
  isPaused,
  issuedValues,
  listWithAnd,
  UNKNOWN_VALUE,
  type Grant,
  type StillOpens,
  type WayIn,
} from "@smartlock/domain";
import { uniq } from "es-toolkit";

function nameOf(grant: Grant, { method, value }: WayIn, withdrawn: boolean): string {
  if (method === "pin") return withdrawn && value !== grant.code_enc ? "the old PIN" : "the PIN";
  if (method === "ble")
    return withdrawn && value !== UNKNOWN_VALUE ? `Bluetooth for ${value}` : "Bluetooth";
  const { label, removed } = grant.credentials.find(({ id }) => id === value) ?? {};
  if (!label) return "a tag or finger";
  return `the ${removed ? "removed " : ""}${method === "nfc" ? "tag" : "finger"} "${label}"`;
}

function endedAs(grant: Grant): string | null {
  if (grant.revoked) return "Revoked";
  if (grant.state === "expired") return "Expired";
  return isPaused(grant) ? "Pausing" : null;
}

/** A badge, and text without its last full stop that names all that opens. */
export function stillOpensWords(
  grant: Grant,
  { withdrawn, unrestricted, confirmed }: StillOpens
): { label: string; effect: string } {
  const ended = endedAs(grant);
  const opens = confirmed ? "Still opens" : "May still open";
  const names = uniq([
    ...withdrawn.map((way) => nameOf(grant, way, true)),
    ...unrestricted.map((way) => nameOf(grant, way, false)),
  ]);
  const times = !ended && unrestricted.length > 0 ? ", at the earlier times" : "";
  const isNewPin = grant.code_enc && grant.code_enc !== issuedValues(grant)?.code_enc;
  const awaitsPin = !ended && isNewPin && grant.stamps.pin > (grant.held?.stamps?.pin ?? "");
  const newPin = awaitsPin ? ". The lock has not confirmed the new PIN" : "";
  return {
    label: ended ?? opens,
    effect: `${opens} the door with ${listWithAnd(names)}${times}${newPin}`,
  };
}
