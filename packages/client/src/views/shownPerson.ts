import type { PersonRecord } from "@smartlock/domain";
import type { StoredPerson } from "../storage/tables";

/** An upload changes only `server_version`, which is not worth a copy of everyone. */
export const shownPerson = ({ server_version, ...person }: StoredPerson): PersonRecord => person;
