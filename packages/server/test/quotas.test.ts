import { randomBytes, randomUUID } from "node:crypto";
import { CARRIED_BYTES_PER_LOCK } from "@smartlock/domain";
import { describe, expect, it, onTestFinished } from "vitest";
import { ACCOUNT_LIMITS } from "../src/common/limits";
import { allowanceAt } from "../src/rules/quotas";
import { DAY, ENGINES, startBackend } from "./support/backend";
import { LockFixture, edited, groupBody, stamp } from "./support/lockFixture";

const filler = (bytes) => randomBytes(bytes).toString("base64");

function lowerLimits(limits) {
  const usual = { ...ACCOUNT_LIMITS };
  Object.assign(ACCOUNT_LIMITS, limits);
  onTestFinished(() => Object.assign(ACCOUNT_LIMITS, usual));
}

const tags = (label) =>
  Array.from({ length: 100 }, (_, lock_slot) => ({
    ...{ id: randomUUID(), kind: "nfc", lock_slot, label, enrolled_at: 1, removed: lock_slot > 9 },
  }));

describe.each(ENGINES)("what an account may store on %s", (engine) => {
  async function setUp() {
    const backend = await startBackend(engine);
    await backend.signUp("operator@example.com");
    const owner = await backend.signUp();
    const door = await LockFixture.paired(backend, owner);
    const used = async () =>
      (await backend.db.selectFrom("storage_used").selectAll().execute())[0].bytes;
    return { backend, owner, door, used };
  }

  it("is no record larger than a real one", async () => {
    const { backend, owner, door } = await setUp();
    const buyer = await backend.signUp();
    const before = await backend.dump("rate_limits");
    for (const [route, body] of [
      ["saveGrant", { ...door.saveBody(door.draft()), frame: filler(2000) }],
      ["saveGrant", { ...door.saveBody(door.draft({ revoked: true })), frame: filler(500) }],
      ["saveGrant", door.saveBody(door.draft({ credentials: tags("👩‍👩‍👧".repeat(40)) }))],
      ["editLock", { ...door.editBody(), frame: filler(16_000) }],
      ["pairLock", { ...door.pairing, id: randomUUID(), past_keys_enc: [filler(384)] }],
      ["sendTransfer", { ...door.transferBody(buyer), handover: filler(40_000) }],
      ["changeLockKey", { ...door.keyChangeBody(), past_keys_enc: [filler(384)] }],
    ]) {
      expect(await owner.outcome(route, { id: door.id, body }), route).toBe("413 too_large");
    }
    expect(await backend.dump("rate_limits")).toEqual(before);
  });

  it("includes the largest real grant, and a revocation of any size", async () => {
    const { door } = await setUp();
    const grant = await door.give({ credentials: tags("🔑".repeat(40)) });
    const credentials = grant.credentials.map((tag) => ({ ...tag, label: "👩‍👩‍👧".repeat(40) }));
    expect((await door.revoke({ ...grant, credentials })).revoked).toBe(true);
    expect((await door.revoke(door.draft({ credentials }))).revoked).toBe(true);
  });

  it("is 5 MB at once, however many locks it invents, and 5 MB more a minute later", async () => {
    const { backend, owner, door, used } = await setUp();
    for (let n = 0; n < 20; n++) await LockFixture.paired(backend, owner);
    const large = () => door.saveBody(door.draft({ credentials: tags("🔑".repeat(40)) }));
    for (const megabytes of [5, 10]) {
      const saves = Array.from({ length: 170 }, large);
      const { results } = await owner.call("saveGrants", { body: { saves } });
      expect(results.at(-1).error).toBe("account_full");
      expect((await used()) / 1e6).toBeCloseTo(megabytes, 1);
      backend.clock.jump(60_000);
    }
  });

  it("does not pile up in an account that lies unused", async () => {
    const { backend, door, used } = await setUp();
    backend.clock.jump(25 * DAY);
    await door.give();
    expect(allowanceAt(25 * DAY) - (await used())).toBeLessThan(ACCOUNT_LIMITS.bytesSavedUp);
  });

  it("is limited in locks", async () => {
    const { backend, owner } = await setUp();
    lowerLimits({ locks: 1 });
    await expect(LockFixture.paired(backend, owner)).rejects.toThrow("too_many_locks");
  });

  it("when used up, still lets access end, and loses no event", async () => {
    const { backend, owner, door, used } = await setUp();
    const [ada, ben] = [await door.give({ pin: "482915" }), await door.give({ pin: "730461" })];
    await door.visit();
    lowerLimits({ bytesAtFirst: await used() });
    await expect(door.give()).rejects.toThrow("account_full");
    await expect(LockFixture.paired(backend, owner)).rejects.toThrow("account_full");
    expect(await owner.outcome("saveGroup", { body: groupBody() })).toBe("409 account_full");

    door.lock.enterPin("482915");
    await door.revoke(ada);
    expect((await door.revoke(door.draft())).revoked).toBe(true);
    await door.save(edited(ben, { paused: stamp(2) }, { paused: true }));
    await expect(door.visit()).rejects.toThrow("account_full");
    expect(await door.stored(ada)).toMatchObject({ revoked: true, synced: true });
    expect(await door.stored(ben)).toMatchObject({ paused: true, synced: true });
    expect((await owner.call("listLogs")).items).toEqual([]);

    backend.clock.jump(DAY / 24);
    await door.give();
    await door.visit();
    expect((await owner.call("listLogs")).items).toMatchObject([{ grant_id: ada.id }]);
  });

  it("puts only so many of one owner's grants on someone's phone", async () => {
    const { backend, door } = await setUp();
    const guest = await backend.signUp();
    lowerLimits({ grantsPerAppUser: 2 });
    const invite = () => door.give({ invite_email: guest.email });
    const [first, second] = [await invite(), await invite()];
    await expect(invite()).rejects.toThrow("too_many_doors");
    await door.save(edited(second, { paused: stamp(2) }, { paused: true }));
    await door.revoke(first);
    const third = await invite();
    const shown = (await guest.news()).access.map(({ id }) => id);
    expect(shown.sort()).toEqual([second.id, third.id].sort());
  });

  it("gives an app user a bounded load to carry, with the urgent frames in it", async () => {
    const { backend, owner, door } = await setUp();
    const guest = await backend.signUp();
    const ada = await door.give({ pin: "482915" });
    await door.visit();
    for (let batch = 0; batch < 2; batch++) {
      const saves = Array.from({ length: 200 }, () => ({
        ...door.saveBody(door.draft()),
        frame: filler(600),
      }));
      await owner.call("saveGrants", { body: { saves } });
    }
    await door.revoke(ada);
    await door.give({ invite_email: guest.email });
    expect(await door.frames()).toHaveLength(402);
    expect(JSON.stringify(await door.frames(guest)).length).toBeLessThan(
      CARRIED_BYTES_PER_LOCK * 1.01
    );
    const { frames } = await guest.call("listFrames", { id: door.id, query: { max_bytes: 1024 } });
    expect(frames).toMatchObject([{ kind: "delete" }, { own: true }]);
  });
});
