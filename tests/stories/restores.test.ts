import { selectLostPhone } from "@smartlock/client";
import { describe, expect, it } from "vitest";
import { ENGINES, freshDatabase } from "../../packages/server/test/support/backend";
import { PASSWORD } from "../support/phone";
import { restorableScene } from "../support/restorableScene";
import { adminKeyOf, edit, keyringOf, opensWith, revoke, unlock } from "./steps";

const NEW_PASSWORD = "another good password";
const CHECK = { password: PASSWORD };

async function sync(...phones) {
  for (const phone of phones) await phone.act((client) => client.sync());
}

async function expectSignedOut(phone) {
  await expect(sync(phone)).rejects.toMatchObject({ code: "signed_out" });
}

async function signInAgain(...phones) {
  for (const phone of phones) {
    await expectSignedOut(phone);
    await sync(await phone.signIn());
  }
}

const changeKey = (phone, lock) => phone.act(({ locks }) => locks.changeKey(lock.id));

describe.each(ENGINES)("a backup restored on %s", (engine) => {
  async function withAda() {
    const setting = await restorableScene(engine);
    const ada = await setting.owner.give(setting.lock, "Ada", { pin: "482915" });
    await sync(setting.owner);
    return { ...setting, ada };
  }

  it("gets from the owner's phone all that happened since", async () => {
    const { backUp, device, owner, lock, door, ada } = await withAda();
    const guest = await device("guest@example.com");
    const ben = await owner.give(lock, "Ben", { pin: "591837", invite_email: guest.email });
    await sync(owner, guest);
    const restore = await backUp();
    await revoke(owner, ada);
    await changeKey(owner, lock);
    await edit(owner, ben, { pin: "606061" });
    const later = await owner.pair("Storage B", { group: "Site 1" });
    await sync(owner);
    door.keypad("606061");
    await sync(owner);
    await restore();
    await signInAgain(owner, guest);

    const tablet = await device(undefined, { radio: { state: "off" } });
    await sync(tablet);
    expect(tablet.lock(later).group).toBe("Site 1");
    expect(tablet.grant(ada).status.kind).toBe("removed");
    expect(tablet.client.grants.pinOf(ben)).toBe("606061");
    expect(tablet.lock(lock)).toMatchObject({ problems: [], key_changes: 1 });
    expect(await tablet.logs()).toMatchObject([{ holder_name: "Ben" }]);
    expect(await unlock(guest, lock)).toMatchObject({ open: true });
  });

  it("keeps a key change that had not reached the lock", async () => {
    const { backUp, device, owner, lock, door, ada } = await withAda();
    const restore = await backUp();
    owner.radio.setState("off");
    await changeKey(owner, lock);
    await restore();
    await revoke(owner, ada);
    await signInAgain(owner);

    const tablet = await device(undefined, { radio: { state: "off" } });
    await sync(tablet);
    expect(tablet.lock(lock)).toMatchObject({ key_changes: 1, key_frames: [expect.any(String)] });
    owner.setOnline(false);
    owner.radio.setState("on");
    await sync(owner);
    expect(door.keypad("482915")).toBe(false);
    expect(await unlock(owner, lock)).toMatchObject({ open: true });
  });

  it.each([1, 2])(
    "loses no key when a device that missed a key change makes %i of its own",
    async (changes) => {
      const { backUp, device, owner, lock, door, ada } = await withAda();
      const tablet = await device(undefined, { radio: { state: "off" } });
      const restore = await backUp();
      await changeKey(owner, lock);
      const ben = await owner.give(lock, "Ben", { pin: "591837" });
      await sync(owner);
      await restore();
      await signInAgain(tablet);
      for (let n = 0; n < changes; n++) await changeKey(tablet, lock);
      await revoke(tablet, ada);
      await sync(tablet);
      owner.radio.setState("off");
      await signInAgain(owner);

      tablet.radio.setState("on");
      await sync(tablet, tablet);
      expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, true]);
      expect(tablet.client.grants.pinOf(ben)).toBe("591837");
      expect(await unlock(tablet, lock)).toMatchObject({ open: true });
    }
  );

  it("does not bring back a phone that was signed out since, or its offer of a lock", async () => {
    const { backUp, device, owner, lock, ada } = await withAda();
    const [sold, buyer] = [await device(), await device("buyer@example.com")];
    const offer = await sold.act(({ transfers }) => transfers.send(lock.id, buyer.email));
    const restore = await backUp();
    const devices = await owner.act(({ account }) => account.devices());
    await owner.act(({ account }) => account.signOutDevice(devices.find((d) => !d.current).id));
    await restore();
    await signInAgain(owner, buyer);
    await edit(owner, ada, { pin: "606061" });
    await sync(owner);

    await expectSignedOut(sold);
    await expect(sold.signIn("a guess at the password")).rejects.toMatchObject({
      code: "wrong_password",
    });
    await expect(buyer.act(({ transfers }) => transfers.accept(offer.id))).rejects.toMatchObject({
      code: "transfer_closed",
    });
  });

  it.each(["on", "off"])(
    "lets a lost phone use nothing that it had, though it comes first (owner's radio %s)",
    async (radio) => {
      const { world, backUp, device, owner: lost, lock, ada } = await withAda();
      await lost.act(({ account }) => account.createRecoveryKey(CHECK));
      const oldRecoveryKey = lost.state.unsavedRecoveryKey;
      const [keyring, oldKey] = [keyringOf(world, lost), adminKeyOf(world, lost, lock)];
      const restore = await backUp();
      const owner = await device(undefined, { radio: { state: radio } });
      await owner.act(({ account }) => account.lockOutLostPhone(CHECK, NEW_PASSWORD));
      owner.password = NEW_PASSWORD;
      const recoveryKey = owner.state.unsavedRecoveryKey;
      await sync(owner);
      await restore();

      const outcome = (action) => lost.act(action).catch(({ code }) => code);
      const tries = async () => [
        await outcome(({ auth }) => auth.signIn(lost.email, PASSWORD)),
        await outcome(({ auth }) => auth.signIn(lost.email, "the finder's password", "000000")),
        await outcome(({ auth }) =>
          auth.recover(lost.email, oldRecoveryKey, "the finder's password")
        ),
      ];
      await expectSignedOut(lost);
      expect(await tries()).toEqual(["restored", "wrong_code", "restored"]);
      await signInAgain(owner);
      expect(await tries()).toEqual(["wrong_password", "wrong_password", "wrong_recovery_key"]);

      owner.radio.setState("on");
      await sync(owner);
      expect(selectLostPhone(owner.state).remaining).toBe("1 person needs a new PIN.");
      await edit(owner, ada, { pin: "606061" });
      await sync(owner);
      expect(keyring.openPin(owner.lock(lock), owner.grant(ada))).toBeNull();
      expect(await opensWith(world, lock.door, oldKey)).toBe(false);

      const third = await device(undefined, { signedOut: true });
      const recover = (code) =>
        third.act(({ auth }) => auth.recover(owner.email, recoveryKey, "a third password", code));
      await recover();
      await recover(world.mailedCode(owner.email));
      await sync(third);
      expect(third.client.grants.pinOf(ada)).toBe("606061");
    }
  );

  it("keeps a replaced password from the finder, though the owner has to use it once more", async () => {
    const { backUp, device, owner: lost } = await withAda();
    const restore = await backUp();
    const owner = await device();
    await owner.act(({ account }) => account.lockOutLostPhone(CHECK, NEW_PASSWORD));
    await restore();

    const browser = await device(undefined, { signedOut: true });
    await expect(browser.signIn(NEW_PASSWORD)).rejects.toThrow("may hold an earlier password");
    await browser.signIn(PASSWORD);
    await expectSignedOut(lost);
    expect(await lost.act(({ auth }) => auth.signIn(lost.email, PASSWORD))).toBe("restored");
    await expect(lost.signIn("the finder's password")).rejects.toThrow("not right");

    await signInAgain(owner);
    expect(selectLostPhone(owner.state).remaining).toBe("1 person needs a new PIN.");
    expect(await lost.act(({ auth }) => auth.signIn(lost.email, PASSWORD))).toBe("restored");
  });

  it.each(["the same", "another"])(
    "gets back an account made since, and its locks, when %s device signs in first",
    async (first) => {
      const { backUp, device } = await restorableScene(engine);
      const restore = await backUp();
      const late = await device("late@example.com");
      const lock = await late.pair("Shed");
      const ada = await late.give(lock, "Ada", { pin: "482915" });
      await sync(late);
      await restore();

      const tablet = await device(late.email, { signedOut: first !== "another" });
      await signInAgain(late);
      await sync(await tablet.signIn());
      expect(tablet.client.grants.pinOf(ada)).toBe("482915");
      await revoke(tablet, ada);
      await sync(tablet);
      expect([lock.door.keypad("482915"), tablet.lock(lock).problems]).toEqual([false, []]);
    }
  );

  it("undoes a transfer only on the server, where sending it again finishes it", async () => {
    const { backUp, device, owner, lock, door, ada } = await withAda();
    const buyer = await device("buyer@example.com");
    async function transfer() {
      const { id } = await owner.act(({ transfers }) => transfers.send(lock.id, buyer.email));
      await buyer.act(({ transfers }) => transfers.accept(id));
      await sync(buyer);
    }
    const restore = await backUp();
    await transfer();
    await restore();
    await signInAgain(owner, buyer);
    await expect(unlock(owner, lock)).rejects.toThrow();
    await revoke(buyer, ada);
    await sync(buyer);
    expect(door.keypad("482915")).toBe(false);

    await transfer();
    expect([buyer.state.unsent, buyer.lock(lock).problems]).toEqual([0, []]);
    expect(await unlock(buyer, lock)).toMatchObject({ open: true });
  });

  it("is not needed after a start on an empty database, even if the owner signed in there", async () => {
    const { database, serve, owner, door, ada } = await withAda();
    await serve(await freshDatabase(engine));
    await signInAgain(owner);
    await serve(database);
    await revoke(owner, ada);
    await signInAgain(owner);
    expect([door.keypad("482915"), owner.grant(ada).status.kind, owner.state.unsent]).toEqual([
      false,
      "removed",
      0,
    ]);
  });
});
