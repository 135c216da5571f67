import { accept, emailSchema, personNameSchema, type RouteReply } from "@smartlock/domain";
import { randomId, withDeadline } from "@smartlock/protocol";
import type { AuthActions, SignInStatus } from "../actions/types";
import {
  acceptCode,
  acceptNewPassword,
  newAccountKeys,
  offerKeptKey,
  openPastKeys,
  passwordWrapper,
  recoveryWrapper,
  wrappedCopy,
  type Wrapper,
} from "../keys/accountKeys";
import type { ClientPorts } from "../platform/ports";
import { askScreenLock } from "../platform/screenLock";
import { createApi } from "../serverLink/api";
import { keysIn } from "./keychain";
import type { Sessions } from "./sessions";

/** Signing out does not wait longer than this for a server that cannot be reached. */
const SIGN_OUT_WAIT_MS = 5000;

export function createAuthActions(ports: ClientPorts, sessions: Sessions): AuthActions {
  const api = createApi(ports);
  const device_name = personNameSchema.safeParse(ports.deviceName).data ?? "Device";

  function enter(reply: RouteReply<"reset">, wrapper: Wrapper): Promise<void> {
    const key = wrapper.unwrap(reply.account_key_enc);
    return sessions.begin(reply.token, reply.account, [
      key,
      ...openPastKeys(key, reply.past_keys_enc),
    ]);
  }

  async function signIn(email: string, wrapper: Wrapper, code?: string): Promise<SignInStatus> {
    const saved = await sessions.heldFor(email);
    // With a code, the kept key gets in without the password.
    if (saved && code) await askScreenLock(ports, "Sign in with the keys on this device");
    const kept = saved
      ? offerKeptKey(saved.account, keysIn(saved), wrapper, ports.random)
      : undefined;
    const keys = code === undefined ? undefined : newAccountKeys(wrapper, ports.random);
    const body = { email, secret: wrapper.secret, device_name, code, keys, kept };
    const reply = await api("signIn", { body });
    if (reply.status === "signed_in") await enter(reply, wrapper);
    return reply.status;
  }

  return {
    async signIn(typedEmail, password, typedCode) {
      const email = accept(emailSchema, typedEmail, "email");
      const code = typedCode === undefined ? undefined : acceptCode(typedCode);
      if (code) acceptNewPassword(password);
      const status = await signIn(
        email,
        await passwordWrapper(ports.scrypt, email, password),
        code
      );
      if (status === "code_sent") acceptNewPassword(password);
      return status;
    },

    async recover(typedEmail, recoveryKey, newPassword, typedCode) {
      const email = accept(emailSchema, typedEmail, "email");
      const code = typedCode === undefined ? undefined : acceptCode(typedCode);
      const recovery = recoveryWrapper(recoveryKey);
      const { secret } = recovery;
      const wrapper = await passwordWrapper(ports.scrypt, email, acceptNewPassword(newPassword));
      const reply = await api("recover", { body: { email, secret, device_name, code } });
      if (reply.status !== "signed_in") return reply.status;

      const accountKey = recovery.unwrap(reply.account_key_enc);
      const signedIn = createApi(ports, {
        token: reply.token,
        accountKey: () => accountKey,
        onUnauthorised: () => {},
      });
      const password = wrappedCopy(wrapper, accountKey, ports.random);
      await signedIn("changeCredentials", {
        body: { id: randomId(ports.random), check: { secret }, password },
      });
      if (await sessions.heldFor(email)) {
        // This device's key may be newer than a restored server's, and only signing in offers it.
        await signedIn("signOut");
        return signIn(email, wrapper);
      }
      await enter(reply, recovery);
      return reply.status;
    },

    async requestReset(typedEmail) {
      await api("requestReset", { body: { email: accept(emailSchema, typedEmail, "email") } });
    },

    async reset(typedEmail, typedCode, newPassword) {
      const email = accept(emailSchema, typedEmail, "email");
      const code = acceptCode(typedCode);
      const wrapper = await passwordWrapper(ports.scrypt, email, acceptNewPassword(newPassword));
      const keys = newAccountKeys(wrapper, ports.random);
      const body = { email, secret: wrapper.secret, device_name, code, keys };
      await enter(await api("reset", { body }), wrapper);
    },

    async signOut() {
      const session = sessions.open;
      if (!session) return;
      const inTime = (work: Promise<unknown>): Promise<unknown> =>
        withDeadline(ports.clock, SIGN_OUT_WAIT_MS, work, () => new Error("late")).catch(
          () => null
        );
      await inTime(session.server.uploadNow());
      await sessions.end(session, "signed_out");
      await inTime(session.actionContext.api("signOut"));
    },
  };
}
