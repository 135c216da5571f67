import {
  lockCan,
  methodSchema,
  Refusal,
  sharedValue,
  ZERO_STAMP,
  type Method,
} from "@smartlock/domain";
import { uniq } from "es-toolkit";
import { sealPersonPin } from "../keys/personSecrets";
import type { GrantPlace } from "../rules/copyToGrants";
import type { PersonEdit } from "./personEdit";

export const noMethod = (): Refusal =>
  new Refusal("invalid", "Choose at least one method.", "methods");

/** Lets the person's new doors have the PIN or account that so far only their adopted grants hold. */
export function shareAdoptedValues(edit: PersonEdit): void {
  const { person } = edit;
  for (const name of ["pin", "ble"] as const) {
    const value = !person.fields[name] && sharedValue(person, name);
    if (value) edit.fill(person, name, value, ZERO_STAMP);
  }
}

export function ensurePin(edit: PersonEdit, lockIds: string[]): void {
  const { person, pins, context } = edit;
  shareAdoptedValues(edit);
  if (person.fields.pin?.value) return;
  const pin = pins.generate(uniq([...lockIds, ...edit.doors().map(({ grant }) => grant.lock_id)]));
  edit.fill(
    person,
    "pin",
    sealPersonPin(context.keyring, pin),
    person.fields.pin?.stamp ?? ZERO_STAMP
  );
}

/** Switches a method at these doors, each by itself or through its pass. */
export function switchMethod(
  edit: PersonEdit,
  places: GrantPlace[],
  layer: "pass" | "door",
  method: Method,
  on: boolean
): void {
  const field = `${method}_off` as const;
  const differing = places.filter((place) =>
    on ? edit.isSetAt(place, field) : edit.opensBy(place, method)
  );
  for (const place of differing) edit.set(place[layer], field, !on);
}

/** Leaves exactly these methods on. */
export function setMethods(
  edit: PersonEdit,
  places: GrantPlace[],
  layer: "pass" | "door",
  methods: Method[]
): void {
  if (methods.length === 0) throw noMethod();
  for (const method of methodSchema.options)
    switchMethod(edit, places, layer, method, methods.includes(method));
  supplyValues(edit, places, methods);
}

/** Gives the person's PIN or account to those of these doors that have none. */
export function supplyValues(edit: PersonEdit, places: GrantPlace[], methods: Method[]): void {
  for (const name of ["pin", "ble"] as const) {
    if (!methods.includes(name)) continue;
    for (const place of places) {
      const { lock_id, stamps } = place.grant;
      if (edit.hasValueAt(place, name) || !lockCan(edit.context.ownedLock(lock_id), name)) continue;
      if (name === "pin") ensurePin(edit, []);
      const value = sharedValue(edit.person, name);
      if (value && !edit.hasValueAt(place, name)) edit.fill(place.door, name, value, stamps[name]);
    }
  }
}

/** Someone's first PIN, account or tag would otherwise open none of the doors that they have. */
export function switchOnIfNowhere(edit: PersonEdit, method: Method): void {
  const doors = edit.doors();
  if (doors.every((place) => edit.isSetAt(place, `${method}_off`)))
    switchMethod(edit, doors, "pass", method, true);
}
