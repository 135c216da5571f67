import { sqlStep } from "./step";

export const grantEnds = sqlStep(() => [`alter table grants add column over_at bigint`]);
