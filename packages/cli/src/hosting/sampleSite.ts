import {
  applyImport,
  openImport,
  planImport,
  type Client,
  type GrantView,
} from "@smartlock/client";
import { DAY_MS } from "@smartlock/domain";
import { toUtf8 } from "@smartlock/protocol";
import type { SimulatedLock, Simulator } from "@smartlock/simulator";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { openDevice } from "../device/openDevice";

export const SAMPLE_SIGN_IN = { email: "demo@example.com", password: "demo-password" };

const GATEWAY = "GW-1001";
const UNPAIRED_LOCK = "SL-1007";
const LOCKS = [
  { hardware_id: "SL-1001", name: "Front door", group: "Guest house", battery_pct: 86 },
  { hardware_id: "SL-1002", name: "Room 1", group: "Guest house", battery_pct: 72 },
  { hardware_id: "SL-1003", name: "Room 2", group: "Guest house", battery_pct: 64 },
  { hardware_id: "SL-1004", name: "Gate", group: "Storage yard", battery_pct: 91 },
  { hardware_id: "SL-1005", name: "Unit 1", group: "Storage yard", battery_pct: 15 },
  { hardware_id: "SL-1006", name: "Unit 2", group: "Storage yard", battery_pct: 58 },
];

function peopleFile(now: number): string {
  const day = (days: number): string => new Date(now + days * DAY_MS).toISOString().slice(0, 10);
  return `lock,group,name,contact,from,to,weekly
,Guest house,Sample cleaner,cleaner@example.com,,,Mon-Fri 09:00-15:00
Front door,,Sample guest,guest@example.com,${day(-2)} 15:00,${day(5)} 11:00,
Room 1,,Sample guest,guest@example.com,${day(-2)} 15:00,${day(5)} 11:00,
Room 2,,Next week's guest,next.guest@example.com,${day(7)} 15:00,${day(10)} 11:00,
Gate,,Sample tenant,tenant@example.com,,,
Unit 1,,Sample tenant,tenant@example.com,,,
Gate,,Sample contractor,contractor@example.com,,,
Unit 2,,Former tenant,former.tenant@example.com,,,`;
}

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
  await client.sync([]);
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

async function letPeopleIn(client: Client, simulator: Simulator): Promise<void> {
  const state = client.store.getState;
  const grants = (): GrantView[] => [...state().grants.values()].flat();
  const idsOf = (name: string): string[] =>
    grants().flatMap(({ id, holder_name, revoked }) =>
      holder_name === name && !revoked ? id : []
    );
  if (grants().length === 0) {
    const file = await openImport(client, toUtf8(peopleFile(client.now())));
    await applyImport(client, await planImport(client, file));
  }
  await client.grants.edit(idsOf("Sample contractor"), { paused: true });
  await client.sync();

  for (const { id, lock_id } of grants()) {
    const [lock, pin] = [state().locks.get(lock_id), client.grants.pinOf(id)];
    if (lock && pin) simulator.lock(lock.hardware_id).keypad(pin);
  }
  simulator.lock("SL-1004").keypad("000000");
  await client.sync();

  // Out of range, so that the site shows a revocation that the door has not heard of yet.
  simulator.lock("SL-1006").set({ in_range: false });
  await client.grants.revoke(idsOf("Former tenant"));
  await client.sync([]);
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
    await client.auth.signOut();
  } finally {
    await close();
  }
  rmSync(folder, { recursive: true });
}
