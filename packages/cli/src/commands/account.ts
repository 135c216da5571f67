import { accept, count, emailSchema, Refusal } from "@smartlock/domain";
import type { Command } from "commander";
import { onDevice } from "../device/run";
import { readSecret } from "../device/secretInput";
import { recordOf } from "../output/records";
import { note } from "../output/terminal";
import { addCredentialCommands } from "./credentials";
import { addLostPhoneCommands } from "./lostPhone";

const EXIT_CODE_SENT = 3;

async function signIn(
  address: string,
  options: { code?: string },
  command: Command
): Promise<void> {
  const email = accept(emailSchema, address);
  const password = await readSecret("SMARTLOCK_PASSWORD", `Password for ${email}`);
  await onDevice(command, async ({ client, print, state, sync }) => {
    const status = await client.auth.signIn(email, password, options.code?.trim());
    if (status !== "signed_in") {
      process.exitCode = EXIT_CODE_SENT;
      const why = status === "restored" ? "The server was restored from a backup. " : "";
      const text = `${why}A code was mailed to ${email}. Run this command again with --code.`;
      return print.result({ status: "code_sent", email }, text);
    }
    await sync([]);
    const { account } = state();
    if (!account) throw new Refusal("signed_out", "The session ended at once. Sign in again.");
    const record = recordOf(account, ["id", "email", "display_name", "created_at"]);
    await print.result({ status, ...record }, `Signed in as ${email}.`);
  });
}

function signOut(_options: object, command: Command): Promise<void> {
  return onDevice(command, async ({ client, print, state }) => {
    await client.sync([]);
    const { unsent } = state();
    await client.auth.signOut();
    if (unsent > 0)
      note(`Kept for this account's next sign-in: ${count(unsent, "unsent change")}.`);
    await print.result({ status: "signed_out", unsent }, "Signed out.");
  });
}

export function addAccountCommands(program: Command): void {
  program
    .command("signin <email>")
    .description("sign in; a new address is mailed a code, and the command exits 3")
    .option("--code <digits>", "the mailed code")
    .action(signIn);
  program.command("signout").description("sign this profile out").action(signOut);
  addCredentialCommands(program);
  addLostPhoneCommands(program);
}
