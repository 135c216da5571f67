import { accept, isReset, lockNameSchema, pairingCodeSchema, Refusal } from "@smartlock/domain";
import { hashSecret, readSetupCode, type CommissioningProblem } from "@smartlock/protocol";
import { hubKeyScope } from "../keys/keyring";
import { HubChannel } from "../serverLink/hubChannel";
import type { ActionContext } from "./context";

export interface FoundLock {
  hardware_id: string;
  /** The account's own lock, found again after a factory reset. It needs no pairing. */
  restored_id: string | null;
}

/** All online. A hub is listed and removed as a gateway is. */
export interface HubActions {
  /** Returns its id. It connects within a few seconds if it is running. */
  link(setupCode: string, name?: string): Promise<string>;
  /** Has the hub take on the Matter lock with this code. `pairing.pair` with `hub_id` follows. */
  findLock(hubId: string, pairingCode: string, address?: string): Promise<FoundLock>;
  /** The locks that it has taken on and that are not paired, such as those that were forgotten. */
  unpairedLocks(hubId: string): Promise<{ hardware_id: string; model: string }[]>;
}

const NEW_CODE_ADVICE =
  "If the lock is in Apple Home, Google Home or another app, its printed code no longer works: turn on pairing mode there, and use the new code.";

const PROBLEMS: Record<CommissioningProblem, string> = {
  mistyped: "This pairing code has a mistake in it. Check each digit.",
  wrong_code: `A lock answered, but this is not its code. ${NEW_CODE_ADVICE}`,
  not_found: `The hub found no lock with this code. Check that the lock has power, is in pairing mode and is on the hub's network. ${NEW_CODE_ADVICE}`,
  not_a_lock: "This code belongs to a Matter device that is not a lock.",
  failed:
    "The lock did not finish joining the hub. It may be on this hub already. Or it has no room for another app: remove one that you do not use, turn on pairing mode again, and retry.",
};

const MATTER_PORT = 5540;

function readAddress(typed: string): { host: string; port: number } {
  const [, ipv6, name, digits] =
    /^(?:\[([\w:.%-]{2,64})\]|([\w.-]{1,253}))(?::(\d{1,5}))?$/.exec(typed.trim()) ?? [];
  const [host, port] = [ipv6 ?? name, Number(digits ?? MATTER_PORT)];
  if (host && port >= 1 && port <= 65_535) return { host, port };
  const message = "Write the lock's address as 192.168.1.20:5540 or [fd00::20]:5540.";
  throw new Refusal("invalid", message, "address");
}

export function createHubActions(current: () => ActionContext): HubActions {
  return {
    async link(setupCode, typedName) {
      const context = current();
      const { hardwareId: hardware_id, token, key } = readSetupCode(setupCode);
      const name = accept(lockNameSchema, typedName?.trim() || hardware_id, "name");
      return context.server.online(async () => {
        const known = context.db.tables.gateway.all().find((it) => it.hardware_id === hardware_id);
        const token_hash = hashSecret(token);
        // A new code makes a new record, which takes over the locks and outlasts a restore.
        const unchanged = known?.token_hash === token_hash ? known : undefined;
        const body = {
          id: unchanged?.id ?? context.newId(),
          hardware_id,
          name: known && !typedName?.trim() ? known.name : name,
          token_hash,
          removal_key_enc: null,
          hub_key_enc:
            unchanged?.hub_key_enc ?? context.keyring.wrap(hubKeyScope(hardware_id), key),
        };
        return (await context.api("addGateway", { body })).id;
      });
    },

    async findLock(hubId, pairingCode, typedAddress) {
      const context = current();
      const code = accept(pairingCodeSchema, pairingCode, "pairing_code");
      const address = typedAddress?.trim() ? readAddress(typedAddress) : undefined;
      const channel = new HubChannel(context, hubId);
      const order = { op: "commission", attempt: context.newId(), code, address } as const;
      let result = await channel.order(order);
      while (result.t === "working") result = await channel.order(order);
      if (result.t !== "commissioned") {
        const problem = result.t === "problem" ? result.problem : "failed";
        throw new Refusal(problem, PROBLEMS[problem], "pairing_code");
      }
      const { hardware_id, known } = result;
      await context.server.syncNow();
      const owned = context.db.tables.lock.ofHardware(hardware_id).find((lock) => !isReset(lock));
      if (!owned || !known) return { hardware_id, restored_id: owned?.id ?? null };
      const message = `This lock is already in your account, as "${owned.name}".`;
      throw new Refusal("taken", message, "pairing_code");
    },

    async unpairedLocks(hubId) {
      const result = await new HubChannel(current(), hubId).order({ op: "list" });
      return result.t === "locks" ? result.locks : [];
    },
  };
}
