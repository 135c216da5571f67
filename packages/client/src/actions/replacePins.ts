import { PIN_LENGTH } from "@smartlock/domain";
import { uniq } from "es-toolkit";
import { setPin } from "./editPerson";
import type { PersonEdit } from "./personEdit";

/** Replaces every PIN that the person has, at expired doors too, by one that is no shorter. */
export function giveNewPin(edit: PersonEdit): string {
  const grants = edit.doors().map(({ grant }) => grant);
  const withPin = grants.filter(({ code_enc }) => code_enc);
  const longest = Math.max(PIN_LENGTH.min, ...withPin.map(({ pin_length }) => pin_length ?? 0));
  const pin = edit.pins.generate(uniq(grants.map(({ lock_id }) => lock_id)), {
    minLength: longest,
  });
  setPin(edit, pin);
  return pin;
}
