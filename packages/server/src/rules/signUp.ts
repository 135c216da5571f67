import { HttpError } from "../common/errors";
import { findInviters } from "../queries/invites";
import type { Context } from "./context";

export function isListedForSignUp({ signUp }: Context, email: string): boolean {
  return !signUp || signUp.includes(email) || signUp.includes(email.split("@")[1]!);
}

/** An invitation admits only when a listed account made it, or any guest could let the world in. */
export async function requireSignUpAllowed(context: Context, email: string): Promise<void> {
  if (isListedForSignUp(context, email)) return;
  const inviters = await findInviters(context.store.db, email);
  if (inviters.some((inviter) => isListedForSignUp(context, inviter))) return;
  throw new HttpError(
    403,
    "sign_up_closed",
    "This server makes new accounts by invitation only. Check the address, or ask the door's owner to invite it."
  );
}
