export { IMPORT_LIMITS } from "./limits";
export { readImportFile, type ImportRow } from "./read-import-file";
export { importTemplate } from "./template";
