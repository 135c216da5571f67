import { sqlStep } from "./step";

export const lockReach = sqlStep(({ key }) => [
  `alter table locks add column reached_by ${key}`,
  `alter table events add column open integer`,
]);
