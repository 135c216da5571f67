import { describe, expect, it, onTestFinished, vi } from "vitest";
import { bytes32, DAY, ENGINES, eventually, startBackend } from "./support/backend";
import { LockFixture } from "./support/lockFixture";

const newKeys = () => ({ public_key: bytes32(), account_key_enc: bytes32() });
const other = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");

async function newcomer(engine, options) {
  const backend = await startBackend(engine, options);
  const body = { email: "new@example.com", secret: bytes32(), device_name: "Phone" };
  const tryCode = (code) =>
    backend.nobody.outcome("signIn", { body: { ...body, code, keys: newKeys() } });
  async function ask() {
    await backend.nobody.call("signIn", { body });
    return backend.codeFor(body.email);
  }
  return { backend, body, ask, tryCode };
}

describe.each(ENGINES)("accounts on %s", (engine) => {
  it("gives nobody an address that they have not proved", async () => {
    const { backend, ask, tryCode } = await newcomer(engine);
    expect(await tryCode("123456")).toBe("403 code_expired");
    const code = await ask();
    const [{ subject, text }] = backend.mails;
    expect(`${subject} ${text}`.match(/\d{6}/g)).toEqual([code, code]);
    expect(await tryCode(other(code))).toBe("403 wrong_code");
    expect((await backend.dump()).accounts).toEqual([]);
    expect(await tryCode(code)).toBe("ok");
  });

  it("ends a code after five wrong tries, even made at once, and after ten minutes", async () => {
    const { backend, ask, tryCode } = await newcomer(engine);
    let code = await ask();
    const outcomes = await Promise.all(Array.from({ length: 12 }, () => tryCode(other(code))));
    expect(outcomes.filter((outcome) => outcome === "403 wrong_code")).toHaveLength(5);
    expect(await tryCode(code)).toBe("403 code_expired");
    code = await ask();
    backend.clock.jump(600_000);
    expect(await tryCode(code)).toBe("403 code_expired");
  });

  it("does not let a new code reset the guessing without limit", async () => {
    const { backend, body, ask, tryCode } = await newcomer(engine, { rateLimits: false });
    for (let round = 0; round < 4; round++) {
      const code = await ask();
      for (let guess = 0; guess < 5; guess++) await tryCode(other(code));
    }
    expect(await backend.nobody.outcome("signIn", { body })).toBe("429 rate_limited");
    backend.clock.jump(DAY);
    expect(await tryCode(await ask())).toBe("ok");
  });

  it("says so when the code cannot be mailed", async () => {
    const mailer = { send: () => Promise.reject(new Error("no route")) };
    const { backend, body } = await newcomer(engine, { mailer });
    expect(await backend.nobody.outcome("signIn", { body })).toBe("503 mail_failed");
  });

  it("limits wrong passwords, and never answers one with 401", async () => {
    const backend = await startBackend(engine, { rateLimits: { wrongSecrets: 3 } });
    const { credentials, keys } = await backend.signUp("Ada@Example.com".toLowerCase());
    const signIn = (fields) =>
      backend.nobody.attempt("signIn", { body: { ...credentials, ...fields } });
    for (let i = 0; i < 5; i++) {
      const { data } = await signIn({ email: " ADA@example.com " });
      expect(data.account_key_enc).toBe(keys.account_key_enc);
    }
    for (let i = 0; i < 3; i++) {
      expect((await signIn({ secret: bytes32() })).outcome).toBe("403 wrong_password");
    }
    expect((await signIn()).outcome).toBe("429 rate_limited");
    vi.setSystemTime(Date.now() + 15 * 60_000);
    onTestFinished(() => vi.useRealTimers());
    expect((await signIn()).outcome).toBe("ok");
  });

  it("signs the other devices out, sockets too, when the password changes", async () => {
    const backend = await startBackend(engine);
    const ada = await backend.signUp();
    const tablet = await backend.nobody.call("signIn", { body: ada.credentials });
    const [kept, dropped] = [
      await backend.connect("phone", ada.token),
      await backend.connect("phone", tablet.token),
    ];
    expect((await ada.call("listDevices")).filter(({ current }) => !current)).toHaveLength(1);
    const request = ada.replacing("password");
    const body = request.body.password;
    await ada.call("changeCredentials", request);
    await eventually(() => expect(dropped.closedWith).toBe(4401));
    expect(kept.closedWith).toBe(null);
    expect(await backend.caller(tablet.token).outcome("listDevices")).toBe("401 unauthorised");
    expect(await backend.nobody.outcome("signIn", { body: ada.credentials })).toMatch("403");
    const again = { ...ada.credentials, secret: body.secret };
    const { account_key_enc } = await backend.nobody.call("signIn", { body: again });
    expect(account_key_enc).toBe(body.account_key_enc);
  });

  it("recovers only by the recovery key, with the account key wrapped by it", async () => {
    const backend = await startBackend(engine);
    const ada = await backend.signUp();
    const recover = (secret) =>
      backend.nobody.attempt("recover", { body: { ...ada.credentials, secret } });
    const request = ada.replacing("recovery");
    const body = request.body.recovery;
    expect((await recover(body.secret)).outcome).toBe("403 wrong_recovery_key");
    expect(await ada.call("changeCredentials", request)).toMatchObject({ has_recovery_key: true });
    expect((await recover(ada.credentials.secret)).outcome).toBe("403 wrong_recovery_key");
    expect((await recover(body.secret)).data.account_key_enc).toBe(body.account_key_enc);
  });

  it("resets by mail only an account with no locks, and lets what was sealed to it lapse", async () => {
    const backend = await startBackend(engine);
    const [owner, guest] = [await backend.signUp(), await backend.signUp()];
    const door = await LockFixture.paired(backend, owner);
    const grant = await door.give({ invite_email: guest.email }, guest);
    const transfer = await owner.call("sendTransfer", { body: door.transferBody(guest) });
    await eventually(() => expect(backend.mails).toHaveLength(3));
    await owner.news();
    async function resetBody({ email, credentials }) {
      await backend.nobody.call("requestReset", { body: { email } });
      return { ...credentials, secret: bytes32(), code: backend.codeFor(email), keys: newKeys() };
    }
    const reset = (body) => backend.nobody.attempt("reset", { body });

    expect((await reset(await resetBody(owner))).outcome).toBe("409 owns_locks");
    const body = await resetBody(guest);
    const { data } = await reset(body);
    expect((await reset(body)).outcome).toBe("403 code_expired");
    expect(await guest.outcome("listDevices")).toBe("401 unauthorised");
    expect(await owner.news()).toMatchObject({
      grants: [{ id: grant.id, sealed_for: null, account_public_key: body.keys.public_key }],
      transfers: [{ id: transfer.id, state: "cancelled" }],
    });
    const { access } = await backend.caller(data.token).call("changes", { query: { since: 0 } });
    expect(access).toMatchObject([{ sealed_key: null }]);
  });
});
