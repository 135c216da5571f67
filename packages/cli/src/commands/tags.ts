import { foldName, Refusal } from "@smartlock/domain";
import { ENROL_TIMEOUT_MS } from "@smartlock/protocol";
import type { Command } from "commander";
import { findLock } from "../device/find";
import { requirePerson } from "../device/findPeople";
import { signedIn, type Run } from "../device/run";
import { note } from "../output/terminal";
import { editPerson } from "./people";

async function enrol(
  run: Run,
  text: string,
  options: { at: string; label: string }
): Promise<void> {
  const { id } = requirePerson(run, text);
  const lock = findLock(run, options.at);
  // A lock that is left waiting would take the next tag as this one, and not open for it.
  const interrupted = new AbortController();
  const cancel = (): void => interrupted.abort();
  process.once("SIGINT", cancel);
  const tag = await run.client.grants
    .enrol(lock.id, "nfc", options.label, {
      person_id: id,
      signal: interrupted.signal,
      onReady: () =>
        note(`Hold the tag against ${lock.name} within ${ENROL_TIMEOUT_MS / 1000} seconds.`),
    })
    .finally(() => process.off("SIGINT", cancel));
  await editPerson(run, id, { add_credentials: [tag] });
}

async function remove(run: Run, text: string, label: string): Promise<void> {
  const { id, name, credentials } = requirePerson(run, text);
  const tags = credentials.filter(({ kind, removed }) => kind === "nfc" && !removed);
  const key = foldName(label);
  const named = tags.filter((tag) => tag.id === key || foldName(tag.label) === key);
  if (named.length === 0) {
    const theirs = tags.map((tag) => `"${tag.label}"`).join(", ") || "none";
    throw new Refusal(
      "not_found",
      `${name} has no tag labelled "${label}". Their tags: ${theirs}.`
    );
  }
  await editPerson(run, id, { remove_credentials: named.flatMap(({ ids }) => ids) });
}

export function addTagCommands(program: Command): void {
  const tags = program.command("tags").description("give a person a tag, or take it away");
  tags
    .command("enrol <person>")
    .description("read a tag at one lock; it then opens all of the person's")
    .requiredOption("--at <lock>", "any of your locks in Bluetooth range")
    .requiredOption("--label <label>", "such as its colour or printed number")
    .action(signedIn(enrol));
  tags
    .command("remove <person> <label>")
    .description("take a lost or returned tag off every lock")
    .action(signedIn(remove));
}
