import { describe, expect, it } from "vitest";
import { PASSWORD } from "../support/phone";
import { scene } from "../support/scene";
import { remotePhone, unlock } from "./steps";

const NEW_PASSWORD = "another good password";
const CHECK = { password: PASSWORD };

async function withNewDevice() {
  const setting = await scene();
  const { world, owner, lock } = setting;
  const id = await owner.give(lock, "Ada", { pin: "482915" });
  const device = await world.phone(undefined, { signedOut: true, name: "New phone" });
  const recover = (key) =>
    device.act(({ auth }) => auth.recover(owner.email, key, "a third password"));
  return { ...setting, id, device, recover };
}

async function newRecoveryKey(phone, check = CHECK) {
  await phone.act(({ account }) => account.createRecoveryKey(check));
  return phone.state.unsavedRecoveryKey;
}

const changePassword = (phone, check = CHECK, options) =>
  phone.act(({ account }) => account.changePassword(check, NEW_PASSWORD, options));
const codeOf = (action) =>
  action.then(
    () => "done",
    ({ code }) => code
  );

/** The server takes the next change, and its answer is lost; the phone may then stay offline. */
function loseNextAnswer(phone, { staysOffline }) {
  const { adapter } = phone.network;
  phone.network.adapter = async (config) => {
    const response = await adapter(config);
    if (config.url !== "/account/credentials") return response;
    phone.network.adapter = adapter;
    phone.setOnline(!staysOffline);
    throw new Error("The answer was lost");
  };
}

describe("passwords", () => {
  it("a changed password signs the others out, and alone opens the keys on a new device", async () => {
    const { world, owner, lock, id, device } = await withNewDevice();
    const tablet = await remotePhone(world);
    await changePassword(owner);
    expect([owner.state.phase, tablet.state.phase]).toEqual(["ready", "signed_out"]);
    expect(tablet.secrets.size).toBe(0);
    expect(await codeOf(device.signIn(PASSWORD))).toBe("wrong_password");
    await device.signIn(NEW_PASSWORD);
    expect(device.client.grants.pinOf(id)).toBe("482915");
    expect(await unlock(device, lock)).toMatchObject({ open: true });
  });

  it("only the newest recovery key, however it is typed, sets a new password", async () => {
    const { owner, id, device, recover } = await withNewDevice();
    const [retired, key] = [await newRecoveryKey(owner), await newRecoveryKey(owner)];
    expect(await codeOf(recover(retired))).toBe("wrong_recovery_key");
    await recover(key.toLowerCase().replaceAll("-", " "));
    expect(device.client.grants.pinOf(id)).toBe("482915");
    expect((await owner.signIn("a third password")).state.locks.size).toBe(1);
  });

  it("a mailed code does not reset an account that owns locks", async () => {
    const { world, owner, device } = await withNewDevice();
    await device.act(({ auth }) => auth.requestReset(owner.email));
    const code = world.mailedCode(owner.email);
    const reset = device.act(({ auth }) => auth.reset(owner.email, code, NEW_PASSWORD));
    expect([await codeOf(reset), owner.state.phase]).toEqual(["owns_locks", "ready"]);
  });

  it("a signed-in phone changes neither secret without the password and its screen lock", async () => {
    const { owner } = await scene();
    const guess = { password: "a guess at the password" };
    for (const change of [newRecoveryKey, changePassword]) {
      owner.screenLock = true;
      expect(await codeOf(change(owner, guess))).toBe("wrong_current_password");
      owner.screenLock = false;
      expect(await codeOf(change(owner))).toBe("not_confirmed");
    }
    expect(owner.state).toMatchObject({
      unsavedRecoveryKey: null,
      account: { last_change_id: null },
    });
  });

  it("a forgotten password takes a code mailed for this device, and its screen lock", async () => {
    const { world, owner, device } = await withNewDevice();
    const tablet = Object.assign(await remotePhone(world), { screenLock: true });
    const ask = () => owner.act(({ account }) => account.requestCode());
    expect(await codeOf(ask())).toBe("no_screen_lock");
    owner.screenLock = true;
    await ask();
    const check = { code: world.mailedCode(owner.email) };
    expect(await codeOf(changePassword(tablet, check))).toBe("code_expired");
    const outcomes = [];
    for (owner.screenLock of [null, false, true, true])
      outcomes.push(await codeOf(changePassword(owner, check)));
    expect(outcomes).toEqual(["no_screen_lock", "not_confirmed", "done", "code_expired"]);
    expect((await device.signIn(NEW_PASSWORD)).state.locks.size).toBe(1);
  });

  it.each([
    [undefined, "wrong_recovery_key"],
    [{ keepRecoveryKey: true }, "done"],
  ])("after a password change with %o, the old recovery key gets: %s", async (options, outcome) => {
    const { world, owner, recover } = await withNewDevice();
    const key = await newRecoveryKey(await world.phone(undefined, { name: "Phone 2" }));
    const { device_name, created_at } = owner.state.account.recovery;
    expect([device_name, world.clock.now() - created_at < 2000]).toEqual(["Phone 2", true]);
    await changePassword(owner, CHECK, options);
    expect(owner.state.unsavedRecoveryKey === null).toBe(!!options);
    expect(await codeOf(recover(key))).toBe(outcome);
  });

  it("the owner is mailed about each new device and each change", async () => {
    const { world, owner, recover } = await withNewDevice();
    await world.phone(undefined, { name: "Tablet" });
    await recover(await newRecoveryKey(owner));
    const mails = world.sim.mail.inbox(owner.email).slice(0, -1).reverse();
    expect(
      mails.map(({ subject, text }) => [subject.split(": ")[1], /Device: (.*)/.exec(text)[1]])
    ).toEqual([
      ["A new device signed in", "Tablet"],
      ["You have a new recovery key", "Test phone"],
      ["Your recovery key was used", "New phone"],
      ["Your password was changed", "New phone"],
    ]);
  });
});

describe("a lost answer", () => {
  it("is no failure once the server can say that the change was made", async () => {
    const { owner, device } = await withNewDevice();
    loseNextAnswer(owner, { staysOffline: false });
    await changePassword(owner);
    expect((await device.signIn(NEW_PASSWORD)).state.phase).toBe("ready");
  });

  it("is otherwise called unconfirmed, and the same change can be asked for again", async () => {
    const { owner } = await scene();
    loseNextAnswer(owner, { staysOffline: true });
    expect(await codeOf(changePassword(owner))).toBe("unconfirmed");
    owner.setOnline(true);
    expect(await codeOf(changePassword(owner))).toBe("done");
  });

  it.each(["createRecoveryKey", "lockOutLostPhone"])(
    "to %s loses no key, though the app is then killed",
    async (action) => {
      const { world, owner, lock, device, recover } = await withNewDevice();
      loseNextAnswer(owner, { staysOffline: true });
      const change = owner.act(({ account }) => account[action](CHECK, NEW_PASSWORD));
      expect([await codeOf(change), owner.state.unsavedRecoveryKey]).toEqual(["unconfirmed", null]);
      await owner.launch();
      owner.setOnline(true);
      await world.settle(10_000);
      expect(await unlock(owner, lock)).toMatchObject({ open: true });

      const key = (await owner.launch()).state.unsavedRecoveryKey;
      await owner.act(({ account }) => account.markRecoveryKeySaved());
      expect([...owner.secrets.values(), ...owner.stored.values()].join()).not.toContain(key);
      await recover(key);
      expect(await unlock(device, lock)).toMatchObject({ open: true });
    }
  );
});
