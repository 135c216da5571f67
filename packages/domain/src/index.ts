export * from "./api";
export * from "./entities";
export * from "./importing";
export * from "./rules";
