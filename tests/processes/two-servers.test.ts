import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../acceptance/harnessDemo";
import { host, setUpCommand } from "../cli/terminal";
import { givePin, hasPostgres, newPostgres, phoneOn } from "./servers";

const GUESTS = 40;

setUpCommand();

test.runIf(hasPostgres).each(["the phone's", "the gateway's"])(
  "a phone on one process reaches a gateway on another, and nothing is lost with %s",
  { timeout: 240_000 },
  async (victim) => {
    const world = await startTestDemo();
    onTestFinished(world.close);
    const database = await newPostgres();
    const servers = await Promise.all([host(["serve"], database), host(["serve"], database)]);
    const [phoneSide, gatewaySide] = servers;

    const installer = await phoneOn(gatewaySide, world);
    const [hardware_id, gateway] = [await world.sim.addLock(), await world.sim.addGateway()];
    const lockId = await installer.pairing.pair({ hardware_id, name: "Gate" });
    const wifi = { ssid: "Office", password: "wifi password" };
    await installer.gateways.setUp({ hardware_id: gateway, lock_ids: [lockId], ...wifi });

    const phone = await phoneOn(phoneSide, undefined, true);
    const state = phone.store.getState;
    const heard = [];
    phone.logs.subscribe((events) => heard.push(...(events ?? [])));
    const route = () => state().locks.get(lockId)?.unlock.via;
    await expect.poll(route).toBe("remote");
    expect(await phone.locks.unlock(lockId)).toEqual({ via: "remote", open: true });
    await expect.poll(() => heard.map(({ method }) => method)).toContain("remote");

    const leaver = await givePin(phone, lockId, "Leaver");
    await expect.poll(() => phone.grants.find(leaver.id).state).toBe("active");
    await world.sim.setGateway(gateway, { delay_ms: 50 });
    const guests = [];
    const dying = victim === "the phone's" ? phoneSide : gatewaySide;
    for (let n = 0; n < GUESTS; n++) {
      guests.push(await givePin(phone, lockId, `Guest ${n}`));
      if (n !== GUESTS / 2) continue;
      await phone.sync([]);
      await dying.stop("SIGKILL");
    }
    await phone.grants.revoke([leaver.id]);
    expect(await world.sim.keypad(hardware_id, leaver.pin)).toBe(true);
    const revived = await dying.again();

    const unconfirmed = () =>
      state()
        .grants.get(lockId)
        .filter(({ synced }) => !synced).length;
    await expect.poll(unconfirmed, { timeout: 120_000 }).toBe(0);
    expect(await world.sim.lock(hardware_id)).toMatchObject({ slots_used: GUESTS });
    for (const { pin } of guests) expect(await world.sim.keypad(hardware_id, pin)).toBe(true);
    expect(await world.sim.keypad(hardware_id, leaver.pin)).toBe(false);
    const logged = async () => (await phone.logs.page({}, undefined, 1000)).items.length;
    await expect.poll(logged).toBe(GUESTS + 3);
    await expect.poll(route).toBe("remote");
    expect(await phone.locks.unlock(lockId)).toEqual({ via: "remote", open: true });
    await Promise.all([...servers, revived].map((server) => server.stop()));
  }
);
