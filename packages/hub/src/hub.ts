import { Journal } from "@smartlock/firmware";
import { newSetupCode, readSetupCode } from "@smartlock/protocol";
import { z } from "zod";
import { Locks } from "./locks";
import { Orders } from "./orders";
import type { HubPorts } from "./ports";
import { Uplink } from "./uplink";

export interface Hub {
  hardwareId: string;
  setupCode: string;
  isConnected(): boolean;
  close(): Promise<void>;
}

/** Naming the code to retire makes a repeat harmless, as when a service restarts with the option. */
function loadSetupCode({ flashOf, random }: HubPorts, retiredCode?: string): string {
  const journal = new Journal(flashOf("hub"), []);
  const code = journal.cell("setup_code", z.string(), () => newSetupCode(random));
  const current = readSetupCode(code.get());
  const retired = retiredCode === undefined ? null : readSetupCode(retiredCode);
  if (retired && retired.hardwareId !== current.hardwareId)
    throw new Error(`That code is of ${retired.hardwareId}, which is not this hub.`);
  journal.transact(() => {
    if (retired?.token === current.token) code.set(newSetupCode(random, code.get()));
  });
  return code.get();
}

/** Rejects if what is stored is damaged or newer. */
export async function startHub(ports: HubPorts, retiredCode?: string): Promise<Hub> {
  const setupCode = loadSetupCode(ports, retiredCode);
  const identity = readSetupCode(setupCode);
  const locks = new Locks(ports, identity.hardwareId);
  try {
    await locks.start();
  } catch (error) {
    await locks.close();
    throw error;
  }
  const uplink = new Uplink(ports, identity, locks, new Orders(ports, identity, locks));
  return {
    hardwareId: identity.hardwareId,
    setupCode,
    isConnected: () => uplink.isConnected,
    close() {
      uplink.close();
      return locks.close();
    },
  };
}
