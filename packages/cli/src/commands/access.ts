import { foldName, Refusal, type BlockedOwner } from "@smartlock/domain";
import type { Command } from "commander";
import { findKnownLock } from "../device/find";
import { signedIn, type Run } from "../device/run";
import type { Format } from "../output/printer";

const blockedFormat: Format<BlockedOwner> = {
  record: (owner) => owner,
  row: ({ id, name }) => ({ ID: id, "Blocked owner": name }),
};

async function leave(run: Run, text: string): Promise<void> {
  const { id, name } = findKnownLock(run, text);
  if (run.state().locks.has(id))
    throw new Refusal("own_lock", `You own ${name}, so you cannot leave it.`);
  await run.client.blocks.leaveLock(id);
  await run.print.result({ lock_id: id, left: true }, `You have left ${name}.`);
}

async function block(run: Run, text: string): Promise<void> {
  const { client, state } = run;
  const transfer = state().transfers.find(({ id }) => id === foldName(text));
  if (transfer) await client.blocks.blockSenderOf(transfer.id);
  else {
    const { id, name } = findKnownLock(run, text);
    if (state().locks.has(id))
      throw new Refusal("own_lock", `You own ${name}, so there is nobody to block.`);
    await client.blocks.blockOwnerOf(id);
  }
  await listBlocked(run);
}

async function unblock(run: Run, text: string): Promise<void> {
  const key = foldName(text);
  const blocked = await run.client.blocks.list();
  const [owner, namesake] = blocked.filter(({ id, name }) => id === key || foldName(name) === key);
  const hint = `"smartlock access blocked" shows the names and ids.`;
  if (!owner) throw new Refusal("not_found", `You have not blocked "${text}". ${hint}`);
  if (namesake) throw new Refusal("ambiguous", `Several owners are called "${text}". ${hint}`);
  await run.client.blocks.unblock(owner.id);
  await run.print.result(owner, `${owner.name} is unblocked.`);
}

async function listBlocked({ client, print }: Run): Promise<void> {
  await print.list(blockedFormat, await client.blocks.list(), "Nobody is blocked.");
}

export function addAccessCommands(program: Command): void {
  const access = program
    .command("access")
    .description("turn down doors that others share with you");
  access
    .command("leave <lock>")
    .description("take a door off your devices")
    .action(signedIn(leave));
  access
    .command("block <lock-or-transfer>")
    .description("block a lock's owner, or the sender of the transfer with this id")
    .action(signedIn(block));
  access.command("blocked").description("list blocked owners").action(signedIn(listBlocked));
  access
    .command("unblock <owner>")
    .description("bring an owner's doors back")
    .action(signedIn(unblock));
}
