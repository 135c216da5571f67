import { sqlStep } from "./step";

export const transferNews = sqlStep(() => [
  `alter table transfers add column cancelled_by text`,
  `alter table transfers add column unsent_grant_ids text not null default '[]'`,
  `alter table transfers add column next_mail text`,
  `create index transfers_to_mail on transfers (from_id) where next_mail is not null`,
]);
