export * from "./actions";
export * from "./client";
export type * from "./ports";
export * from "./state";
