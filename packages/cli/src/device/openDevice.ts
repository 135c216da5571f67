import {
  createClient,
  type Client,
  type ClientOptions,
  type ClientPorts,
  type Scrypt,
} from "@smartlock/client";
import { Refusal } from "@smartlock/domain";
import { createRemoteRadio, systemClock, type OpenSocket } from "@smartlock/protocol";
import { randomBytes, scrypt } from "node:crypto";
import { hostname } from "node:os";
import WebSocket from "ws";
import { localZone } from "../output/records";
import { report } from "../output/terminal";
import { openProfile } from "./profile";
import type { DeviceSettings } from "./settings";

interface Device {
  client: Client;
  close(): Promise<void>;
}

const openSocket: OpenSocket = (url) => new WebSocket(url);

const nodeScrypt: Scrypt = (password, salt, { dkLen, ...cost }) =>
  new Promise((resolve, reject) => {
    const options = { ...cost, maxmem: 256 * cost.N * cost.r };
    scrypt(password, salt, dkLen, options, (error, key) => (error ? reject(error) : resolve(key)));
  });

const RANDOM_POOL_BYTES = 4096;
let unusedRandom = Buffer.alloc(0);

/** A call for random bytes costs about the same at any length, and each grant makes several. */
function pooledRandom(length: number): Uint8Array {
  if (unusedRandom.length < length) unusedRandom = randomBytes(length + RANDOM_POOL_BYTES);
  const bytes = new Uint8Array(unusedRandom.subarray(0, length));
  unusedRandom = unusedRandom.subarray(length);
  return bytes;
}

export function nodePorts(server: string): Omit<ClientPorts, "storage" | "secrets" | "radio"> {
  return {
    server,
    deviceName: `Command line on ${hostname().slice(0, 40)}`,
    timeZone: localZone(),
    clock: systemClock,
    random: pooledRandom,
    scrypt: nodeScrypt,
    openSocket,
    onError: report,
  };
}

export function unreadable(folder: string, problem: string | null): Refusal {
  return new Refusal("unreadable", `${folder} cannot be read. ${problem}`);
}

/** The phone's client on this computer, started, with whatever session its folder holds. */
export async function openDevice(
  { server, folder, radio: url }: DeviceSettings,
  options: ClientOptions = { background: false }
): Promise<Device> {
  const profile = openProfile(folder);
  const radio = url ? createRemoteRadio({ url, openSocket, clock: systemClock }) : null;
  const { storage, secrets } = profile;
  const client = createClient({ ...nodePorts(server), storage, secrets, radio }, options);
  async function close(): Promise<void> {
    await client.stop();
    radio?.close();
    profile.close();
  }

  await client.start();
  const { phase, storageProblem } = client.store.getState();
  if (phase !== "unreadable") return { client, close };
  await close();
  throw unreadable(folder, storageProblem);
}
