// Runs on Hermes, whose command line has no network: a signed-in phone, offline, beside a new lock.
import "./globals";
import "./urlGlobals";
import { sha256 } from "@noble/hashes/sha2.js";
import { createClient } from "@smartlock/client";
import { toUtf8 } from "@smartlock/protocol";
import { Simulator } from "@smartlock/simulator/core";
import { memoryStores } from "../support/memoryStores";
import { VirtualClock } from "../support/virtualClock";

/** Set by run.ts. */
declare const PHONE: { now: number; stored: [string, string][]; secrets: [string, string][] };

let block = toUtf8("hermes");
const random = (length) =>
  Uint8Array.from({ length }, (_, at) => (at % 32 ? block : (block = sha256(block)))[at % 32]);

async function story() {
  const clock = new VirtualClock(PHONE.now);
  const openSocket = () => ({ send() {}, close() {}, addEventListener() {} });
  const simulator = new Simulator({ clock, random, openSocket });
  const door = simulator.addLock();
  const [stored, secrets] = [new Map(PHONE.stored), new Map(PHONE.secrets)];
  const errors = [];

  async function act(work) {
    const result = await clock.until(work);
    await clock.advance(3000);
    return result;
  }

  async function launch() {
    const client = createClient({
      server: "http://locks.test",
      deviceName: "Hermes",
      timeZone: "Europe/Berlin",
      ...memoryStores(stored, secrets),
      radio: simulator.createRadio(),
      clock,
      random,
      openSocket,
      httpAdapter: () => Promise.reject(new Error("Network Error")),
      onError: (error) => errors.push(error.stack),
    });
    await act(client.start());
    return client;
  }

  let client = await launch();
  const request = { hardware_id: door.hardwareId, name: "Tür 🔑", group: "Süd" };
  const lock_id = await act(client.pairing.pair(request));
  const schedule = { from: null, to: null, weekly: [] };
  const draft = { holder_name: "Zoë", contact: null, pin: "482915", invite_email: null, schedule };
  const [grant_id] = await act(client.grants.create([{ lock_id, draft }]));
  const look = () => ({ state: client.grants.find(grant_id).state, opens: door.keypad(draft.pin) });
  const given = look();

  await act(client.stop());
  client = await launch();
  await act(client.grants.revoke([grant_id]));
  const revoked = look();
  await clock.advance(10_000);
  await act(client.stop());
  const version = HermesInternal.getRuntimeProperties()["OSS Release Version"];
  return { version, lock_id, grant_id, given, revoked, errors, stored: [...stored] };
}

story().then(
  (result) => print(JSON.stringify(result)),
  (error) => print(JSON.stringify({ errors: [error.stack] }))
);
