import { sqlStep } from "./step";

export const eventClockError = sqlStep(() => [
  `alter table events add column clock_error_minutes bigint not null default 0`,
]);
