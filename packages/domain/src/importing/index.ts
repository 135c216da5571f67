export { IMPORT_LIMITS } from "./limits";
export { readImportFile, type ImportRow } from "./readImportFile";
export { importTemplate } from "./template";
