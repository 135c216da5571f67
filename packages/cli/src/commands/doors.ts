import { count } from "@smartlock/domain";
import type { Command } from "commander";
import { findKnownLock } from "../device/find";
import { onDevice, signedIn, type Run } from "../device/run";

async function syncAll({ print, state, sync }: Run): Promise<void> {
  await sync();
  const { connection, locks, unsent } = state();
  const problems = [...locks.values()].flatMap((lock) =>
    lock.problems.map(({ kind, text }) => ({ lock_id: lock.id, lock_name: lock.name, kind, text }))
  );
  const online = connection === "online";
  const lines = [
    online ? "Synced with the server." : "The server could not be reached.",
    ...(unsent > 0 ? [`Not on the server yet: ${count(unsent, "change")}.`] : []),
    ...problems.map(({ lock_name, text }) => `${lock_name}: ${text}`),
  ];
  await print.result({ online, unsent, problems }, lines.join("\n"));
}

async function moveBolt(run: Run, text: string, move: "unlock" | "lock"): Promise<void> {
  const { id, name } = findKnownLock(run, text);
  const { via, open } = await run.client.locks[move](id);
  const carrier = run.state().locks.get(id)?.hub ? "hub" : "gateway";
  const way = via === "ble" ? "over Bluetooth" : `through its ${carrier}`;
  const why = move === "unlock" && !open ? ": it is in toggle mode" : "";
  const done = `${open ? "Unlocked" : "Locked"} ${name} ${way}${why}.`;
  await run.print.result({ lock_id: id, lock_name: name, via, open }, done);
  await run.client.sync([]);
}

export function addDoorCommands(program: Command): void {
  program
    .command("sync")
    .description("exchange changes and events with the server and every lock in range")
    .action((_options, command: Command) => onDevice(command, syncAll));
  program
    .command("unlock <lock>")
    .description("open a lock over Bluetooth, or else through its gateway")
    .action(signedIn((run, text: string) => moveBolt(run, text, "unlock")));
  program
    .command("lock <lock>")
    .description("lock a door that is open, over Bluetooth or else through its gateway")
    .action(signedIn((run, text: string) => moveBolt(run, text, "lock")));
}
