import { firstTables } from "./001-first-tables";
import { lockReach } from "./002-lock-reach";
import { limitsAndBlocks } from "./003-limits-and-blocks";
import { gatewayRemovals } from "./004-gateway-removals";
import { eventClockError } from "./005-event-clock-error";
import { accountKeys } from "./006-account-keys";
import { hubs } from "./007-hubs";
import { instantCodes } from "./008-instant-codes";
import { transferNews } from "./009-transfer-news";
import { removedLocks } from "./010-removed-locks";
import { people } from "./011-people";
import { helpers } from "./012-helpers";
import { grantEnds } from "./013-grant-ends";
import { lockProofs } from "./014-lock-proofs";
import type { MigrationStep } from "./step";

/** Applied in the order of their names. Never edit or rename a released step: add the next one. */
export const MIGRATIONS: Record<string, MigrationStep> = {
  "001-first-tables": firstTables,
  "002-lock-reach": lockReach,
  "003-limits-and-blocks": limitsAndBlocks,
  "004-gateway-removals": gatewayRemovals,
  "005-event-clock-error": eventClockError,
  "006-account-keys": accountKeys,
  "007-hubs": hubs,
  "008-instant-codes": instantCodes,
  "009-transfer-news": transferNews,
  "010-removed-locks": removedLocks,
  "011-people": people,
  "012-helpers": helpers,
  "013-grant-ends": grantEnds,
  "014-lock-proofs": lockProofs,
};
