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

/** Rejects if what is stored is damaged or newer. */
export async function startHub(ports: HubPorts): Promise<Hub> {
  const journal = new Journal(ports.flashOf("hub"), []);
  const setupCode = journal.cell("setup_code", z.string(), () => newSetupCode(ports.random)).get();
  journal.transact(() => {});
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
