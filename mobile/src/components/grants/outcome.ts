import { findPerson, type Client, type GrantView } from "@smartlock/client";
import { grantVersion } from "@smartlock/domain";
import { isEqual } from "es-toolkit";
import { create } from "zustand";

/** A change that has been saved for these grants, and that their locks have yet to confirm. */
export interface Outcome {
  title: string;
  grantIds: string[];
  /** Names the holder on each line. */
  withHolders?: boolean;
  /** A PIN that the change made, to be shown and shared. */
  pin?: string;
}

/** It is shown over any screen, since the one that made the change may be gone by then. */
export const useOutcome = create<{ outcome: Outcome | null }>(() => ({ outcome: null }));

/** Makes a change to these people, and returns the grants whose locks must hear of it. */
export async function changedGrants(
  client: Client,
  personIds: string[],
  change: () => Promise<unknown>
): Promise<string[]> {
  const grants = (): GrantView[] =>
    personIds.flatMap((id) => findPerson(client.store.getState(), id)?.grants ?? []);
  const before = new Map(grants().map((grant) => [grant.id, grant]));
  await change();
  return grants()
    .filter((grant) => {
      const was = before.get(grant.id);
      return (
        !was || (!(was.past && grant.past) && !isEqual(grantVersion(was), grantVersion(grant)))
      );
    })
    .map(({ id }) => id);
}

/** Makes a change to these people, then shows which doors have confirmed it. */
export async function changePeople(
  client: Client,
  personIds: string[],
  outcome: Pick<Outcome, "title" | "pin">,
  change: () => Promise<unknown>
): Promise<void> {
  const withHolders = personIds.length > 1;
  const ownPin = (): string | null => (withHolders ? null : client.people.pinOf(personIds[0]!));
  const before = ownPin();
  const grantIds = await changedGrants(client, personIds, change);
  // A PIN that was on a lost phone is replaced by the change that would bring it back.
  const pin = ownPin() === before ? undefined : (ownPin() ?? undefined);
  useOutcome.setState({ outcome: { pin, ...outcome, grantIds, withHolders } });
}
