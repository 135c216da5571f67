import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { bytes32, ENGINES, startBackend } from "./support/backend";
import { LockFixture, edited, groupBody, stamp } from "./support/lockFixture";

describe.each(ENGINES)("locks on %s", (engine) => {
  async function setUp() {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    const door = await LockFixture.paired(backend, owner);
    await owner.news();
    return { backend, owner, door };
  }

  it("answers each edit of a batch by itself", async () => {
    const { backend, owner, door } = await setUp();
    const other = await LockFixture.paired(backend, owner);
    const rename = (lock) => ({
      ...lock.editBody({ name: stamp(2) }, { name: "Annexe" }),
      id: lock.id,
    });
    const edits = [
      { ...rename(other), key_id: "0".repeat(16) },
      rename(door),
      { ...rename(door), id: randomUUID() },
    ];
    const { results } = await owner.call("editLocks", { body: { edits } });
    expect(results).toMatchObject([
      { error: "key_changed" },
      { name: "Annexe" },
      { error: "not_found" },
    ]);
    const { items } = await owner.call("listLocks");
    expect(items.filter(({ name }) => name === "Annexe")).toMatchObject([{ id: door.id }]);
  });

  it("takes a repeated pairing as nothing new, and lets another account use the hardware ID", async () => {
    const { backend, owner, door } = await setUp();
    expect(await owner.call("pairLock", { body: door.pairing })).toMatchObject({ battery_pct: 90 });
    expect((await owner.news()).locks).toEqual([]);
    const forged = { ...door.pairing, public_key: bytes32() };
    expect(await owner.outcome("pairLock", { body: forged })).toBe("409 other_lock");
    const stranger = await backend.signUp();
    const copy = await stranger.call("pairLock", { body: { ...forged, id: randomUUID() } });
    expect(copy.battery_pct).toBe(null);
    expect((await owner.call("listLocks")).items).toHaveLength(1);
  });

  it("loses neither of two devices' edits, and parks a frame until the lock holds it", async () => {
    const { door } = await setUp();
    await door.edit({ toggle_mode: stamp(5) }, { toggle_mode: true });
    const merged = await door.edit({ name: stamp(3, 2) }, { name: "Cellar" });
    expect(merged).toMatchObject({ name: "Cellar", toggle_mode: true, settings_parked: true });
    expect(await door.frameKinds()).toEqual(["settings"]);
    await door.visit();
    expect(door.lock.readout().toggle_mode).toBe(true);
    expect(await door.frameKinds()).toEqual([]);
  });

  it("asks for a fresh settings frame when no single one covers the merge", async () => {
    const { door } = await setUp();
    await door.edit({ toggle_mode: stamp(5) }, { toggle_mode: true });
    const merged = await door.edit({ time_zone: stamp(4, 2) }, { time_zone: "Europe/Berlin" });
    expect(merged.settings_parked).toBe(false);
    expect((await door.edit(merged.stamps, merged)).settings_parked).toBe(true);
    expect(await door.frameKinds()).toEqual(["settings"]);
  });

  it("ungroups the locks of a deleted group, one moved in late too", async () => {
    const { backend, owner, door } = await setUp();
    const group = groupBody();
    const early = await door.edit({ group_id: stamp(2) }, { group_id: group.id });
    expect(early.group_id).toBe(group.id);
    await owner.call("saveGroup", { body: group });
    await owner.news();
    await owner.call("saveGroup", { body: { ...group, deleted: true } });
    expect((await owner.news()).locks).toMatchObject([{ id: door.id, group_id: null }]);
    const renamed = edited(group, { name: stamp(9) }, { name: "Site 2" });
    expect(await owner.call("saveGroup", { body: renamed })).toMatchObject({ deleted: true });
    const late = await LockFixture.paired(backend, owner);
    expect((await late.edit({ group_id: stamp(2) }, { group_id: group.id })).group_id).toBe(null);
    expect(await owner.call("listGroups")).toEqual([]);
  });

  it("lists a lock as removing until its signed wipe, and never brings it back", async () => {
    const { backend, owner, door } = await setUp();
    const guest = await backend.signUp();
    const grant = await door.give({ invite_email: guest.email });
    await door.edit({}, { removing: true });
    expect(await door.record()).toMatchObject({ removing: true, settings_parked: true });
    await door.visit(guest);
    expect(door.lock.readout().paired).toBe(false);
    expect(await owner.news()).toMatchObject({ grants: [], removed: [{ id: door.id }] });
    expect((await guest.news()).removed).toEqual([{ kind: "access", id: grant.id }]);
    expect(await owner.outcome("pairLock", { body: door.pairing })).toBe("404 not_found");
    expect(await backend.dump()).toMatchObject({ grants: [], frames: [], receipts: [] });
  });

  it("stops calling grants active when the lock is reset, and restores them after pairing", async () => {
    const { owner, door } = await setUp();
    const grant = await door.give({ pin: "482915" });
    await door.visit();
    const [{ report: old }, firstPairing] = [await door.sync(), door.pairing];
    await owner.news();
    door.lock.factoryReset();
    await door.visit();
    expect((await owner.news()).grants).toMatchObject([{ state: "pending_sync", parked: false }]);

    await door.save(grant);
    await door.pair();
    await door.upload([old]);
    await owner.call("pairLock", { body: { ...firstPairing, removing: true } });
    expect(await door.frameKinds()).toEqual([]);
    expect(await door.record()).toMatchObject({
      key_id: door.keyId,
      door_pairing: door.pairing.paired_rev,
      past_keys_enc: [firstPairing.admin_key_enc],
      removing: false,
    });
    await door.save(grant);
    await door.visit();
    expect((await door.stored(grant)).state).toBe("active");
    expect(door.lock.enterPin("482915")).toBe(true);
  });

  it("lets only one of two key changes win, and refuses frames under the old key", async () => {
    const { owner, door } = await setUp();
    const oldKey = door.key;
    const [staleGrant, staleEdit] = [door.saveBody(door.draft()), door.editBody()];
    const rival = door.keyChangeBody();
    door.key = oldKey;
    const body = door.keyChangeBody();
    const { id } = door;
    await owner.call("changeLockKey", { id, body });
    expect(await owner.call("changeLockKey", { id, body })).toMatchObject({ key_changes: 1 });
    expect(await owner.outcome("changeLockKey", { id, body: rival })).toBe("409 key_changed");
    expect(await owner.outcome("saveGrant", { id, body: staleGrant })).toBe("409 key_changed");
    expect(await owner.outcome("editLock", { id, body: staleEdit })).toBe("409 key_changed");
    expect(await owner.outcome("editLock", { id, body: { ...staleEdit, frame: null } })).toBe("ok");
  });

  it("finishes a key change in one visit, with the owner's phone away", async () => {
    const { backend, owner, door } = await setUp();
    const guest = await backend.signUp();
    const grant = await door.give({ pin: "482915", invite_email: guest.email }, guest);
    await door.visit();
    await owner.call("changeLockKey", { id: door.id, body: door.keyChangeBody([grant]) });
    expect(await owner.news()).toMatchObject({
      locks: [{ settings_parked: false }],
      grants: [{ parked: false, sealed_for: null }],
    });
    await door.save(grant, guest);
    await door.edit();
    expect(await door.frameKinds()).toEqual(["key", "grant", "settings"]);
    await door.visit(guest);
    expect(await door.stored(grant)).toMatchObject({ state: "active", parked: true });
    expect(await door.record()).toMatchObject({ key_frames: [], settings_parked: true });
    expect(await door.frames()).toEqual([]);
  });

  it("takes newer keys from a phone after a restore, and keeps the status", async () => {
    const { owner, door } = await setUp();
    door.keyChangeBody();
    const body = { ...door.pairing, ...door.keyFields(), key_changes: 1 };
    const lock = await owner.call("pairLock", { body });
    expect(lock).toMatchObject({ key_id: door.keyId, key_changes: 1, battery_pct: 90 });
    expect((await owner.call("pairLock", { body: door.pairing })).key_id).toBe(door.keyId);
  });

  it("pages the list by key", async () => {
    const { owner, door } = await setUp();
    const ids = [door.id, ...Array.from({ length: 4 }, () => randomUUID())];
    for (const id of ids) await owner.call("pairLock", { body: { ...door.pairing, id } });
    const first = await owner.call("listLocks", { query: { limit: 3 } });
    const second = await owner.call("listLocks", { query: { limit: 3, after: first.next } });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.sort());
    expect(second.next).toBe(null);
  });
});
