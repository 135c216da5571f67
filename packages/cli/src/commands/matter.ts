import {
  foldName,
  isUngrouped,
  accept,
  lockCan,
  lockNameSchema,
  MATTER_ID_PREFIX,
  NOT_CERTIFIED,
  Refusal,
  TAKES_NO_PINS,
  type Gateway,
} from "@smartlock/domain";
import type { Command } from "commander";
import { delay } from "es-toolkit";
import { findLock } from "../device/find";
import { signedIn, type Run } from "../device/run";
import { lockFormat } from "../output/lockFormat";
import { note } from "../output/terminal";
import { settleGroupAccess, WITH_ACCESS } from "./groupAccess";

const CONNECT_WAIT_MS = 5000;
const POLL_MS = 100;

interface PairOptions {
  name: string;
  hub?: string;
  address?: string;
  group?: string;
  tz?: string;
  withAccess?: boolean;
}

/** Gives a hub a few seconds, so that the next command of a script finds it ready. */
export async function syncUntil(run: Run, isReady: () => boolean): Promise<void> {
  const deadline = performance.now() + CONNECT_WAIT_MS;
  while (!isReady() && performance.now() < deadline) {
    await delay(POLL_MS);
    await run.sync([]);
  }
}

function findHub({ state }: Run, text?: string): Gateway {
  const hubs = state().gateways.filter(({ hub_key_enc }) => hub_key_enc);
  if (hubs.length === 0) {
    const advice =
      'Run "smartlock hub" near the lock, then "smartlock gateways link-hub SETUP_CODE".';
    throw new Refusal("no_hub", `A Matter lock needs a hub. ${advice}`);
  }
  const named = hubs.filter(
    ({ id, hardware_id, name }) =>
      !text || [id, hardware_id, name].map(foldName).includes(foldName(text))
  );
  if (named.length === 1) return named[0]!;
  const ids = hubs.map(({ hardware_id }) => hardware_id).join(", ");
  throw new Refusal("not_found", `Choose one of your hubs with --hub: ${ids}.`);
}

async function pairMatter(run: Run, code: string, options: PairOptions): Promise<void> {
  const { hubs, pairing } = run.client;
  const { group, tz: time_zone } = options;
  const name = accept(lockNameSchema, options.name);
  const hub_id = findHub(run, options.hub).id;
  const typedId = code.trim().toUpperCase();
  const { hardware_id, restored_id } = typedId.startsWith(MATTER_ID_PREFIX)
    ? { hardware_id: typedId, restored_id: null }
    : await hubs.findLock(hub_id, code, options.address);
  const request = {
    hardware_id,
    hub_id,
    name,
    time_zone,
    group: group && isUngrouped(group) ? null : group,
  };
  const id = restored_id ?? (await pairing.pair(request));
  await syncUntil(run, () => findLock(run, id).online);
  await settleGroupAccess(run, id, options.withAccess);
  await run.sync([]);
  const lock = findLock(run, id);
  if (!lock.hub?.certified) note(`${lock.name} is paired. ${NOT_CERTIFIED}`);
  if (!lockCan(lock, "pin")) note(TAKES_NO_PINS);
  await run.print.one(lockFormat, lock);
}

export function addPairMatterCommand(locks: Command): void {
  locks
    .command("pair-matter <pairing-code>")
    .description("pair a Matter lock through a hub; for one that the hub has, give its hardware ID")
    .requiredOption("--name <name>", "1 to 40 characters")
    .option("--hub <hub>", "its name, id or hardware ID, if you have several")
    .option("--address <host:port>", "where the lock is, on a network without mDNS")
    .option("--group <group>", "made if it is new")
    .option("--tz <zone>", "the door's time zone (default: this computer's)")
    .option(...WITH_ACCESS)
    .action(signedIn(pairMatter));
}
