import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import {
  ask,
  decodeMessage,
  keyIdOf,
  offerKey,
  openLink,
  randomId,
  readReport,
  replySchema,
  reportKeyOf,
  sealCommands,
  sleep,
  systemClock,
  type Link,
  type Radio,
} from "@smartlock/protocol";
import type { Simulator } from "@smartlock/simulator/core";

/** Vitest's or Jest's `test`. */
type Test = (name: string, body: () => Promise<void>) => void;

export interface LinkRig {
  /** Holds the locks at the far end. */
  simulator: Simulator;
  link(hardwareId: string): Promise<Link>;
  close(): void | Promise<void>;
}

export interface RadioRig extends Omit<LinkRig, "link"> {
  /** Already on. */
  radio: Radio;
}

const random = (length) => new Uint8Array(randomBytes(length));
const EMPTY_SYNC = { t: "sync" as const, envelopes: [], cursor: null };
const STAMP = "0000000001.00000001";
const STAMPS = { pin: STAMP, schedule: STAMP, paused: STAMP, ble: STAMP };
const setRange = (lock, isIn) => lock.set({ in_range: isIn, gateway_range: isIn });

/** Waits in real time for something that a socket or a native module is bringing. */
export async function until(isSo: () => unknown): Promise<void> {
  for (let tries = 0; tries < 2000 && !isSo(); tries++) await sleep(systemClock, 10);
  assert.ok(isSo(), `Never became true: ${isSo}`);
}

function withRig<Rig extends Pick<LinkRig, "close">>(
  test: Test,
  createRig: () => Rig | Promise<Rig>
) {
  return (name: string, body: (rig: Rig) => Promise<void>) =>
    test(name, async () => {
      const rig = await createRig();
      try {
        await body(rig);
      } finally {
        await rig.close();
      }
    });
}

async function pair(link: Link, hardwareId: string) {
  const { ephemeral, agree } = offerKey(random);
  const { public_key: publicKey, salt } = await ask(link, { t: "pair", ephemeral }, "offer");
  const key = agree(publicKey, "pairing", salt);
  const reader = { hardwareId, publicKey, keyId: keyIdOf(key), reportKey: reportKeyOf(key) };
  async function send(frames) {
    const envelopes = [sealCommands(key, hardwareId, frames, random)];
    const reply = await ask(link, { ...EMPTY_SYNC, envelopes }, "synced");
    return readReport(reader, reply.report).body;
  }
  await send([{ op: "commit", now: Date.now() }]);
  return send;
}

/** What every way of reaching a lock must do: a radio, or a gateway's relay. */
export function linkContract(test: Test, createRig: () => LinkRig | Promise<LinkRig>): void {
  const check = withRig(test, createRig);

  check("a message reaches the lock that was named, and no other", async (rig) => {
    const [other, lock] = [rig.simulator.addLock(), rig.simulator.addLock()];
    const link = await rig.link(lock.hardwareId);
    await ask(link, { t: "identify" }, "done");
    link.close();
    assert.equal(lock.snapshot().beeps, 1);
    assert.equal(other.snapshot().beeps, 0);
  });

  check("messages of many packets arrive whole, in both directions", async (rig) => {
    const lock = rig.simulator.addLock();
    const link = await rig.link(lock.hardwareId);
    const send = await pair(link, lock.hardwareId);
    const frames = Array.from({ length: 128 }, (_, n) => ({
      op: "add_pin",
      code: String(480_000 + n),
      grant: randomId(random),
      stamps: STAMPS,
    }));
    const { receipts } = await send(frames);
    link.close();
    assert.equal(
      receipts.map(({ grant }) => grant).join(),
      frames.map(({ grant }) => grant).join()
    );
    assert.equal(lock.keypad("480127"), true);
  });

  check("exchanges started together each get their own reply", async (rig) => {
    const link = await rig.link(rig.simulator.addLock().hardwareId);
    const replies = await Promise.all([
      ask(link, EMPTY_SYNC, "synced"),
      ask(link, { t: "identify" }, "done"),
      ask(link, { t: "pair", ephemeral: offerKey(random).ephemeral }, "offer"),
    ]);
    link.close();
    assert.equal(replies.map(({ t }) => t).join(), "synced,done,offer");
  });

  check("links to two locks do not mix", async (rig) => {
    const locks = [rig.simulator.addLock(), rig.simulator.addLock()];
    await Promise.all(
      locks.map(async ({ hardwareId }) => {
        const link = await rig.link(hardwareId);
        await pair(link, hardwareId);
        link.close();
      })
    );
    assert.ok(locks.every((lock) => lock.snapshot().paired));
  });

  check("a malformed message is refused, and the link goes on", async (rig) => {
    const link = await rig.link(rig.simulator.addLock().hardwareId);
    const reply = decodeMessage(await link.exchange(Uint8Array.of(0xc1, 2, 3)), replySchema);
    assert.equal(reply.t === "error" && reply.err, "malformed");
    await ask(link, EMPTY_SYNC, "synced");
    link.close();
  });

  check("a lock that leaves fails the exchange, and answers again on its return", async (rig) => {
    const lock = rig.simulator.addLock();
    const link = await rig.link(lock.hardwareId);
    await ask(link, EMPTY_SYNC, "synced");
    setRange(lock, false);
    await assert.rejects(ask(link, { t: "identify" }, "done"), { name: "LinkError" });
    assert.equal(lock.snapshot().beeps, 0);
    setRange(lock, true);
    const again = await rig.link(lock.hardwareId);
    await ask(again, EMPTY_SYNC, "synced");
    again.close();
  });

  check("a lock can be reached again after the link is closed, or it restarts", async (rig) => {
    const lock = rig.simulator.addLock();
    for (const between of [() => {}, () => lock.restart(), () => {}]) {
      const link = await rig.link(lock.hardwareId);
      await ask(link, { t: "identify" }, "done");
      link.close();
      between();
    }
    assert.equal(lock.snapshot().beeps, 3);
  });
}

/** The link contract, and what a radio must do besides. */
export function radioContract(test: Test, createRig: () => RadioRig | Promise<RadioRig>): void {
  linkContract(test, async () => {
    const rig = await createRig();
    const { simulator, radio } = rig;
    // A phone connects to what its scan has found.
    const { inRange, stop } = await watch(radio);
    return {
      simulator,
      async link(hardwareId) {
        await until(() => inRange.has(hardwareId));
        return openLink(radio, hardwareId, systemClock);
      },
      close() {
        stop();
        return rig.close();
      },
    };
  });
  const check = withRig(test, createRig);

  check("a scan tells what is in range, and what changes", async ({ simulator, radio }) => {
    const [lock, gateway] = [simulator.addLock(), simulator.addGateway()];
    const { inRange, stop } = await watch(radio);
    await until(() => inRange.size === 2);
    const advert = inRange.get(lock.hardwareId);
    assert.equal(`${advert.kind} ${advert.setup}`, "lock true");
    assert.equal(inRange.get(gateway.hardwareId).kind, "gateway");
    lock.set({ battery_pct: 15 });
    await until(() => inRange.get(lock.hardwareId).news !== advert.news);
    stop();
  });

  check("stopping one scan leaves the other running", async ({ simulator, radio }) => {
    const [stopped, running] = [await watch(radio), await watch(radio)];
    stopped.stop();
    const { hardwareId } = simulator.addLock();
    await until(() => running.inRange.has(hardwareId));
    running.stop();
    assert.equal(stopped.inRange.size, 0);
  });

  check("a device that is not there is out of range, which is no failure", async ({ radio }) => {
    await assert.rejects(openLink(radio, "SL-NOWHERE", systemClock), { code: "out_of_range" });
  });
}

async function watch(radio: Radio) {
  const inRange = new Map();
  const stop = await radio.scan({
    found: (advert) => void inRange.set(advert.hardware_id, advert),
    lost: (hardwareId) => void inRange.delete(hardwareId),
  });
  return { inRange, stop };
}
