import { credentialsToEnrol } from "@smartlock/client";
import type { Command } from "commander";
import { findLock } from "../device/find";
import { signedIn, type Run } from "../device/run";
import { lockFormat } from "../output/lockFormat";
import { advertisedId, requireRadio } from "./scan";

async function replace(run: Run, text: string, typedId: string): Promise<void> {
  const old = findLock(run, text);
  const offer = run.state().transfers.find(({ lock_id }) => lock_id === old.id);
  requireRadio(run);
  await run.client.pairing.replace(old.id, { hardware_id: advertisedId(run, typedId) });
  await run.sync([old.id]);
  const enrol_again = credentialsToEnrol(run.state(), old.id);
  const people = enrol_again.map(({ name, labels }) => `${name} (${labels.join(", ")})`);
  await run.print.one(
    {
      record: (lock) => ({ ...lockFormat.record(lock), enrol_again }),
      row: (lock) => ({ ...lockFormat.row(lock), "Enrol again": people.join("; ") }),
    },
    findLock(run, old.id)
  );
  if (offer) run.print.remark(`The transfer to ${offer.to_email} is cancelled.`);
  run.print.remark(`The old lock, ${old.hardware_id}, keeps its codes until it is reset.`);
}

export function addReplaceCommand(locks: Command): void {
  locks
    .command("replace <lock> <hardware-id>")
    .description("pair a new lock in a lock's place, with its name, group, people and log")
    .action(signedIn(replace));
}
