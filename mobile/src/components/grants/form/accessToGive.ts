import type { AccessToGive, Client, PassDraft, PersonView } from "@smartlock/client";
import { methodSchema } from "@smartlock/domain";
import { methodsOf } from "../methods";
import { draftOf, type GrantValues } from "./grantValues";

/** Doors, at the form's times unless they name their own. */
export type PassChoice = Pick<PassDraft, "lock_ids" | "group_ids"> & Partial<PassDraft>;

/** A PIN or account that the person does not use at their other doors is for these doors only. */
export function accessToGive(
  client: Client,
  { values, person }: { values: GrantValues; person: PersonView | undefined },
  passes: PassChoice[]
): AccessToGive {
  const { holder_name, contact, pin, invite_email, schedule, credentials } = draftOf(values);
  const isInstant = passes.some(({ seeds }) => seeds);
  const newPin =
    (!isInstant && pin !== (person && client.people.pinOf(person.id)) && pin) || undefined;
  const newEmail = (invite_email !== person?.invite_email && invite_email) || undefined;
  const hasDoors = Boolean(person?.lock_ids.length);
  const isPinOwn = hasDoors || schedule.once;
  // What they do not have yet was not switched off, so a tag that they get later opens these too.
  const offered = ["pin", ...(person ? methodsOf(person) : [])];
  const methods = methodSchema.options.filter(
    (method) => values.methods.includes(method) || !offered.includes(method)
  );
  return {
    person: {
      ...(person ? { id: person.id } : { name: holder_name, contact }),
      pin: isPinOwn ? undefined : newPin,
      invite_email: hasDoors ? undefined : newEmail,
      add_credentials: credentials,
    },
    passes: passes.map((pass) => ({
      schedule,
      ...pass,
      methods,
      own_pin: isPinOwn ? newPin : undefined,
      own_invite_email: hasDoors ? newEmail : undefined,
    })),
  };
}
