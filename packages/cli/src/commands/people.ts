import { findLookalikes, listPeople, type PersonChanges } from "@smartlock/client";
import type { Command } from "commander";
import { isUndefined, omitBy, uniq } from "es-toolkit";
import { requirePerson, syncPeople } from "../device/findPeople";
import { signedIn, type Run } from "../device/run";
import { personFormat } from "../output/personFormat";
import { note } from "../output/terminal";
import { chosenPin, filled, given, requireChange, type GrantOptions } from "./grantOptions";
import { addGiveCommand } from "./passes";

export async function editPerson(run: Run, id: string, changes: PersonChanges): Promise<void> {
  await run.client.people.edit(id, changes);
  await syncPeople(run, [id]);
  await run.print.one(personFormat(run), requirePerson(run, id));
}

function edit(run: Run, text: string, options: GrantOptions & { note?: string }): Promise<void> {
  const person = requirePerson(run, text);
  const changes = {
    name: options.name,
    contact: given(options.contact),
    note: options.note,
    pin: chosenPin(run, person.lock_ids, options),
    invite_email: given(options.ble),
  };
  return editPerson(run, person.id, requireChange(omitBy(changes, isUndefined)));
}

async function changeAll(
  run: Run,
  action: "pause" | "resume" | "revoke",
  texts: string[]
): Promise<void> {
  const ids = uniq(texts.map((text) => requirePerson(run, text).id));
  await run.client.people[action](ids);
  await syncPeople(run, ids);
  const people = ids.map((id) => requirePerson(run, id));
  await run.print.list(personFormat(run), people, "");
  if (action !== "revoke") return;
  for (const { person, shares } of findLookalikes(listPeople(run.state()), people)) {
    note(`${person.name} (${person.id}) has the same ${shares}, and keeps their access.`);
  }
}

const EVERYWHERE = [
  ["pause", "shut people out of every lock until they are resumed"],
  ["resume", "let paused people in again"],
  ["revoke", "end all of these people's access for good"],
] as const;

export function addPeopleCommands(program: Command): void {
  const people = program.command("people").description("manage a person at all of their locks");
  people
    .command("list")
    .description("list everyone who has or had access")
    .action(
      signedIn((run) =>
        run.print.list(personFormat(run), listPeople(run.state()), "No people yet.")
      )
    );
  addGiveCommand(people);
  people
    .command("edit <person>")
    .description("change what the options name at every lock, and keep the rest")
    .option("--name <name>", "their new name")
    .option("--contact <contact>", "a phone number or an e-mail address")
    .option("--note <text>", "for your eyes only")
    .option("--pin <code>", '6 to 8 digits, or "auto" to generate them', filled)
    .option("--ble <email>", "the account that may unlock with the app", filled)
    .option("--no-contact", "clear the contact")
    .option("--no-pin", "take the PIN away")
    .option("--no-ble", "take unlocking with the app away")
    .action(signedIn(edit));
  for (const [action, description] of EVERYWHERE) {
    people
      .command(`${action} <person...>`)
      .description(description)
      .action(signedIn((run, texts: string[]) => changeAll(run, action, texts)));
  }
}
