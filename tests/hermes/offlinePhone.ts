// Runs on Hermes, whose command line has no network: a signed-in phone, offline, beside a new lock.
import "./globals";
import "./urlGlobals";
import { sha256 } from "@noble/hashes/sha2.js";
import { createClient } from "@smartlock/client";
import { toUtf8 } from "@smartlock/protocol";
import { Simulator } from "@smartlock/simulator/core";
import { memoryStores } from "../support/memoryStores";
import { VirtualClock } from "../support/virtualClock";

export interface SavedPhone {
  server: string;
  now: number;
  stored: [string, string][];
  secrets: [string, string][];
}

let block = toUtf8("hermes");
const random = (length) =>
  Uint8Array.from({ length }, (_, at) => (at % 32 ? block : (block = sha256(block)))[at % 32]);

export function offlinePhone(saved: SavedPhone) {
  const clock = new VirtualClock(saved.now);
  const openSocket = () => ({ send() {}, close() {}, addEventListener() {} });
  const simulator = new Simulator({ clock, random, openSocket });
  const [stored, secrets] = [new Map(saved.stored), new Map(saved.secrets)];
  const errors = [];
  const newClient = (options = {}) =>
    createClient(
      {
        server: saved.server,
        deviceName: "Hermes",
        timeZone: "Europe/Berlin",
        ...memoryStores(stored, secrets),
        radio: simulator.createRadio(),
        clock,
        random,
        openSocket,
        httpAdapter: () => Promise.reject(new Error("Network Error")),
        onError: (error) => errors.push(error.stack),
      },
      options
    );
  return { clock, door: simulator.addLock(), stored, errors, newClient };
}

/** Hands the outcome to `runOnHermes`. */
export function finishWith(work: Promise<object>): void {
  work.then(
    (result) => print(JSON.stringify(result)),
    (error) => print(JSON.stringify({ errors: [error.stack] }))
  );
}
