import { groupDifferencesAt, type GroupDifference } from "@smartlock/client";
import { firstFew } from "@smartlock/domain";
import { compact, uniqBy } from "es-toolkit";
import type { Run } from "../device/run";
import { note } from "../output/terminal";

const NAMED_PEOPLE = 10;

export const WITH_ACCESS = [
  "--with-access",
  "also give it to its group's people, and take it from its former group's",
] as const;

/** After a lock has joined or left a group. Resolves to whether its access was changed. */
export async function settleGroupAccess(run: Run, lockId: string, apply = false): Promise<boolean> {
  const differences = groupDifferencesAt(run.state(), lockId);
  if (differences.length === 0) return false;

  function line(change: GroupDifference["change"], heading: string): string | false {
    const people = uniqBy(
      differences.filter((difference) => difference.change === change),
      ({ person_id }) => person_id
    );
    const names = people.map(({ name }) => name);
    return names.length > 0 && `${heading}: ${firstFew(names, NAMED_PEOPLE)}.`;
  }

  if (apply) await run.client.groups.settleAccess(differences.map((one) => ({ ...one, apply })));
  const lines = apply
    ? [line("gains", "Given to"), line("loses", "Revoked for")]
    : [
        line("gains", "These have its group, but not this lock"),
        line("loses", "These still have it through its former group"),
        `To change that, run: smartlock locks move LOCK GROUP --with-access`,
      ];
  note(compact(lines).join("\n"));
  return apply;
}
