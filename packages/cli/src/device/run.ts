import {
  INCOMPATIBLE_BANNER,
  OFFLINE_BANNER,
  STORAGE_FULL_BANNER,
  UnreadableStorage,
  type Client,
  type ClientState,
} from "@smartlock/client";
import { Refusal } from "@smartlock/domain";
import type { Command } from "commander";
import { createPrinter, type Printer } from "../output/printer";
import { note } from "../output/terminal";
import { openDevice, unreadable } from "./openDevice";
import { readDeviceSettings } from "./settings";

/** What a command works with. */
export interface Run {
  client: Client;
  print: Printer;
  state(): ClientState;
  /** Exchanges with the server, and with these locks if they are in range; with all, if left out. */
  sync(lockIds?: string[]): Promise<void>;
}

function signedOut(email: string | undefined): Refusal {
  return new Refusal(
    "signed_out",
    email
      ? `The session has ended. Waiting changes are kept. Run: smartlock signin ${email}`
      : "This profile is not signed in. Run: smartlock signin EMAIL"
  );
}

function noteRefusedUpload({ grants }: ClientState): void {
  const notices = [...grants.values()].flat().flatMap((grant) => grant.notices);
  const refusal = notices.find(({ kind }) => kind === "not_uploaded");
  if (refusal) note(`${refusal.text} Run "smartlock sync" to try again.`);
}

export async function onDevice(command: Command, work: (run: Run) => Promise<void>): Promise<void> {
  const settings = readDeviceSettings(process.env);
  const { client, close } = await openDevice(settings);
  const state = client.store.getState;
  async function sync(lockIds?: string[]): Promise<void> {
    const email = state().account?.email;
    await client.sync(lockIds).catch((error: unknown) => {
      if (!(error instanceof Refusal) || error.code !== "signed_out") throw error;
      throw signedOut(email);
    });
    if (state().phase !== "ready") throw signedOut(email);
  }
  try {
    const print = createPrinter(command.optsWithGlobals().json === true);
    await work({ client, print, state, sync });
  } catch (error) {
    throw error instanceof UnreadableStorage ? unreadable(settings.folder, error.message) : error;
  } finally {
    const { phase, connection, unsent, clockWarning } = state();
    if (phase === "ready" && connection === "offline") {
      const waiting = unsent > 0 ? '. Changes are saved here until "smartlock sync".' : "";
      note(OFFLINE_BANNER + waiting);
    }
    if (connection === "online" && unsent > 0) noteRefusedUpload(state());
    if (connection === "online" && clockWarning) note(clockWarning);
    if (connection === "storage_full") note(STORAGE_FULL_BANNER);
    if (connection === "incompatible") note(INCOMPATIBLE_BANNER);
    await close();
  }
}

/**
 * A commander action for a signed-in profile. It first fetches what other devices have changed, so
 * that names resolve, and leaves the locks and their batteries alone.
 */
export function signedIn<Args extends unknown[]>(
  work: (run: Run, ...args: Args) => Promise<void>
): (this: Command, ...args: Args) => Promise<void> {
  return function (...args) {
    return onDevice(this, async (run) => {
      await run.sync([]);
      await work(run, ...args);
    });
  };
}
