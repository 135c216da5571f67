import { sqlStep } from "./step";

export const lockProofs = sqlStep(() => [
  "alter table events add column proof text",
  "alter table tombstones add column reset_report text",
]);
