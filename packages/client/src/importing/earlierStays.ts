import { isExpired, type PassSource, type PersonRecord, type SlicedMap } from "@smartlock/domain";
import type { PassRef } from "../actions/peopleTypes";
import type { Client } from "../client";
import type { GrantView } from "../views/state";
import { factsKey, type Facts } from "./facts";
import type { Place, Places } from "./places";

/** What one row of an earlier file made. */
export interface EarlierStay {
  source: PassSource;
  /** What the file said. Whatever differs from it now was changed by hand. */
  facts: Facts;
  place: Place;
  /** The person as they are now. */
  person: { id: string; name: string; contact: string | null };
  /** Several if two devices imported the same file. */
  passes: PassRef[];
  /** Every door that it has had, or that the owner chose not to give. */
  lockIds: Set<string>;
  /** Those that are not revoked. */
  grants: GrantView[];
}

export interface EarlierImports {
  stays: EarlierStay[];
  /** The source of every grant that a file has made, cancelled ones too. */
  sourceOfGrant: Map<string, string>;
}

export function isCurrent({ grants }: EarlierStay, now: number): boolean {
  return grants.some((grant) => !isExpired(grant, now));
}

export async function readEarlierImports(
  client: Client,
  people: Iterable<PersonRecord>,
  places: Places,
  map: SlicedMap
): Promise<EarlierImports> {
  const stays = new Map<string, EarlierStay>();
  const sourceOfGrant = new Map<string, string>();
  await map(people, ({ id, fields, passes }) => {
    for (const [passId, { doors, fields: own }] of Object.entries(passes)) {
      const source = own.source?.value;
      if (!source) continue;
      const grantIds = Object.values(doors).flatMap((door) => Object.keys(door.grants));
      for (const grantId of grantIds) sourceOfGrant.set(grantId, source.id);
      const facts: Facts = source.read;
      // Once its unit is sold or removed, a stay goes on at the entrance, where a file can still end it.
      const place = [facts.place ?? "", ...Object.keys(doors)]
        .map((each) => places.withId(each))
        .find(Boolean);
      if (source.cancelled || !place) continue;

      const person = { id, name: fields.name?.value ?? "", contact: fields.contact?.value ?? null };
      const key = source.id + factsKey(facts);
      const stay: EarlierStay = stays.get(key) ?? {
        source,
        facts,
        place,
        person,
        passes: [],
        lockIds: new Set(),
        grants: [],
      };
      stays.set(key, stay);
      for (const lockId of Object.keys(doors)) stay.lockIds.add(lockId);
      const grants = grantIds
        .flatMap((grantId) => client.grants.find(grantId) ?? [])
        .filter(({ revoked }) => !revoked);
      if (grants.length === 0) continue;
      stay.person = person;
      stay.grants.push(...grants);
      const ofPerson = stay.passes.find(({ person_id }) => person_id === id);
      if (ofPerson) ofPerson.ids.push(passId);
      else stay.passes.push({ person_id: id, ids: [passId] });
    }
  });
  return { stays: [...stays.values()], sourceOfGrant };
}
