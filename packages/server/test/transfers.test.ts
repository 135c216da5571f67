import { describe, expect, it } from "vitest";
import { bytes32, DAY, ENGINES, eventually, startBackend } from "./support/backend";
import { addGateway, LockFixture, groupBody, stamp } from "./support/lockFixture";

describe.each(ENGINES)("transfers on %s", (engine) => {
  async function setUp() {
    const backend = await startBackend(engine);
    const [seller, buyer] = [await backend.signUp(), await backend.signUp()];
    const door = await LockFixture.paired(backend, seller);
    async function send() {
      const body = door.transferBody(buyer);
      await seller.call("sendTransfer", { body });
      return body;
    }
    const isStored = async (text) => JSON.stringify(await backend.dump()).includes(text);
    return { backend, seller, buyer, door, send, isStored };
  }

  it("moves the lock with its grants, log and unfinished revocations, and nothing else", async () => {
    const { backend, seller, buyer, door, send } = await setUp();
    const group = await seller.call("saveGroup", { body: groupBody() });
    await door.edit({ group_id: stamp(2) }, { group_id: group.id });
    const kept = await door.give({ pin: "482915" });
    const revoked = await door.give({ pin: "591837" });
    const sellers = await door.give({ invite_email: seller.email }, seller);
    await door.visit();
    door.lock.enterPin("482915");
    await door.visit();
    await door.revoke(revoked);
    door.inRange = false;
    const socket = await (await addGateway(seller, [door])).connect(backend);

    const { id, handover } = await send();
    expect(JSON.stringify(await buyer.news())).not.toContain(handover);
    await buyer.call("acceptTransfer", { id });
    expect((await buyer.call("acceptTransfer", { id })).state).toBe("accepted");

    const { locks, grants } = await buyer.news();
    expect(locks).toMatchObject([
      { owner_id: buyer.id, group_id: null, gateway_id: null, online: false },
    ]);
    expect(locks).toMatchObject([
      { handover, admin_key_enc: null, inherited_key_ids: [door.keyId] },
    ]);
    const seen = Object.fromEntries(grants.map(({ id, state, parked }) => [id, [state, parked]]));
    expect(seen).toEqual({
      [kept.id]: ["active", true],
      [revoked.id]: ["revoked", true],
      [sellers.id]: ["revoked", false],
    });
    expect((await buyer.call("listLogs")).items).toHaveLength(1);
    expect((await seller.call("listLogs")).items).toEqual([]);
    const removed = [{ kind: "lock", id: door.id }];
    expect(await seller.news()).toMatchObject({ locks: [], grants: [], removed });
    await eventually(() => expect(socket.all("watch").at(-1).hardware_ids).toEqual([]));

    const changed = await buyer.call("changeLockKey", { id: door.id, body: door.keyChangeBody() });
    expect(changed.handover).toBe(null);
  });

  it.each([
    ["declineTransfer", "buyer"],
    ["cancelTransfer", "seller"],
  ])("destroys the sealed keys on %s", async (route, party) => {
    const site = await setUp();
    const { id, handover } = await site.send();
    await site[party].call(route, { id });
    await site[party].call(route, { id });
    expect(await site.isStored(handover)).toBe(false);
    expect(await site.buyer.outcome("acceptTransfer", { id })).toBe("409 transfer_closed");
  });

  it("expires after seven days, destroys its keys, and makes way for another", async () => {
    const { backend, seller, buyer, door, send, isStored } = await setUp();
    const { id, handover } = await send();
    const second = { body: door.transferBody(buyer) };
    expect(await seller.outcome("sendTransfer", second)).toBe("409 transfer_pending");
    backend.clock.jump(7 * DAY);
    expect(await buyer.outcome("acceptTransfer", { id })).toBe("409 transfer_closed");
    await backend.passTimeUntil(
      async () => expect(await isStored(handover)).toBe(false),
      3_600_000
    );
    expect(await seller.outcome("sendTransfer", second)).toBe("ok");
  });

  it("refuses keys that are stale, and recipients who cannot take them", async () => {
    const { seller, buyer, door, send } = await setUp();
    const trySend = (fields) =>
      seller.outcome("sendTransfer", { body: { ...door.transferBody(buyer), ...fields } });
    expect(await trySend({ to_email: seller.email })).toBe("409 own_account");
    expect(await trySend({ to_email: "nobody@example.com" })).toBe("409 no_account");
    expect(await trySend({ to_public_key: bytes32() })).toBe("409 recipient_changed");
    expect(await trySend({ key_id: "0".repeat(16) })).toBe("409 key_changed");

    const beforeKeyChange = await send();
    await seller.call("changeLockKey", { id: door.id, body: door.keyChangeBody() });
    expect(await buyer.outcome("acceptTransfer", beforeKeyChange)).toBe("409 transfer_closed");
    const beforeRemoval = await send();
    await door.edit({}, { removing: true });
    expect(await buyer.outcome("acceptTransfer", beforeRemoval)).toBe("409 transfer_closed");
  });

  it("lets just one of an acceptance and a cancellation win", async () => {
    const { seller, buyer, door, send } = await setUp();
    const { id } = await send();
    const outcomes = await Promise.all([
      buyer.outcome("acceptTransfer", { id }),
      seller.outcome("cancelTransfer", { id }),
    ]);
    expect(outcomes.toSorted()).toEqual(["409 transfer_closed", "ok"]);
    const owner = outcomes[0] === "ok" ? buyer : seller;
    expect(await owner.outcome("getLock", { id: door.id })).toBe("ok");
  });
});
