import { ask, createRemoteRadio, openLink, systemClock } from "@smartlock/protocol";
import { expect, onTestFinished, test } from "vitest";
import { until } from "../../../tests/support/linkContract";
import { virtualClock } from "../../firmware/test/bench";
import { createSimulator, openSocket, serveSimulator } from "./rigs";

async function watch(radio) {
  const inRange = new Set();
  await radio.scan({
    found: ({ hardware_id }) => inRange.add(hardware_id),
    lost: (hardwareId) => inRange.delete(hardwareId),
  });
  return inRange;
}

test.each([
  ["drop_request", 0, "timeout"],
  ["drop_reply", 1, "timeout"],
  ["disconnect", 0, "dropped"],
  ["disconnect_after", 1, "dropped"],
  ["repeat", 2, "done"],
  [{ delay_ms: 9000 }, 1, "done"],
  [{ delay_ms: 20_000 }, 1, "timeout"],
])("the fault %j reaches the lock %i times and ends as %s", async (fault, times, outcome) => {
  const clock = virtualClock();
  const simulator = createSimulator({ clock });
  const lock = simulator.addLock();
  const link = await openLink(
    simulator.createRadio({ fault: () => fault }),
    lock.hardwareId,
    clock
  );
  const ended = ask(link, { t: "identify" }, "done").then(
    ({ t }) => t,
    ({ code }) => code
  );
  await clock.tickAsync(20_000);
  expect([lock.snapshot().beeps, await ended]).toEqual([times, outcome]);
});

test("the tap and the counters see the same bytes", async () => {
  const simulator = createSimulator();
  const lock = simulator.addLock();
  const sizes = [];
  const radio = simulator.createRadio({
    packetBytes: 20,
    tap: ({ packet }) => sizes.push(packet.length),
  });
  const link = await openLink(radio, lock.hardwareId, systemClock);
  await ask(link, { t: "sync", envelopes: [], cursor: null }, "synced");
  expect(Math.max(...sizes)).toBe(20);
  const bytes = sizes.reduce((sum, size) => sum + size);
  expect(lock.snapshot().counters).toEqual({ round_trips: 1, bytes, flash_writes: 0 });
});

test("devices are lost with Bluetooth off, out of reach or flat, and then come back", async () => {
  const simulator = createSimulator();
  const [near, far] = [simulator.addLock(), simulator.addLock()];
  const radio = simulator.createRadio();
  const inRange = await watch(radio);
  const link = await openLink(radio, near.hardwareId, systemClock);
  radio.setState("off");
  expect(inRange.size).toBe(0);
  await expect(link.exchange(Uint8Array.of(1))).rejects.toMatchObject({ code: "dropped" });
  radio.setState("on");
  expect(inRange.size).toBe(2);
  radio.reach = (hardwareId) => hardwareId !== far.hardwareId;
  expect([...inRange]).toEqual([near.hardwareId]);
  near.set({ battery_pct: 0 });
  expect(inRange.size).toBe(0);
  near.batterySwap();
  expect([...inRange]).toEqual([near.hardwareId]);
});

test("a lock takes one connection at a time, and tells no news meanwhile", async () => {
  const clock = virtualClock();
  const simulator = createSimulator({ clock });
  const lock = simulator.addLock();
  const other = simulator.createRadio();
  const news = new Set();
  await other.scan({ found: (advert) => news.add(advert.news), lost() {} });
  const first = await openLink(simulator.createRadio(), lock.hardwareId, clock);
  lock.set({ battery_pct: 15 });

  const refused = openLink(other, lock.hardwareId, clock).catch(({ code }) => code);
  await clock.tickAsync(10_000);
  expect([await refused, news.size]).toEqual(["timeout", 1]);

  const second = openLink(other, lock.hardwareId, clock);
  first.close();
  await ask(await second, { t: "identify" }, "done");
  expect(news.size).toBe(2);
});

test.each(["addLock", "addGateway"])("%s: it hangs up after 15 s of silence", async (add) => {
  const clock = virtualClock();
  const simulator = createSimulator({ clock });
  const link = await openLink(simulator.createRadio(), simulator[add]().hardwareId, clock);
  for (let turn = 0; turn < 3; turn++) {
    await clock.tickAsync(14_900);
    await ask(link, { t: "identify" }, "done");
  }
  await clock.tickAsync(15_000);
  await expect(ask(link, { t: "identify" }, "done")).rejects.toMatchObject({ code: "dropped" });
});

test("2,000 locks need no timer, and one change is one advert", async () => {
  const clock = virtualClock();
  const simulator = createSimulator({ clock });
  const locks = Array.from({ length: 2000 }, () => simulator.addLock());
  let adverts = 0;
  await simulator.createRadio().scan({ found: () => adverts++, lost() {} });
  locks[1234].set({ battery_pct: 15 });
  expect([adverts, clock.pending()]).toEqual([2001, 0]);
});

test("the remote radio loses its devices while the simulator is down, and finds them again", async () => {
  const simulator = createSimulator();
  const { hardwareId } = simulator.addLock();
  const first = await serveSimulator(simulator);
  const radio = createRemoteRadio({ url: first.url, openSocket, clock: systemClock });
  onTestFinished(() => radio.close());
  const inRange = await watch(radio);
  expect([...inRange]).toEqual([hardwareId]);
  const link = await openLink(radio, hardwareId, systemClock);

  await first.app.close();
  await until(() => inRange.size === 0);
  await expect(ask(link, { t: "identify" }, "done")).rejects.toMatchObject({ code: "dropped" });
  await expect(openLink(radio, hardwareId, systemClock)).rejects.toMatchObject({
    code: "out_of_range",
  });

  const second = await serveSimulator(simulator, first.port);
  onTestFinished(() => second.app.close());
  await until(() => inRange.size === 1);
  await ask(await openLink(radio, hardwareId, systemClock), { t: "identify" }, "done");
});
