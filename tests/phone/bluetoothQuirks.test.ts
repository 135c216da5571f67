import { openLink, systemClock as clock } from "@smartlock/protocol";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createPhoneRadio } from "./fakeBleManager";

const HW = "LOCK-0123456789-ABCDEFGH";
const ADVERT = { hardware_id: HW, kind: "lock", setup: true, news: 0x1234, rssi: -60 };
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

/** One device that sends back every packet. */
function echoingAir(packetBytes) {
  const air = {
    present: true,
    async scan(listener) {
      air.advertise = (change) => listener.found({ ...ADVERT, ...change });
      air.leave = () => ((air.present = false), listener.lost(HW));
      air.advertise();
    },
    async connect(_, listener) {
      if (!air.present) throw new Error("out of range");
      air.hangUp = listener.closed;
      return { packetBytes, write: async (packet) => listener.packet(packet), close() {} };
    },
  };
  return air;
}

const listening = () => ({ found: vi.fn(), lost: vi.fn(), packet: vi.fn(), closed: vi.fn() });

async function outcome(promise, ms) {
  const settled = promise.catch((error) => error);
  await pass(ms);
  return settled;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe.each(["android", "ios"])("on %s", (os) => {
  let air, radio, manager, user;

  async function phone(packetBytes = 182) {
    air = echoingAir(packetBytes);
    ({ radio, manager, user } = await createPhoneRadio({ os, air, clock }));
  }

  async function scanning(packetBytes) {
    await phone(packetBytes);
    await radio.requestPermission();
    const listener = listening();
    return { ...listener, stop: await outcome(radio.scan(listener), 3000) };
  }

  afterEach(() => expect(manager.misuse).toEqual([]));

  test("nothing prompts until the user asks, and a waiting scan then starts itself", async () => {
    await phone();
    const listener = listening();
    await radio.setForeground(true);
    await radio.scan(listener);
    expect([radio.state(), user.managersBuilt]).toEqual(["permission_needed", 0]);

    expect(await radio.requestPermission()).toBe("on");
    await pass(1000);
    expect(listener.found.mock.calls).toEqual([[ADVERT]]);
  });

  test("a permission given in the system's settings is noticed on return", async () => {
    await phone();
    user.allows = false;
    expect(await radio.requestPermission()).toBe("permission_denied");

    Object.assign(user, { allows: true, granted: true });
    manager.setAdapter("PoweredOn");
    await radio.setForeground(true);
    expect(radio.state()).toBe("on");
  });

  test("listeners share one scan, which ends with the last of them", async () => {
    const first = await scanning();
    const second = listening();
    const stopSecond = await radio.scan(second);
    expect(second.found).toHaveBeenCalledWith(ADVERT);
    first.stop();
    expect(manager.scan).not.toBeNull();
    stopSecond();
    expect([manager.scan, manager.scanStarts.length, vi.getTimerCount()]).toEqual([null, 1, 0]);
  });

  test("news is reported, jitter is not, and silence loses the device", async () => {
    const { found, lost } = await scanning();
    air.advertise({ rssi: -62 });
    air.advertise({ news: 7 });
    await pass(20_000);
    expect(found.mock.calls.map(([{ news }]) => news)).toEqual([0x1234, 7]);
    expect(lost).not.toHaveBeenCalled();
    air.leave();
    await pass(11_000);
    expect(lost.mock.calls).toEqual([[HW]]);
  });

  test("flicking between apps never spends Android's five scans, and scanning returns", async () => {
    await scanning();
    for (let flick = 0; flick < 12; flick++) {
      await radio.setForeground(false);
      expect(manager.scan).toBeNull();
      await radio.setForeground(true);
      await pass(500);
    }
    await pass(30_000);
    expect(manager.scan).not.toBeNull();
  });

  test("switching Bluetooth off loses everything, and on finds it again", async () => {
    const { found, lost } = await scanning();
    const listener = listening();
    await radio.connect(HW, listener);
    manager.setAdapter("PoweredOff");
    expect([radio.state(), lost.mock.calls.length]).toEqual(["off", 1]);
    expect(listener.closed).toHaveBeenCalledTimes(1);
    await expect(radio.connect(HW, listening())).rejects.toMatchObject({ code: "out_of_range" });

    manager.setAdapter("PoweredOn");
    await pass(1000);
    expect(found).toHaveBeenCalledTimes(2);
  });

  test("leaving the foreground lets go of the device, though no timer runs there", async () => {
    await scanning();
    const listener = listening();
    await radio.connect(HW, listener);
    await radio.setForeground(false);
    await pass(0);
    expect([manager.links.size, listener.closed.mock.calls.length]).toEqual([0, 1]);
    await expect(radio.connect(HW, listening())).rejects.toMatchObject({ code: "out_of_range" });
  });

  test("leaving the foreground cancels a connection that is still pending", async () => {
    await scanning();
    air.present = false;
    const pending = radio.connect(HW, listening()).catch(({ code }) => code);
    await pass(100);
    expect(manager.links.size).toBe(1);
    await radio.setForeground(false);
    await pass(0);
    expect(manager.links.size).toBe(0);
    expect(await pending).toBe("out_of_range");
  });

  test.each([
    [20, 20],
    [182, 182],
    [514, 512],
  ])("a device with %i-byte packets is written %i bytes at a time", async (offered, used) => {
    await scanning(offered);
    const link = await openLink(radio, HW, clock);
    const message = Uint8Array.from({ length: 2000 }, (_, at) => at % 251);
    expect(await link.exchange(message)).toEqual(message);
    expect(manager.longestWrite).toBe(used);
  });

  test("a device can be reached with no scan running", async () => {
    await phone();
    await radio.requestPermission();
    expect(await outcome(radio.connect(HW, listening()), 3000)).toHaveProperty("packetBytes");
    expect(manager.scan).toBeNull();
    const absent = await outcome(radio.connect("OTHER", listening()), 3000);
    expect(absent.code).toBe("out_of_range");
  });

  test("a connection that would hang is cancelled, and blamed on range only if it was", async () => {
    await scanning();
    air.present = false;
    expect((await outcome(radio.connect(HW, listening()), 10_000)).code).toBe("timeout");
    air.leave();
    expect((await outcome(radio.connect(HW, listening()), 10_000)).code).toBe("out_of_range");
    expect(manager.links.size).toBe(0);
  });

  test("a second connection waits for the first, whose device is not lost meanwhile", async () => {
    const { lost } = await scanning();
    const first = await radio.connect(HW, listening());
    const second = radio.connect(HW, listening());
    await pass(12_000);
    expect([manager.connectCalls, lost.mock.calls.length]).toEqual([1, 0]);
    first.close();
    await second;
    expect(manager.connectCalls).toBe(2);
  });

  test("a drop is reported once, our own close never, and neither leaves a listener", async () => {
    await scanning();
    const [dropped, closed] = [listening(), listening()];
    const connection = await radio.connect(HW, dropped);
    air.hangUp();
    await expect(connection.write(Uint8Array.of(1))).rejects.toMatchObject({ code: "dropped" });
    (await radio.connect(HW, closed)).close();
    await pass(100);
    expect([dropped, closed].map((listener) => listener.closed.mock.calls.length)).toEqual([1, 0]);
    expect([manager.links.size, manager.disconnectListeners.size]).toEqual([0, 0]);
  });

  if (os !== "android") return;

  test("error 133 is tried again, three times at most", async () => {
    await scanning();
    manager.connectFailures = [133, 133];
    (await outcome(radio.connect(HW, listening()), 1000)).close();
    manager.connectFailures = [133, 133, 133, 133];
    expect((await outcome(radio.connect(HW, listening()), 1000)).code).toBe("dropped");
    expect(manager.connectCalls).toBe(6);
  });

  test("a refused MTU leaves a working link at 20 bytes", async () => {
    await scanning();
    manager.refuseMtu = true;
    expect((await radio.connect(HW, listening())).packetBytes).toBe(20);
  });

  test("with Location off the user is told, and scanning starts once it is on", async () => {
    await phone();
    manager.locationOn = false;
    await radio.requestPermission();
    const listener = listening();
    await outcome(radio.scan(listener), 5000);
    expect([radio.state(), user.toldOfLocation]).toEqual(["permission_denied", 1]);

    manager.locationOn = true;
    await radio.setForeground(true);
    await pass(1000);
    expect(listener.found).toHaveBeenCalledWith(ADVERT);
  });
});
