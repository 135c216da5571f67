import type { PersonRecord } from "@smartlock/domain";
import type { StoredPerson } from "../storage/tables";
import type { ViewContext } from "./context";
import type { Narrowing } from "./onDemandMap";

/** An upload changes only `server_version`, which is not worth a copy of everyone. */
export const shownPerson = ({ server_version, ...person }: StoredPerson): PersonRecord => person;

export function personIdsWith({ db }: ViewContext, by: Narrowing, term?: string): string[] {
  const table = db.tables.person;
  if (by === "current") return table.ids();
  return (term === undefined ? table.terms(by) : [term]).flatMap((each) => [
    ...table.idsWith(by, each),
  ]);
}
