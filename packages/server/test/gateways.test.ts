import { decodeMessage, fromBase64, requestSchema } from "@smartlock/protocol";
import { describe, expect, it } from "vitest";
import { bytes32, DAY, ENGINES, eventually, startBackend } from "./support/backend";
import { addGateway, LockFixture, edited, stamp, tellNews } from "./support/lockFixture";

describe.each(ENGINES)("gateways on %s", (engine) => {
  async function setUp(limits) {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    const door = await LockFixture.paired(backend, owner, limits);
    const gateway = await addGateway(owner, [door]);
    const socket = await gateway.connect(backend);
    const synced = (grant) =>
      eventually(async () => expect((await door.stored(grant)).synced).toBe(true));
    const lockShows = (fields) => async () => expect(await door.record()).toMatchObject(fields);
    return { backend, owner, door, gateway, socket, synced, lockShows };
  }

  it("delivers a change and a revocation with no phone", async () => {
    const { door, synced } = await setUp();
    const grant = await door.give({ pin: "482915" });
    await synced(grant);
    expect(door.lock.enterPin("482915")).toBe(true);
    await synced(await door.revoke(grant));
    expect(door.lock.enterPin("482915")).toBe(false);
  });

  it("reads a lock once for new news, and not at all for old", async () => {
    const { owner, door, socket } = await setUp();
    door.lock.enterPin("905172");
    tellNews(socket, door);
    await eventually(async () => {
      const { items } = await owner.call("listLogs");
      expect(items).toMatchObject([{ method: "keypad_invalid", source: "gateway" }]);
    });
    tellNews(socket, door);
    await door.record();
    await door.record();
    expect(socket.all("relay")).toHaveLength(1);
  });

  it("flags a failed delivery after five retries, and still gets the delete through", async () => {
    const { backend, door, socket, synced, lockShows } = await setUp();
    const grant = await door.give({ pin: "482915" });
    await synced(grant);
    door.inRange = false;
    const before = socket.all("relay").length;
    await door.revoke(grant);
    await backend.passTimeUntil(lockShows({ delivery_failed: true }));
    expect(socket.all("relay").length - before).toBe(6);
    door.inRange = true;
    await backend.passTimeUntil(lockShows({ delivery_failed: false }), 4000);
    expect(door.lock.enterPin("482915")).toBe(false);
  });

  it.each(["retry", "news", "reconnect"])("takes a failed add up again on %s", async (cause) => {
    const { backend, owner, door, gateway, socket, synced, lockShows } = await setUp();
    door.inRange = false;
    const grant = await door.give({ pin: "482915" });
    await backend.passTimeUntil(lockShows({ delivery_failed: true }));
    door.inRange = true;
    if (cause === "retry") await owner.call("retryDelivery", { id: door.id });
    if (cause === "news") tellNews(socket, door);
    if (cause === "reconnect") await gateway.connect(backend);
    await synced(grant);
    await eventually(lockShows({ delivery_failed: false, online: true }));
  });

  it("counts a frame that the lock cannot read as a failure, and does not spin on it", async () => {
    const { backend, owner, door, socket, lockShows } = await setUp();
    const body = { ...door.saveBody(door.draft()), frame: "AAAA" };
    await owner.call("saveGrant", { id: door.id, body });
    await backend.passTimeUntil(lockShows({ delivery_failed: true }));
    expect(socket.all("relay")).toHaveLength(6);
  });

  it("sends a refused grant again as soon as a slot is free", async () => {
    const { door, synced } = await setUp({ slots: 1 });
    const first = await door.give({ pin: "482915" });
    await synced(first);
    const second = await door.give({ pin: "591837" });
    await eventually(async () => expect((await door.stored(second)).held.err).toBe("slot_full"));
    await door.revoke(first);
    await synced(second);
    expect((await door.record()).delivery_failed).toBe(false);
  });

  it("sets a clock that a battery swap has lost", async () => {
    const { door, socket, lockShows } = await setUp();
    door.clockOffset = null;
    tellNews(socket, door);
    await eventually(() => expect(door.clockOffset).toBe(0));
    await eventually(lockShows({ clock_lost: false }));
  });

  it("follows the heartbeat, and writes nothing for a ping", async () => {
    const { backend, owner, door, socket, lockShows } = await setUp();
    const { status_serial } = await door.record();
    tellNews(socket, door);
    await eventually(lockShows({ online: true }));
    await eventually(async () =>
      expect((await door.record()).status_serial).not.toBe(status_serial)
    );
    expect(await owner.news()).toMatchObject({ gateways: [{ online: true }] });
    const before = await backend.dump("processes");
    await backend.passTimeUntil(() => expect(socket.all("pong").length).toBeGreaterThan(40));
    expect(await backend.dump("processes")).toEqual(before);
    socket.pings = false;
    await backend.passTimeUntil(lockShows({ online: false }));
    const offline = [{ online: false }];
    expect(await owner.news()).toMatchObject({ gateways: offline, locks: offline });
  });

  it("shows a gateway as offline after a restart", async () => {
    const { backend, owner, door } = await setUp();
    await backend.server.close();
    await backend.db.updateTable("gateways").set({ process_id: "x", connection_id: "y" }).execute();
    await backend.db.updateTable("locks").set({ reached_by: "y" }).execute();
    const restarted = await startBackend(engine, { database: backend.database });
    const lock = await restarted.caller(owner.token).call("getLock", { id: door.id });
    expect(lock.online).toBe(false);
  });

  it("passes the links to a gateway that is set up again, and shuts the old token out", async () => {
    const { backend, owner, door, gateway, socket, lockShows } = await setUp();
    const again = await addGateway(owner, [], gateway.body.hardware_id);
    await eventually(() => expect(socket.closedWith).toBe(4404));
    await lockShows({ gateway_id: again.id, online: false })();
    expect(await owner.outcome("addGateway", { body: gateway.body })).toBe("404 not_found");
    const fresh = await again.connect(backend);
    expect(fresh.all("watch")).toMatchObject([{ hardware_ids: [door.hardwareId] }]);
    const order = { removal_key: bytes32() };
    await owner.call("removeGateway", { id: again.id, body: order });
    await eventually(() => expect(fresh.closedWith).toBe(4401));
    expect([socket.all("forget"), fresh.all("forget")]).toMatchObject([[], [order]]);
    await lockShows({ gateway_id: null })();
  });

  it("unlocks before the adds that wait, and logs it as remote", async () => {
    const { backend, owner, door, gateway, socket, synced, lockShows } = await setUp();
    await synced(await door.give({ pin: "482915" }));
    await eventually(lockShows({ online: true }));
    socket.close();
    await eventually(lockShows({ online: false }));
    expect(await owner.outcome("remoteUnlock", { id: door.id, body: {} })).toBe(
      "409 gateway_offline"
    );
    const saves = Array.from({ length: 200 }, () => door.saveBody(door.draft()));
    await owner.call("saveGrants", { body: { saves } });
    let release;
    gateway.hold = new Promise((resolve) => (release = resolve));
    const slow = await gateway.connect(backend);
    await eventually(() => expect(slow.all("relay")).toHaveLength(1));
    const unlocking = door.unlockRemotely(owner);
    await eventually(() => expect(slow.all("relay")).toHaveLength(2));
    release();
    expect(await unlocking).toEqual({ ok: true, open: true });
    const sent = slow
      .all("relay")
      .map(({ data }) => decodeMessage(fromBase64(data), requestSchema));
    expect(sent.slice(0, 3).map(({ envelopes }) => envelopes.length)).toEqual([8, 0, 1]);
    expect((await owner.call("listLogs")).items).toMatchObject([{ method: "remote" }]);
    await synced(saves.at(-1).grant);
  });

  it("gives up on an unlock after 15 s", async () => {
    const { backend, owner, door, gateway, socket } = await setUp();
    gateway.hold = new Promise(() => {});
    let reply;
    void owner.attempt("remoteUnlock", { id: door.id, body: {} }).then((done) => (reply = done));
    await eventually(() => expect(socket.all("relay")).toHaveLength(1));
    await backend.passTimeUntil(() => expect(reply).toBeDefined());
    expect(reply).toMatchObject({ status: 504, data: { message: "Lock did not respond" } });
    expect(backend.clock.uptime()).toBeGreaterThanOrEqual(15_000);
  });

  it("relays an app user's unlock only for their own live grant", async () => {
    const { backend, door } = await setUp();
    const guest = await backend.signUp();
    const someoneElses = await door.give();
    const grant = await door.give({ invite_email: guest.email }, guest);
    expect(await door.unlockRemotely(guest, grant)).toEqual({ ok: true, open: true });
    const tryWith = (envelope) =>
      guest.outcome("remoteUnlock", { id: door.id, body: { envelope } });
    const unlockAs = (holder) => tryWith(door.unlockEnvelope("0".repeat(16), holder).envelope);
    expect(await unlockAs(someoneElses)).toBe("403 forbidden");
    expect(await unlockAs(undefined)).toBe("403 forbidden");
    expect(await tryWith(door.seal({ op: "wipe" }))).toBe("400 invalid");
    await door.save(edited(grant, { paused: stamp(2) }, { paused: true }));
    expect(await unlockAs(grant)).toBe("403 paused");
    await door.revoke(grant);
    expect(await unlockAs(grant)).toBe("403 revoked");
  });
});

it("reads a quiet lock's battery once a day", async () => {
  const backend = await startBackend("sqlite");
  const door = await LockFixture.paired(backend, await backend.signUp());
  const socket = await (await addGateway(door.owner, [door])).connect(backend);
  door.battery = 15;
  for (let passed = 0; passed < DAY; passed += 20_000) {
    socket.send({ type: "ping" });
    backend.clock.tick(20_000);
  }
  await eventually(async () => expect((await door.record()).battery_pct).toBe(15));
  expect(socket.all("relay")).toHaveLength(1);
});
