export type { ImportResult } from "../actions/importActions";
export type { ImportChoices } from "../storage/importChoices";
export { applyImport } from "./applyImport";
export { lockFinder } from "./lockFinder";
export { openImport, planImport } from "./planImport";
export { recallChoices, rememberChoices } from "./rememberedChoices";
export type { ImportOutcome, ImportPlan, PlannedRow } from "./types";
export { unsentImports } from "./unsentImports";
