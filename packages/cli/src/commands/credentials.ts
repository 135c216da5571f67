import type { IdentityCheck } from "@smartlock/client";
import { describeRecoveryKey, Refusal } from "@smartlock/domain";
import type { Command } from "commander";
import { signedIn, type Run } from "../device/run";
import { readSecret } from "../device/secretInput";
import { note } from "../output/terminal";

export async function currentPassword(): Promise<IdentityCheck> {
  return { password: await readSecret("SMARTLOCK_PASSWORD", "Current password") };
}

/** The server never sees a password and cannot put a mistyped one right, so it is typed twice. */
export async function newPassword(): Promise<string> {
  const password = await readSecret("SMARTLOCK_NEW_PASSWORD", "New password");
  if (password === (await readSecret("SMARTLOCK_NEW_PASSWORD", "New password once more")))
    return password;
  throw new Refusal("invalid", "The two passwords differ.");
}

/** Prints a result, and with it, this once, any recovery key that has not been shown yet. */
export async function printWithRecoveryKey(run: Run, record: object, text: string): Promise<void> {
  const key = run.state().unsavedRecoveryKey;
  const shown = key
    ? `Your new recovery key, shown once. Keep it away from this computer:\n\n  ${key}\n\n`
    : "";
  await run.print.result({ ...record, recovery_key: key }, shown + text);
  if (key) await run.client.account.markRecoveryKeySaved();
}

async function changePassword(run: Run, options: { keepRecoveryKey?: boolean }): Promise<void> {
  const { has_recovery_key, recovery } = run.state().account!;
  if (has_recovery_key) {
    const fate = options.keepRecoveryKey ? "It goes on working." : "It will be replaced.";
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    note(`Recovery key: ${describeRecoveryKey(recovery, timeZone)}. ${fate}`);
  }
  await run.client.account.changePassword(await currentPassword(), await newPassword(), options);
  const text = "The password is changed, and other devices are signed out.";
  await printWithRecoveryKey(run, { status: "changed" }, text);
}

async function createRecoveryKey(run: Run): Promise<void> {
  await run.client.account.createRecoveryKey(await currentPassword());
  await printWithRecoveryKey(
    run,
    { status: "changed" },
    "Any earlier recovery key has stopped working."
  );
}

export function addCredentialCommands(program: Command): void {
  program
    .command("change-password")
    .description("change the password, sign other devices out and replace any recovery key")
    .option("--keep-recovery-key", "leave the recovery key working")
    .action(signedIn(changePassword));
  program
    .command("new-recovery-key")
    .description("print a new recovery key, which replaces the last")
    .action(signedIn(createRecoveryKey));
}
