import { DAY_MS, MINUTE_MS } from "@smartlock/domain";
import { hashSecret, toHex } from "@smartlock/protocol";
import { HttpError, tooMany } from "../common/errors";
import { clearCode, findCode, putCode } from "../queries/codes";
import type { Db } from "../storage/tables";
import type { Write } from "../storage/write";
import type { Context } from "./context";

const CODE_LIFETIME_MINUTES = 10;

const TRIES_PER_CODE = 5;

/** Over all the codes mailed to an address, so that asking for a new one does not reset guessing. */
const WRONG_GUESSES_PER_DAY = 20;

const USES = {
  "sign-in": "create your account",
  reset: "reset your password",
  change: "change your password or recovery key",
  restored: "sign in again, since the server was restored from a backup",
};

/**
 * Each `holder` has one live code, and its own count of wrong guesses. The address's own code is for
 * a reset if it has an account, and else for signing in.
 */
export async function mailCode(
  context: Context,
  email: string,
  use: keyof typeof USES,
  holder = email
): Promise<void> {
  // The remainder of 128 random bits has no bias that could be measured.
  const code = String(BigInt(`0x${toHex(context.random(16))}`) % 1_000_000n).padStart(6, "0");
  const now = context.clock.now();
  const { wrong_guesses, counted_since } = await guessesToday(context.store.db, holder, now);
  if (wrong_guesses >= WRONG_GUESSES_PER_DAY) {
    throw tooMany("wrong codes", counted_since + DAY_MS - now);
  }
  try {
    await context.mailer.send({
      to: email,
      subject: `${code} is your Smart Lock Manager code`,
      text:
        `Enter ${code} in Smart Lock Manager to ${USES[use]}. ` +
        `The code works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\n` +
        "If you did not ask for it, ignore this mail.",
    });
  } catch (err) {
    context.log.error({ err }, "A code could not be mailed");
    throw new HttpError(
      503,
      "mail_failed",
      "The code could not be mailed. Check the address, or try again later."
    );
  }
  // Only now, so that a mail that fails leaves the code in the last one working.
  await context.store.write(holder, async ({ db, now }) =>
    putCode(db, {
      email: holder,
      code_hash: hashSecret(code),
      expires_at: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      tries: 0,
      ...(await guessesToday(db, holder, now)),
    })
  );
}

async function guessesToday(
  db: Db,
  holder: string,
  now: number
): Promise<{ wrong_guesses: number; counted_since: number }> {
  const known = await findCode(db, holder);
  return known && known.counted_since > now - DAY_MS
    ? { wrong_guesses: known.wrong_guesses, counted_since: known.counted_since }
    : { wrong_guesses: 0, counted_since: now };
}

/** Throws unless the code is right. A wrong guess is counted in a transaction of its own. */
export async function checkCode(context: Context, holder: string, code: string): Promise<void> {
  const refusal = await context.store.write(holder, async ({ db, now }) => {
    const row = await findCode(db, holder);
    if (
      !row?.code_hash ||
      now >= row.expires_at ||
      row.tries >= TRIES_PER_CODE ||
      row.wrong_guesses >= WRONG_GUESSES_PER_DAY
    ) {
      return codeExpired();
    }
    if (row.code_hash === hashSecret(code)) return null;
    await putCode(db, { ...row, tries: row.tries + 1, wrong_guesses: row.wrong_guesses + 1 });
    return new HttpError(403, "wrong_code", "That is not the code in the newest mail.");
  });
  if (refusal) throw refusal;
}

/** Uses a checked code up, together with the change that it allows. */
export async function spendCode({ db }: Write, holder: string, code: string): Promise<void> {
  if (!(await clearCode(db, holder, hashSecret(code)))) throw codeExpired();
}

function codeExpired(): HttpError {
  return new HttpError(403, "code_expired", "This code no longer works. Ask for a new one.");
}
