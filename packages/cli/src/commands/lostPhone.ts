import { locksForgottenAround, selectLostPhone, type Person } from "@smartlock/client";
import { firstFew, Refusal } from "@smartlock/domain";
import type { Command } from "commander";
import { signedIn, type Run } from "../device/run";
import { currentPassword, newPassword, printWithRecoveryKey } from "./credentials";

const DOORS_NAMED = 3;

type Progress = NonNullable<ReturnType<typeof selectLostPhone>>;
interface Item {
  id: string;
  name: string;
  detail: string;
}

const HEADINGS = {
  locks: "Locks that still have the old key",
  forgotten_locks:
    "Forgotten or replaced locks that the phone may still open; reset them and pair them again",
  shared_doors: "Other owners' doors that the phone still opens",
  pins_to_replace: 'PINs that the phone could show; run "smartlock lost-phone replace-pins"',
  awaiting_locks: "Old PINs that still work",
  pins_to_share: 'New PINs to send; see "smartlock grants share"',
  to_review: "Access given or changed in the 30 days before; revoke any that was not your doing",
  known_tags:
    "People whose tags could be copied from the phone; give them new ones where it matters",
  hubs: 'Hubs whose key was on the phone; run "smartlock hub --retire-code" there, and link the new code',
  helpers: "Helpers; end any that you did not ask",
};

function deviceItem({
  id,
  name,
  hardware_id,
}: Record<"id" | "name" | "hardware_id", string>): Item {
  return { id, name, detail: hardware_id };
}

function progressOf(run: Run): Progress {
  const progress = selectLostPhone(run.state());
  if (progress) return progress;
  throw new Refusal(
    "not_found",
    "No phone has been reported lost. Run: smartlock lost-phone start"
  );
}

async function printProgress(run: Run): Promise<void> {
  const progress = progressOf(run);
  const removed = run.state().connection === "offline" ? [] : await run.client.logs.removedLocks();
  const forgotten = locksForgottenAround(progress.startedAt, removed, run.state().locks);
  const personItem = ({ id, name, grants }: Person): Item => {
    const doors = grants.map(({ lock_id }) => run.state().locks.get(lock_id)!.name);
    return { id, name, detail: firstFew(doors, DOORS_NAMED) };
  };
  const lists: Record<keyof typeof HEADINGS, Item[]> = {
    locks: progress.locks,
    forgotten_locks: forgotten.map(deviceItem),
    shared_doors: progress.sharedDoors.map(({ lock_id, lock, owner_name }) => ({
      id: lock_id,
      name: lock.name,
      detail: owner_name,
    })),
    pins_to_replace: progress.pinsToReplace.map(personItem),
    awaiting_locks: progress.awaitingLocks.map(personItem),
    pins_to_share: progress.pinsToShare.map(personItem),
    to_review: progress.toReview.map(personItem),
    known_tags: progress.knownTags.map(personItem),
    hubs: progress.hubs.map(deviceItem),
    helpers: progress.helpers.map(({ id, email, group }) => ({ id, name: email, detail: group })),
  };
  const sections = (Object.keys(lists) as (keyof typeof lists)[])
    .filter((list) => lists[list].length > 0)
    .map((list) =>
      [
        `${HEADINGS[list]}:`,
        ...lists[list].map(({ name, detail }) => `  ${name} (${detail})`),
      ].join("\n")
    );
  const summary = `The lost phone is shut out of the account. ${progress.summary}`;
  return printWithRecoveryKey(
    run,
    { done: !progress.remaining, ...lists },
    [summary, ...sections].join("\n\n")
  );
}

async function syncAndPrint(run: Run): Promise<void> {
  await run.sync(selectLostPhone(run.state()) ? undefined : []);
  await printProgress(run);
}

async function start(run: Run): Promise<void> {
  await run.client.account.lockOutLostPhone(await currentPassword(), await newPassword());
  await syncAndPrint(run);
}

async function replacePins(run: Run): Promise<void> {
  const grants = progressOf(run).pinsToReplace.flatMap(({ grants }) => grants);
  await run.client.grants.replacePins(grants.map(({ id }) => id));
  await syncAndPrint(run);
}

export function addLostPhoneCommands(program: Command): void {
  const lostPhone = program
    .command("lost-phone")
    .description("shut a lost phone out of the account and its doors");
  lostPhone
    .command("start")
    .description("sign other devices out, and replace the password and every key")
    .action(signedIn(start));
  lostPhone
    .command("status")
    .description("sync, and list what is left to do")
    .action(signedIn(syncAndPrint));
  lostPhone
    .command("replace-pins")
    .description("give a new PIN to everyone whose PIN the phone could show")
    .action(signedIn(replacePins));
}
