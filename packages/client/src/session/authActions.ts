import {
  accept,
  emailSchema,
  mailedCodeSchema,
  personNameSchema,
  type RouteReply,
} from "@smartlock/domain";
import { withDeadline } from "@smartlock/protocol";
import type { AuthActions } from "../actions/types";
import {
  newAccountKeys,
  passwordWrapper,
  recoveryWrapper,
  rewrap,
  type Wrapper,
} from "../keys/accountKeys";
import type { ClientPorts } from "../platform/ports";
import { createApi } from "../serverLink/api";
import type { Sessions } from "./sessions";

/** Signing out does not wait longer than this for a server that cannot be reached. */
const SIGN_OUT_WAIT_MS = 5000;

function acceptCode(typed: string): string {
  return accept(mailedCodeSchema, typed.replace(/[\s-]/g, ""), "code");
}

export function createAuthActions(ports: ClientPorts, sessions: Sessions): AuthActions {
  const api = createApi(ports);
  const device_name = personNameSchema.safeParse(ports.deviceName).data ?? "Device";

  function enter(reply: RouteReply<"recover">, wrapper: Wrapper): Promise<void> {
    return sessions.begin(reply.token, reply.account, wrapper.unwrap(reply.account_key_enc));
  }

  return {
    async signIn(typedEmail, password, typedCode) {
      const email = accept(emailSchema, typedEmail, "email");
      const code = typedCode === undefined ? undefined : acceptCode(typedCode);
      const wrapper = await passwordWrapper(ports.scrypt, email, password);
      const keys = code === undefined ? undefined : newAccountKeys(wrapper, ports.random);
      const body = { email, secret: wrapper.secret, device_name, code, keys };
      const reply = await api("signIn", { body });
      if (reply.status === "signed_in") await enter(reply, wrapper);
      return reply.status;
    },

    async recover(typedEmail, recoveryKey, newPassword) {
      const email = accept(emailSchema, typedEmail, "email");
      const recovery = recoveryWrapper(recoveryKey);
      const wrapper = await passwordWrapper(ports.scrypt, email, newPassword);
      const reply = await api("recover", { body: { email, secret: recovery.secret, device_name } });
      const holder = { token: reply.token, accountKey: recovery.unwrap(reply.account_key_enc) };
      const signedIn = createApi(ports, {
        token: reply.token,
        accountKey: () => holder.accountKey,
        onUnauthorised: () => {},
      });
      await signedIn("setPassword", rewrap("setPassword", wrapper, holder, ports.random));
      await enter(reply, recovery);
    },

    async requestReset(typedEmail) {
      await api("requestReset", { body: { email: accept(emailSchema, typedEmail, "email") } });
    },

    async reset(typedEmail, typedCode, newPassword) {
      const email = accept(emailSchema, typedEmail, "email");
      const code = acceptCode(typedCode);
      const wrapper = await passwordWrapper(ports.scrypt, email, newPassword);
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
