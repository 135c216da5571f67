export { COLUMN_MEANINGS, type ColumnMeaning } from "./headings";
export { IMPORT_LIMITS } from "./limits";
export { openImportFile } from "./openImportFile";
export { attempt, readOnce } from "./refuse";
export { importTemplate } from "./template";
export * from "./types";
