import { count, Refusal } from "@smartlock/domain";
import { createGatewayActions } from "../actions/gatewayActions";
import { createLockActions } from "../actions/lockActions";
import { createTransferActions } from "../actions/transferActions";
import { passwordWrapper } from "../keys/accountKeys";
import { askScreenLock } from "../platform/screenLock";
import { isRefusal } from "../serverLink/api";
import { unwipedNews } from "../views/unwipedNews";
import type { Session } from "./session";
import type { Sessions } from "./sessions";

export interface AccountDeletion {
  password: string;
  /**
   * `wipe` orders every lock wiped, and refuses with `locks_waiting` until all have confirmed.
   * `forget` goes on without the rest, whose codes go on working. With neither, an account that
   * owns locks is refused with `owns_locks`.
   */
  locks?: "wipe" | "forget";
}

async function giveUpLocks(session: Session, choice: AccountDeletion["locks"]): Promise<void> {
  const locks = createLockActions(() => session.actionContext);
  const table = session.storage.db.tables.lock;
  await session.sync([]);
  const owned = table.all();
  if (owned.length === 0) return;
  if (!choice) {
    const message = `This account owns ${count(owned.length, "lock")}. Transfer or wipe each first.`;
    throw new Refusal("owns_locks", message);
  }
  for (const { id, removing } of owned) if (!removing) await locks.remove(id);
  await session.sync();
  const waiting = table.all();
  if (waiting.length > 0 && choice === "wipe") {
    const message = `${count(waiting.length, "lock")} must still confirm the wipe, so the account is not deleted yet.`;
    throw new Refusal("locks_waiting", message);
  }
  for (const { id } of waiting) if (table.get(id)) await locks.forget(id);
}

/** The news would go with the account, so it stops the deletion once. */
async function tellOfUnwipedLocks({ actionContext }: Session): Promise<void> {
  const [news] = unwipedNews(actionContext);
  if (!news) return;
  await createTransferActions(() => actionContext).dismissNews(news.ids);
  throw new Refusal("unwiped", `${news.text} To delete the account anyway, try again.`);
}

export async function deleteAccount(sessions: Sessions, request: AccountDeletion): Promise<void> {
  const session = sessions.current();
  const context = session.actionContext;
  const { email } = context.profile().account;
  const { secret } = await passwordWrapper(context.ports.scrypt, email, request.password);
  // First, so that no lock is wiped for someone who only found the device signed in.
  await context.api("checkPassword", { body: { secret } });
  await askScreenLock(context.ports, "Delete your account");
  await giveUpLocks(session, request.locks);
  if (request.locks !== "forget") await tellOfUnwipedLocks(session);
  // Only the owner's order returns a gateway to setup mode.
  const gateways = createGatewayActions(() => context);
  for (const { id } of context.db.tables.gateway.all()) await gateways.remove(id);
  const { token } = (await sessions.heldFor(email))!;
  await context.api("deleteAccount", { body: { secret } }).catch(async (error: unknown) => {
    const isOnlyReplyLost =
      isRefusal(error, "offline") && (await sessions.wasEndedOnPurpose(token));
    if (!isOnlyReplyLost) throw error;
  });
  await sessions.erase(session);
}
