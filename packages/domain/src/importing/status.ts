import { quoted } from "../rules/refusal";
import { meansNothing } from "./cells";
import { plainText } from "./dateWords";
import type { ImportRow } from "./types";

const ASKED_FOR = /request|pending/;
const ENDED =
  /cancel|storn|annul|anulad|avbok|\b(?:cxl|declined|denied|rejected|withdrawn|expired|void(?:ed)?|refunded|deleted|revoked|no.?show|terminated|ended|moved.?out|vacated|vacant|evicted|former|inactive|not active)\b/;
const UNSETTLED =
  /[ie]nquiry|tentative|unconfirmed|not confirmed|wait.?list|awaiting (?!.*review)|quote|draft|\bhold\b|suspended|paused|disabled|blocked|delinquent|overlock|lock(?:ed)?.?out/;

/** What a "Status" cell, and a "Cancelled" cell beside it, say about a row. */
export function readStatus(status: string, cancelled = ""): Pick<ImportRow, "noAccess" | "doubt"> {
  if (!meansNothing(cancelled) && !/^(?:no?|false|0)$/i.test(cancelled)) {
    return { noAccess: "It is marked as cancelled.", doubt: null };
  }
  const words = status && plainText(status).replaceAll("_", " ");
  const isEnded = ENDED.test(words) && !ASKED_FOR.test(words);
  const isUnsettled = !isEnded && (ASKED_FOR.test(words) || UNSETTLED.test(words));
  const reason = isEnded || isUnsettled ? `Its status is ${quoted(status)}.` : null;
  return { noAccess: isEnded ? reason : null, doubt: isUnsettled ? reason : null };
}
