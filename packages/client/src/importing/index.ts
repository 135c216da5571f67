export { personKey } from "./ledger";
export { lockFinder } from "./lockFinder";
export * from "./planImport";
