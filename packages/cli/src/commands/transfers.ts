import { foldName, Refusal, type Transfer } from "@smartlock/domain";
import type { Command } from "commander";
import { findLock } from "../device/find";
import { signedIn, type Run } from "../device/run";
import type { Format } from "../output/printer";
import { recordOf } from "../output/records";
import { note } from "../output/terminal";

const transferFormat: Format<Transfer> = {
  record: (transfer) =>
    recordOf(transfer, [
      "id",
      "lock_id",
      "lock_name",
      "from_id",
      "from_email",
      "to_email",
      "state",
      "created_at",
    ]),
  row: (transfer) => ({
    ID: transfer.id,
    Lock: transfer.lock_name,
    From: transfer.from_email,
    To: transfer.to_email,
    State: transfer.state,
  }),
};

async function send(
  run: Run,
  lock: string,
  email: string,
  { checkCode }: { checkCode?: string }
): Promise<void> {
  const transfer = await run.client.transfers.send(findLock(run, lock).id, email, checkCode);
  await run.print.one(transferFormat, transfer);
}

async function showCheckCode({ client, print }: Run): Promise<void> {
  const format: Format<string> = {
    record: (check_code) => ({ check_code }),
    row: (code) => ({ "Check code": code }),
  };
  await print.one(format, client.transfers.ownCheckCode());
}

async function list({ client, print, state }: Run): Promise<void> {
  for (const { ids, text } of state().transferNews) {
    note(text);
    await client.transfers.dismissNews(ids);
  }
  await print.list(transferFormat, state().transfers, "No transfer is waiting.");
}

function answer(
  action: "accept" | "decline" | "cancel"
): (this: Command, id: string) => Promise<void> {
  return signedIn(async (run, text: string) => {
    const id = foldName(text);
    if (!run.state().transfers.some((transfer) => transfer.id === id)) {
      throw new Refusal(
        "not_found",
        `No waiting transfer has the id "${text}". It may have been answered, or have expired.`
      );
    }
    const transfer = await run.client.transfers[action](id);
    if (action === "accept") {
      await run.sync([transfer.lock_id]);
      for (const problem of run.state().locks.get(transfer.lock_id)?.problems ?? []) {
        note(problem.text);
      }
    }
    await run.print.one(transferFormat, transfer);
  });
}

export function addTransferCommands(program: Command): void {
  const transfers = program.command("transfers").description("hand a lock to another account");
  transfers
    .command("send <lock> <email>")
    .description("offer a lock to an account, for 7 days")
    .option("--check-code <code>", "send only if this is the recipient's check code")
    .action(signedIn(send));
  transfers
    .command("check-code")
    .description("print the code by which a sender can be sure of this account")
    .action(signedIn(showCheckCode));
  transfers
    .command("list")
    .description("list waiting transfers, and tell once how others ended")
    .action(signedIn(list));
  transfers.command("accept <id>").description("become the lock's owner").action(answer("accept"));
  transfers.command("decline <id>").description("turn an offer down").action(answer("decline"));
  transfers.command("cancel <id>").description("take an offer back").action(answer("cancel"));
}
