import { Option, type Command } from "commander";
import { DEFAULT_PORT } from "../device/settings";
import type { Running } from "../hosting/listen";
import { createPrinter } from "../output/printer";
import { wholeNumber } from "./wholeNumber";

const SERVER_DATA = ".data/server";
const SERVE_HELP = `
Settings:
  DATABASE_URL  postgres://user:password@host/name (default: SQLite in the data folder)
  SMTP_URL      smtps://user:password@host (default: mail is printed here)
  MAIL_FROM     the sender, such as "Locks <locks@example.com>"
  SIGN_UP       the addresses and domains that may make accounts and invite (default: anyone)
  TRUST_PROXY   the proxies in front: how many, or their addresses, separated by commas
  LOG_LEVEL     error, warn (the default), or info for every request`;

function portOption(): Option {
  return new Option("--port <port>", "0 picks a free one")
    .default(DEFAULT_PORT)
    .argParser(wholeNumber(0, 65_535));
}

/** A second signal is not caught, and so ends the process at once. */
function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    function stop(): void {
      process.off("SIGINT", stop).off("SIGTERM", stop);
      resolve();
    }
    process.on("SIGINT", stop).on("SIGTERM", stop);
  });
}

async function runUntilStopped(command: Command, start: () => Promise<Running>): Promise<void> {
  const stopped = stopSignal();
  const { url, details, greeting, close } = await start();
  await createPrinter(command.optsWithGlobals().json).result({ url, ...details }, greeting);
  await stopped;
  await close();
}

// The server and the simulator are imported on use, since every other command starts faster without.
export function addHostingCommands(program: Command): void {
  program
    .command("demo")
    .description("run the backend, the web app and simulated locks, on this computer only")
    .addOption(portOption())
    .option("--data <folder>", "where accounts and devices are kept", ".data/demo")
    .option("--empty", "make no sample site")
    .action((options, command: Command) =>
      runUntilStopped(command, async () => (await import("../hosting/demo")).startDemo(options))
    );
  program
    .command("serve")
    .description("run the backend and the web app")
    .addOption(portOption())
    .option("--data <folder>", "where the SQLite database is kept", SERVER_DATA)
    .option("--host <host>", "the address to listen on", "127.0.0.1")
    .addHelpText("after", SERVE_HELP)
    .action((options, command: Command) =>
      runUntilStopped(command, async () => (await import("../hosting/serve")).serve(options))
    );
  program
    .command("hub")
    .description("run the Matter locks on this network, for the server at SMARTLOCK_SERVER")
    .option("--data <folder>", "where its keys and PINs are kept", ".data/hub")
    .option(
      "--unicast <address>",
      "use only this IP address and no mDNS; pair locks with --address"
    )
    .option("--retire-code <code>", "replace this setup code by a new one, as after a lost phone")
    .action((options, command: Command) =>
      runUntilStopped(command, async () => (await import("../hosting/hub")).runHub(options))
    );
  program
    .command("backup <file>")
    .description("copy the database, while the server runs or not; reads DATABASE_URL")
    .option("--data <folder>", "the server's data folder", SERVER_DATA)
    .action(async (file: string, { data }: { data: string }, command: Command) => {
      await (await import("../hosting/serve")).backUp(data, file);
      await createPrinter(command.optsWithGlobals().json).result({ file }, `Wrote ${file}.`);
    });
}
