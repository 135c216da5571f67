import { PIN_LENGTH, sharedValue } from "@smartlock/domain";
import { uniq } from "es-toolkit";
import { sealPersonPin } from "../keys/personSecrets";
import { refuseUntilKeyIsChanged } from "../rules/lostKeys";
import type { PersonEdit } from "./personEdit";
import { switchOnIfNowhere } from "./switchMethods";

export function setPin(edit: PersonEdit, pin: string | null): void {
  const { keyring, ownedLock } = edit.context;
  const value = pin === null ? null : sealPersonPin(keyring, pin);
  const differsAtADoor = edit
    .doors()
    .some(
      ({ grant }) => grant.code_enc && keyring.openPin(ownedLock(grant.lock_id), grant) !== pin
    );
  if (differsAtADoor || sharedValue(edit.person, "pin")?.sealed !== value?.sealed)
    edit.set(edit.person, "pin", value);
  if (!pin) return;
  edit.isPinChosen = true;
  for (const { grant } of edit.doors()) refuseUntilKeyIsChanged(keyring, ownedLock(grant.lock_id));
  switchOnIfNowhere(edit, "pin");
}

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
