import type { AccountDeletion } from "@smartlock/client";
import { accept, emailSchema, Refusal } from "@smartlock/domain";
import { Option, type Command } from "commander";
import { signedIn, type Run } from "../device/run";
import { readSecret } from "../device/secretInput";

const WAYS_ON: Record<string, string> = {
  owns_locks: "To wipe them all, add --locks wipe.",
  locks_waiting: "Run this again later, or add --locks forget to leave their codes working.",
};

async function deleteAccount(
  { client, print, state }: Run,
  address: string,
  { locks }: Pick<AccountDeletion, "locks">
): Promise<void> {
  const email = state().account?.email;
  if (accept(emailSchema, address) !== email) {
    throw new Refusal("other_account", `This profile is signed in as ${email}.`);
  }
  const password = await readSecret("SMARTLOCK_PASSWORD", `Password for ${email}`);
  await client.deleteAccount({ password, locks }).catch((error: unknown) => {
    if (!(error instanceof Refusal) || !WAYS_ON[error.code]) throw error;
    throw new Refusal(error.code, `${error.message} ${WAYS_ON[error.code]}`);
  });
  await print.result({ status: "deleted", email }, `The account of ${email} is deleted.`);
}

export function addDeleteAccountCommand(program: Command): void {
  const locks = new Option(
    "--locks <choice>",
    "wipe the account's locks first; forget also drops those that do not confirm"
  );
  program
    .command("delete-account <email>")
    .description("delete the signed-in account for good; it asks for the password")
    .addOption(locks.choices(["wipe", "forget"]))
    .action(signedIn(deleteAccount));
}
