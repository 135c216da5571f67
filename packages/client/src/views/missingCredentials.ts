import { groupBy, uniq } from "es-toolkit";
import type { GrantView } from "./state";

export interface MissingCredentials {
  grant_id: string;
  person_id: string;
  name: string;
  labels: string[];
}

export const mustEnrolAgain = ({ notices }: GrantView): boolean =>
  notices.some(({ kind }) => kind === "enrol_again");

/** By person, the fingers and tags that a new or reset lock has said that it lacks. */
export function missingCredentials(grantsOfLock: readonly GrantView[]): MissingCredentials[] {
  const byPerson = groupBy(grantsOfLock.filter(mustEnrolAgain), ({ person_id }) => person_id);
  return Object.values(byPerson).map((theirs) => {
    const { id, person_id, holder_name } = theirs[0]!;
    const missing = theirs.flatMap(({ credentials, held }) =>
      credentials.filter((each) => !each.removed && held?.missing?.includes(each.id))
    );
    return {
      grant_id: id,
      person_id,
      name: holder_name,
      labels: uniq(missing.map(({ label }) => label)),
    };
  });
}
