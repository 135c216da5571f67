import type { GroupView } from "@smartlock/client";
import { UNGROUPED } from "@smartlock/domain";
import type { Command } from "commander";
import { countBy } from "es-toolkit";
import { findGroup } from "../device/find";
import { signedIn, type Run } from "../device/run";
import type { Format } from "../output/printer";
import { recordOf } from "../output/records";
import { note } from "../output/terminal";

function groupFormat({ state }: Run): Format<GroupView> {
  const sizes = countBy([...state().locks.values()], (lock) => lock.group_id ?? "");
  return {
    record: (group) => ({
      ...recordOf(group, ["id", "owner_id", "name", "sort"]),
      lock_count: sizes[group.id] ?? 0,
    }),
    row: (group) => ({ Name: group.name, Locks: sizes[group.id] ?? 0 }),
  };
}

function list(run: Run): Promise<void> {
  for (const { name, contested_name } of run.state().groups) {
    if (contested_name)
      note(`Two devices each named a group "${contested_name}". Rename "${name}".`);
  }
  return run.print.list(groupFormat(run), run.state().groups, "No groups yet.");
}

/** By name, since a sync can merge the group with another device's of the same name. */
async function deliver(run: Run, groupId: string): Promise<void> {
  const { name } = findGroup(run, groupId);
  await run.sync([]);
  await run.print.one(groupFormat(run), findGroup(run, name));
}

async function add(run: Run, name: string): Promise<void> {
  await deliver(run, await run.client.groups.create(name));
}

async function rename(run: Run, name: string, newName: string): Promise<void> {
  const { id } = findGroup(run, name);
  await run.client.groups.rename(id, newName);
  await deliver(run, id);
}

async function remove(run: Run, name: string): Promise<void> {
  const group = findGroup(run, name);
  await run.client.groups.remove(group.id);
  await run.sync([]);
  const text = `Deleted ${group.name}. Its locks are under "${UNGROUPED}".`;
  await run.print.result({ ...groupFormat(run).record(group), deleted: true }, text);
}

export function addGroupCommands(program: Command): void {
  const groups = program.command("groups").description("organise locks into groups");
  groups.command("list").description("list the groups").action(signedIn(list));
  groups
    .command("add <name>")
    .description("make a group, with a name of 1 to 30 characters")
    .action(signedIn(add));
  groups.command("rename <name> <new>").description("rename a group").action(signedIn(rename));
  groups
    .command("delete <name>")
    .description(`delete a group; its locks go to "${UNGROUPED}"`)
    .action(signedIn(remove));
}
