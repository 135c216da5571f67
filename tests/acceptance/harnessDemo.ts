import { startDemo } from "@smartlock/cli";
import { backupDatabase } from "@smartlock/server";
import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openMemoryClient } from "./harnessClient";

export const OWNER = "owner@example.com";
export const PASSWORD = "correct horse battery";

/** Calls of the simulator's control API, which reject on a refusal. */
export function simulatorAt(url: string) {
  async function call(method: string, path: string, body?: object) {
    const response = await fetch(`${url}/sim${path}`, { method, body: JSON.stringify(body) });
    const reply = await response.json();
    if (!response.ok) throw new Error(`${method} /sim${path}: ${reply.message}`);
    return reply;
  }
  const mail = (to: string) => call("GET", `/mail?to=${encodeURIComponent(to)}`);
  return {
    call,
    mail,
    addLock: async (options = {}): Promise<string> =>
      (await call("POST", "/locks", options)).hardware_id,
    addGateway: async (options = {}): Promise<string> =>
      (await call("POST", "/gateways", options)).hardware_id,
    lock: (hardwareId: string) => call("GET", `/locks/${hardwareId}`),
    setLock: (hardwareId: string, changes: object) =>
      call("PATCH", `/locks/${hardwareId}`, changes),
    setGateway: (hardwareId: string, changes: object) =>
      call("PATCH", `/gateways/${hardwareId}`, changes),
    keypad: async (hardwareId: string, code: string): Promise<boolean> =>
      (await call("POST", `/locks/${hardwareId}/keypad`, { code })).granted,
    /** The six digits in the newest mail that has them. */
    async mailedCode(to: string): Promise<string> {
      const code = (await mail(to)).map(({ text }) => /\b\d{6}\b/.exec(text)?.[0]).find(Boolean);
      if (!code) throw new Error(`No code was mailed to ${to}.`);
      return code;
    },
  };
}

/** The real demo in this process, on a spare port, with a data folder of its own. Call `close`. */
export async function startTestDemo({ empty = true } = {}) {
  const folder = mkdtempSync(join(tmpdir(), "smartlock-test-"));
  const options = { data: join(folder, "data"), empty };
  let running = await startDemo({ ...options, port: 0 });
  const { url } = running;
  const sim = simulatorAt(url);
  const devices = [];

  async function signedInClient(email: string, options?: { background?: boolean }) {
    const opened = await openMemoryClient(url, options);
    devices.push(opened);
    const { auth } = opened.client;
    if ((await auth.signIn(email, PASSWORD)) === "code_sent") {
      await auth.signIn(email, PASSWORD, await sim.mailedCode(email));
    }
    return opened;
  }

  /** The keychain of a device that has just signed in to this account, made if it is new. */
  async function newSession(email: string) {
    const { secrets, close } = await signedInClient(email);
    await close();
    return secrets;
  }

  /** Another phone of this account, made if it is new. It syncs only when `client.sync()` is called. */
  async function device(email = OWNER, { background = false } = {}) {
    const { client } = await signedInClient(email, { background });
    await client.sync([]);

    async function pairLocks(locks: { name: string; group?: string; time_zone?: string }[]) {
      const paired = [];
      for (const lock of locks) {
        const hardware_id = await sim.addLock();
        const id = await client.pairing.pair({ hardware_id, time_zone: "UTC", ...lock });
        paired.push({ id, hardware_id, name: lock.name });
      }
      await client.sync([]);
      return paired;
    }

    return {
      email,
      client,
      pairLocks,
      pairLock: async (name: string, group?: string) => (await pairLocks([{ name, group }]))[0],
      /** One person with one PIN on these locks, delivered to those in range. */
      async givePin(lockIds: string[], holder_name: string, pin: string, rest = {}) {
        const schedule = { from: null, to: null, weekly: [] };
        const draft = { holder_name, contact: null, pin, invite_email: null, schedule, ...rest };
        const given = await client.grants.give(lockIds, draft);
        await client.sync(lockIds);
        return given.map(({ grant_id }) => grant_id);
      },
      /** Returns the gateway's hardware ID once it is online. */
      async linkGateway(lock_ids: string[]) {
        const hardware_id = await sim.addGateway();
        const wifi = { ssid: "Office", password: "wifi password" };
        const id = await client.gateways.setUp({ hardware_id, lock_ids, ...wifi });
        const gateway = () => client.store.getState().gateways.find((each) => each.id === id);
        while (!gateway()?.online) await client.sync([]);
        return hardware_id;
      },
    };
  }

  async function stop() {
    await running?.close();
    running = null;
  }

  async function start() {
    running = await startDemo({ ...options, port: Number(new URL(url).port) });
  }

  /** Returns the function that restores the server's database, and leaves the locks as they are. */
  async function backUp() {
    const [sqlite, file] = [join(options.data, "smartlock.sqlite"), join(folder, "backup")];
    await backupDatabase({ sqlite }, file);
    return async () => {
      await stop();
      copyFileSync(file, sqlite);
      await start();
    };
  }

  return {
    backUp,
    url,
    sim,
    device,
    newSession,
    /** The simulator itself, for what its control API does not offer. */
    simulator: () => running.simulator,
    stop,
    start,
    restart: () => stop().then(start),
    async close() {
      for (const opened of devices) await opened.close();
      await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type TestDemo = Awaited<ReturnType<typeof startTestDemo>>;
