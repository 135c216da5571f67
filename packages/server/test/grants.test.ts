import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { ENGINES, eventually, startBackend } from "./support/backend";
import { LockFixture, edited, stamp } from "./support/lockFixture";

describe.each(ENGINES)("grants on %s", (engine) => {
  async function setUp(options) {
    const backend = await startBackend(engine, options);
    const owner = await backend.signUp();
    return { backend, owner, door: await LockFixture.paired(backend, owner) };
  }

  it("calls a grant active, and a revocation done, only on the lock's receipt", async () => {
    const { door } = await setUp();
    const grant = await door.give({ pin: "482915" });
    expect(grant).toMatchObject({ state: "pending_sync", parked: true });
    await door.visit();
    expect(await door.stored(grant)).toMatchObject({ state: "active", synced: true });
    expect(await door.revoke(grant)).toMatchObject({ state: "revoked", synced: false });
    expect(door.lock.enterPin("482915")).toBe(true);
    await door.visit();
    expect(await door.stored(grant)).toMatchObject({ state: "revoked", synced: true });
    expect(door.lock.enterPin("482915")).toBe(false);
    expect(await door.frames()).toEqual([]);
  });

  it("keeps a revoked grant revoked, and parks nothing but its delete", async () => {
    const { door } = await setUp();
    const grant = await door.give({ pin: "482915" });
    await door.revoke(grant);
    const late = await door.save(edited(grant, { pin: stamp(99) }, door.pinFields("591837")));
    expect(late.revoked).toBe(true);
    expect(await door.frameKinds()).toEqual(["delete"]);
  });

  it("does not let a stale device's date edit bring back a replaced PIN", async () => {
    const { backend, door } = await setUp();
    const grant = await door.give({ pin: "482915" });
    await door.save(edited(grant, { pin: stamp(2) }, door.pinFields("591837")));
    const dates = { schedule_type: "range", valid_to: backend.clock.now() + 60_000 };
    const merged = await door.save(edited(grant, { schedule: stamp(3, 2) }, dates));
    expect(merged.parked).toBe(false);
    expect(await door.frames()).toHaveLength(2);
    expect((await door.save(merged)).parked).toBe(true);
    expect(await door.frames()).toHaveLength(1);
    await door.visit();
    expect([door.lock.enterPin("482915"), door.lock.enterPin("591837")]).toEqual([false, true]);
  });

  it("stores a duplicate PIN, and marks its frame as tried until the lock changes", async () => {
    const { door } = await setUp();
    const first = await door.give({ pin: "482915" });
    const second = await door.give({ pin: "482915" });
    await door.visit();
    expect(await door.stored(second)).toMatchObject({ held: { err: "duplicate" }, parked: true });
    expect(await door.frames()).toMatchObject([{ tried: (await door.record()).contents }]);
    await door.revoke(first);
    await door.visit();
    expect((await door.stored(second)).state).toBe("active");
  });

  it("ignores reports that are altered, from another lock, or replayed", async () => {
    const { backend, owner, door } = await setUp();
    const neighbour = await LockFixture.paired(backend, owner);
    const grant = await door.give({ pin: "482915" });
    const { report: added } = await door.sync([door.saveBody(grant).frame]);
    const altered = added.map((byte, index) => (index === 60 ? byte ^ 1 : byte));
    const before = await backend.dump();
    await door.upload([altered, (await neighbour.sync()).report, Uint8Array.of(1, 2, 3)]);
    expect(await backend.dump()).toEqual(before);

    await door.revoke(grant);
    door.battery = 15;
    await door.visit();
    await door.upload([added]);
    expect(await door.stored(grant)).toMatchObject({ synced: true, held: { deleted: true } });
    expect((await door.record()).battery_pct).toBe(15);
  });

  it("shows an entry that it was never sent, and attributes its events once it arrives", async () => {
    const { owner, door } = await setUp();
    const grant = door.draft({ pin: "482915" });
    await door.sync([door.saveBody(grant).frame]);
    door.lock.enterPin("482915");
    await door.visit();
    expect((await owner.news()).locks[0].unknown_entries).toMatchObject([{ grant: grant.id }]);
    expect(await door.save(grant)).toMatchObject({ state: "active", parked: true });
    expect((await owner.news()).locks).toMatchObject([{ unknown_entries: [] }]);
    const { items } = await owner.call("listLogs", { query: { person_id: grant.person_id } });
    expect(items).toMatchObject([{ holder_name: "Ada", result: "granted" }]);
    expect(await door.frames()).toEqual([]);
  });

  it("revokes a grant that the lock has deleted, whichever it hears of first", async () => {
    const { door } = await setUp();
    const [known, late] = [await door.give({ pin: "482915" }), door.draft({ pin: "591837" })];
    await door.sync([known, late].map(({ id }) => door.seal({ op: "delete_grant", grant: id })));
    await door.upload([(await door.sync()).report]);
    expect(await door.stored(known)).toMatchObject({ state: "revoked", synced: true });
    expect(await door.save(late)).toMatchObject({ state: "revoked", synced: true });
    expect(await door.frames()).toEqual([]);
  });

  it("gives each save of a batch its own result, and stores only the good ones", async () => {
    const { backend, owner, door } = await setUp();
    const stranger = await backend.signUp();
    const foreign = await LockFixture.paired(backend, stranger);
    const theirs = await foreign.give();
    const good = door.draft();
    const saves = [
      door.saveBody(good),
      door.saveBody(door.draft({ schedule_type: "weekly" })),
      { ...door.saveBody(door.draft()), key_id: "0".repeat(16) },
      foreign.saveBody(foreign.draft()),
      door.saveBody(door.draft({ id: theirs.id })),
      door.saveBody({ ...good, revoked: true }),
    ];
    const { results } = await owner.call("saveGrants", { body: { saves } });
    expect(results.map((result) => result.error ?? result.state)).toEqual([
      ...["pending_sync", "invalid", "key_changed", "not_found", "not_found", "revoked"],
    ]);
    expect(await door.frameKinds()).toEqual(["delete"]);
    expect(await foreign.stored(theirs)).toEqual(theirs);
  });

  it("repeats in a brief reply only the grants that it holds otherwise than as sent", async () => {
    const { owner, door } = await setUp();
    const stale = await door.give();
    await door.save(edited(stale, { paused: stamp(9) }, { paused: true }));
    const fresh = door.draft({ earlier: [] });
    const saves = [door.saveBody(fresh), door.saveBody(stale)];
    const { results } = await owner.call("saveGrants", { body: { saves, brief: true } });
    const [{ as_sent, ...added }, merged] = results;
    expect([as_sent, added.holder_name]).toEqual([true, undefined]);
    expect({ ...fresh, ...added }).toEqual(await door.stored(fresh));
    expect(merged).toMatchObject({ paused: true, holder_name: stale.holder_name });
  });

  it("loses no field when many devices edit one grant at once", async () => {
    const { door } = await setUp();
    const grant = await door.give();
    const tag = () => {
      const fields = { kind: "nfc", lock_slot: 1, label: "Fob", enrolled_at: 1, removed: true };
      return { id: randomUUID(), ...fields };
    };
    const edits = Array.from({ length: 40 }, () => ({ ...grant, credentials: [tag()] }));
    await Promise.all(edits.map((edit) => door.save(edit)));
    expect((await door.stored(grant)).credentials).toHaveLength(40);
  });

  it("waits for an invitee, mails them once, and shows them only their own grant", async () => {
    const { backend, owner, door } = await setUp();
    const second = await LockFixture.paired(backend, owner);
    const invite_email = "guest@example.com";
    const grant = await door.give({ invite_email, pin: "482915" });
    await second.give({ invite_email });
    await door.give({ holder_name: "Someone else" });
    await eventually(() => expect(backend.mails.at(-1).to).toBe(invite_email));
    await owner.news();

    const guest = await backend.signUp(invite_email);
    expect(backend.mails.filter(({ subject }) => /access/.test(subject))).toHaveLength(1);
    const { grants } = await owner.news();
    expect(grants.map(({ account_id }) => account_id)).toEqual([guest.id, guest.id]);
    expect((await door.save(grant, owner)).sealed_for).toBe(null);
    await door.save(grant, guest);
    const seen = await guest.news();
    expect(seen).toMatchObject({ locks: [], grants: [] });
    expect(JSON.stringify(seen)).not.toContain("Someone else");
    const access = seen.access.find(({ id }) => id === grant.id);
    expect(access).toMatchObject({ sealed_key: expect.any(String), frames_waiting: 2 });
    expect((await door.frames(guest)).map(({ own }) => own)).toEqual([true, false]);

    await door.save(edited(grant, { ble: stamp(2) }, { invite_email: null }));
    expect((await guest.news()).removed).toEqual([{ kind: "access", id: grant.id }]);
  });

  it("tells an app user of someone else's revocation, and of nothing after their own", async () => {
    const { backend, door } = await setUp();
    const guest = await backend.signUp();
    const own = await door.give({ invite_email: guest.email }, guest);
    const other = await door.give({ pin: "482915" });
    await door.visit();
    await guest.news();
    await door.revoke(other);
    expect((await guest.news()).access).toMatchObject([{ frames_waiting: 1 }]);
    await door.revoke(own);
    const revoked = { revoked: true, sealed_key: null, frames_waiting: 0 };
    expect((await guest.news()).access).toMatchObject([revoked]);
    await door.give();
    expect((await guest.news()).access).toEqual([]);
  });

  it("saves a grant whose invitation cannot be mailed, and mails it at the next save", async () => {
    const mails = [];
    let failures = 1;
    async function send(mail) {
      if (/access/.test(mail.subject) && failures-- > 0) throw new Error("no route");
      mails.push(mail);
    }
    const { door } = await setUp({ mails, mailer: { send } });
    const grant = await door.give({ invite_email: "guest@example.com" });
    await eventually(async () => {
      await door.save(grant);
      expect(mails.at(-1).to).toBe("guest@example.com");
    });
  });
});
