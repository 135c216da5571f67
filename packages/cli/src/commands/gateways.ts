import type { GatewaySetup } from "@smartlock/client";
import { foldName, Refusal, type Gateway } from "@smartlock/domain";
import type { Command } from "commander";
import { findLock } from "../device/find";
import { signedIn, type Run } from "../device/run";
import { readSecret } from "../device/secretInput";
import type { Format } from "../output/printer";
import { recordOf } from "../output/records";
import { syncUntil } from "./matter";
import { advertisedId, requireRadio, scanFor } from "./scan";

interface LinkOptions {
  ssid?: string;
  name?: string;
  lock: string[];
}

function gatewayFormat({ state }: Run): Format<Gateway> {
  const locksOf = ({ id }: Gateway): { id: string; name: string }[] =>
    [...state().locks.values()].filter((lock) => lock.gateway_id === id);
  return {
    record: (gateway) => ({
      ...recordOf(gateway, ["id", "owner_id", "hardware_id", "name", "online", "last_seen_at"]),
      hub: gateway.hub_key_enc !== null,
      lock_ids: locksOf(gateway).map(({ id }) => id),
    }),
    row: (gateway) => ({
      Name: gateway.name,
      "Hardware ID": gateway.hardware_id,
      State: gateway.online ? "online" : "offline",
      Locks: locksOf(gateway)
        .map(({ name }) => name)
        .join(", "),
    }),
  };
}

function knownGateway({ state }: Run, text: string): Gateway | undefined {
  const key = foldName(text);
  return state().gateways.find(
    ({ id, hardware_id }) => id === key || foldName(hardware_id) === key
  );
}

function findGateway(run: Run, text: string): Gateway {
  const gateway = knownGateway(run, text);
  if (!gateway) throw new Refusal("not_found", `You have no gateway "${text}".`);
  return gateway;
}

async function show(run: Run, id: string): Promise<void> {
  await run.sync([]);
  await run.print.one(gatewayFormat(run), findGateway(run, id));
}

async function setUp(run: Run, setup: Omit<GatewaySetup, "password">): Promise<void> {
  requireRadio(run);
  const password = await readSecret("SMARTLOCK_WIFI_PASSWORD", `Wi-Fi password for ${setup.ssid}`);
  await show(run, await run.client.gateways.setUp({ ...setup, password }));
}

async function link(run: Run, typedId: string, options: LinkOptions): Promise<void> {
  const hardware_id = advertisedId(run, typedId);
  const lock_ids = options.lock.map((text) => findLock(run, text).id);
  const known = knownGateway(run, hardware_id);
  const { ssid, name } = options;
  if (known && !(ssid && run.state().nearby.get(known.hardware_id)?.setup)) {
    await run.client.gateways.link(known.id, lock_ids);
    return show(run, known.id);
  }
  if (!ssid) throw new Refusal("invalid", "A new gateway needs --ssid, the Wi-Fi network's name.");
  await setUp(run, { hardware_id, name, ssid, lock_ids });
}

async function changeWifi(run: Run, text: string, { ssid }: { ssid: string }): Promise<void> {
  await setUp(run, { hardware_id: findGateway(run, text).hardware_id, ssid, lock_ids: [] });
}

async function linkHub(run: Run, setupCode: string, { name }: { name?: string }): Promise<void> {
  const id = await run.client.hubs.link(setupCode, name);
  await syncUntil(run, () => findGateway(run, id).online);
  await show(run, id);
}

async function unlink(run: Run, text: string, options: { lock: string[] }): Promise<void> {
  const { id } = findGateway(run, text);
  const lockIds = options.lock.map((lock) => findLock(run, lock).id);
  await run.client.gateways.unlink(id, lockIds);
  await show(run, id);
}

async function remove(run: Run, text: string): Promise<void> {
  await run.client.gateways.remove(findGateway(run, text).id);
  await list(run);
}

function list(run: Run): Promise<void> {
  return run.print.list(gatewayFormat(run), run.state().gateways, "No gateways yet.");
}

export function addGatewayCommands(program: Command): void {
  const gateways = program.command("gateways").description("reach locks from anywhere, by Wi-Fi");
  gateways
    .command("scan")
    .description("list the gateways in range that are in setup mode")
    .action(signedIn(scanFor("gateway")));
  gateways.command("list").description("list your gateways").action(signedIn(list));
  gateways
    .command("link <hardware-id>")
    .description("link locks to a gateway, and set it up if it is new")
    .option("--ssid <network>", "the Wi-Fi network; its password is SMARTLOCK_WIFI_PASSWORD")
    .option("--name <name>", "a name for a new gateway")
    .requiredOption("--lock <lock...>", "the locks")
    .action(signedIn(link));
  gateways
    .command("wifi <hardware-id>")
    .description("change a gateway's Wi-Fi, after its button is pressed")
    .requiredOption("--ssid <network>", "the network; its password is SMARTLOCK_WIFI_PASSWORD")
    .action(signedIn(changeWifi));
  gateways
    .command("link-hub <setup-code>")
    .description('link a hub for Matter locks, by the code that "smartlock hub" prints')
    .option("--name <name>", "a name for it")
    .action(signedIn(linkHub));
  gateways
    .command("unlink <hardware-id>")
    .description("take locks off a gateway")
    .requiredOption("--lock <lock...>", "the locks")
    .action(signedIn(unlink));
  gateways
    .command("remove <hardware-id>")
    .description("unlink a gateway's locks and return it to setup mode")
    .action(signedIn(remove));
}
