import type { Client } from "@smartlock/client";
import type { SimulatedLock, Simulator } from "@smartlock/simulator";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { openDevice } from "../device/openDevice";
import { changeTenant, letPeopleIn } from "./samplePeople";

export const SAMPLE_SIGN_IN = { email: "demo@example.com", password: "demo-password" };

const GATEWAY = "GW-1001";
const UNPAIRED_LOCK = "SL-1008";
const ENTRANCES = ["Front door", "Gate"];
const LOCKS = [
  { hardware_id: "SL-1001", name: "Front door", group: "Guest house", battery_pct: 86 },
  { hardware_id: "SL-1002", name: "Room 1", group: "Guest house", battery_pct: 72 },
  { hardware_id: "SL-1003", name: "Room 2", group: "Guest house", battery_pct: 64 },
  { hardware_id: "SL-1004", name: "Gate", group: "Storage yard", battery_pct: 91 },
  { hardware_id: "SL-1005", name: "Unit 1", group: "Storage yard", battery_pct: 15 },
  { hardware_id: "SL-1006", name: "Unit 2", group: "Storage yard", battery_pct: 58 },
  { hardware_id: "SL-1007", name: "Unit 3", group: "Storage yard", battery_pct: 77 },
];

async function signIn(client: Client, simulator: Simulator): Promise<void> {
  const { email, password } = SAMPLE_SIGN_IN;
  if ((await client.auth.signIn(email, password)) === "code_sent") {
    const code = /\b\d{6}\b/.exec(simulator.mail.inbox(email)[0]?.text ?? "")?.[0];
    await client.auth.signIn(email, password, code);
  }
  await client.sync([]);
}

function placeLock(simulator: Simulator, hardware_id: string): SimulatedLock {
  const placed = simulator.locks().find(({ hardwareId }) => hardwareId === hardware_id);
  return placed ?? simulator.addLock({ hardware_id });
}

async function installLocks(client: Client, simulator: Simulator): Promise<void> {
  const state = client.store.getState;
  const paired = new Set([...state().locks.values()].map((lock) => lock.hardware_id));
  for (const { battery_pct, ...lock } of LOCKS) {
    placeLock(simulator, lock.hardware_id).set({ battery_pct, label: lock.name });
    if (!paired.has(lock.hardware_id)) await client.pairing.pair(lock);
  }
  placeLock(simulator, UNPAIRED_LOCK);
  for (const { id, name } of state().locks.values()) {
    if (ENTRANCES.includes(name)) await client.locks.setEntrance(id, true);
  }
  await client.sync([]);
}

async function installGateway(client: Client, simulator: Simulator): Promise<void> {
  const state = client.store.getState;
  if (state().gateways.length > 0) return;
  if (!simulator.gateways().some(({ hardwareId }) => hardwareId === GATEWAY)) {
    simulator.addGateway({ hardware_id: GATEWAY });
  }
  await client.gateways.setUp({
    hardware_id: GATEWAY,
    name: "Guest house gateway",
    ssid: "Guest house",
    password: "sample password",
    lock_ids: [...state().locks.values()]
      .filter(({ group }) => group === "Guest house")
      .map(({ id }) => id),
  });
}

/** Everyone whose access has begun has been sent their PIN and tries it. One-time PINs stay unused. */
async function fillLog(client: Client, simulator: Simulator): Promise<void> {
  const { locks, grants } = client.store.getState();
  const begun = [...grants.values()]
    .flat()
    .filter((grant) => !grant.upcoming && !grant.once && !grant.revoked);
  await client.grants.markShared(begun.map(({ id }) => id));
  simulator.lock("SL-1004").keypad("000000");
  for (const { id, lock_id } of begun) {
    simulator.lock(locks.get(lock_id)!.hardware_id).keypad(client.grants.pinOf(id)!);
  }
  await client.sync();
}

/** Made as an owner would, through the client. A start that was cut short is taken up again. */
export async function makeSampleSite(
  url: string,
  simulator: Simulator,
  data: string
): Promise<void> {
  const folder = join(data, "sample-profile");
  const { client, close } = await openDevice({ server: url, folder, radio: `${url}/sim` });
  try {
    await signIn(client, simulator);
    await installLocks(client, simulator);
    await letPeopleIn(client, simulator);
    await fillLog(client, simulator);
    // Not earlier: a lock takes one connection at a time, so syncs would queue behind the gateway's.
    await installGateway(client, simulator);
    await changeTenant(client, simulator);
    await client.auth.signOut();
  } finally {
    await close();
  }
  rmSync(folder, { recursive: true });
}
