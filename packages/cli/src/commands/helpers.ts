import type { HelperView, RoundStopView } from "@smartlock/client";
import { accept, emailSchema, foldName, Refusal } from "@smartlock/domain";
import type { Command } from "commander";
import { pick } from "es-toolkit";
import { findGroup } from "../device/find";
import { signedIn, type Run } from "../device/run";
import type { Format } from "../output/printer";

const helperFormat: Format<HelperView> = {
  record: (helper) => ({
    ...pick(helper, ["email", "group_id", "group"]),
    status: helper.status.kind,
  }),
  row: ({ group, email, status }) => ({ Group: group, Helper: email, Status: status.label }),
};

const stopFormat: Format<RoundStopView & { owner_id: string; owner_name: string }> = {
  record: (stop) => pick(stop, ["lock_id", "name", "group", "state", "owner_id", "owner_name"]),
  row: (stop) => ({ Door: stop.name, Group: stop.group, For: stop.owner_name, Status: stop.label }),
};

function list({ print, state }: Run): Promise<void> {
  return print.list(helperFormat, state().helpers, "No helpers yet.");
}

async function add(run: Run, groupName: string, typed: string): Promise<void> {
  const email = accept(emailSchema, typed, "email");
  await run.client.helpers.ask(findGroup(run, groupName).id, email);
  await run.sync([]);
  const { id } = findGroup(run, groupName);
  const helper = run.state().helpers.find((it) => it.group_id === id && it.email === email)!;
  await run.print.one(helperFormat, helper);
}

async function end(run: Run, groupName: string, typed: string): Promise<void> {
  const email = accept(emailSchema, typed, "email");
  const { id, name } = findGroup(run, groupName);
  await run.client.helpers.end(id, email);
  await run.sync([]);
  const unsent = run.state().helpers.find((it) => it.group_id === id && it.email === email);
  if (unsent) return run.print.one(helperFormat, unsent);
  const record = { email, group_id: id, group: name, status: "ended" };
  await run.print.result(record, `${email} no longer helps with ${name}.`);
}

function doors({ print, state }: Run): Promise<void> {
  const { rounds } = state();
  const stops = rounds.flatMap(({ id, owner_name, stops }) =>
    stops.map((stop) => ({ ...stop, owner_id: id, owner_name }))
  );
  const none = rounds.length > 0 ? "No door needs a visit." : "Nobody has asked you to help.";
  return print.list(stopFormat, stops, none);
}

async function leave(run: Run, text: string, options: { block?: boolean }): Promise<void> {
  const key = foldName(text);
  const { rounds } = run.state();
  const [round, namesake] = rounds.filter((it) => it.id === key || foldName(it.owner_name) === key);
  const helped = rounds.map(({ id, owner_name }) => `${owner_name} (${id})`).join(", ");
  const hint = `You help ${helped || "nobody"}.`;
  if (!round) throw new Refusal("not_found", `"${text}" has not asked you to help. ${hint}`);
  if (namesake) throw new Refusal("ambiguous", `Several owners are called "${text}". ${hint}`);
  await run.client.helpers.stopHelping(round.id, { block: options.block === true });
  await run.print.result(
    { owner_id: round.id, left: true },
    `You no longer help ${round.owner_name}.`
  );
}

export function addHelperCommands(program: Command): void {
  const helpers = program
    .command("helpers")
    .description("have someone carry changes to a group's doors, without opening them");
  helpers.command("list").description("list your helpers").action(signedIn(list));
  helpers.command("add <group> <email>").description("ask someone to help").action(signedIn(add));
  helpers.command("end <group> <email>").description("end their help").action(signedIn(end));
  helpers
    .command("doors")
    .description('as a helper, list the doors at which to run "smartlock sync"')
    .action(signedIn(doors));
  helpers
    .command("leave <owner>")
    .description("as a helper, stop helping an owner")
    .option("--block", "also block the owner")
    .action(signedIn(leave));
}
