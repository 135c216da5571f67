import {
  peopleCalled,
  usualTimes,
  withEntrances,
  type PassDraft,
  type PersonView,
} from "@smartlock/client";
import { Refusal, type ScheduleDraft } from "@smartlock/domain";
import type { Command } from "commander";
import { isEmptyObject, uniq } from "es-toolkit";
import { findGroup, findLock, locksOfGroup } from "../device/find";
import { knownPersonId, requirePass, requirePerson, syncPeople } from "../device/findPeople";
import { signedIn, type Run } from "../device/run";
import { passFormat } from "../output/personFormat";
import { note } from "../output/terminal";
import {
  chosenPin,
  chosenSchedule,
  given,
  isInstant,
  repeated,
  requireChange,
  withClearedTimes,
  withGrantOptions,
  withTimeOptions,
  type GrantOptions,
} from "./grantOptions";
import { reserveCodes } from "./instantCodes";

interface GiveOptions extends GrantOptions {
  lock?: string[];
  group?: string[];
  entrance: boolean;
}

const lockIdsOf = (run: Run, texts: string[] = []): string[] =>
  texts.map((text) => findLock(run, text).id);

async function deliver(run: Run, passId: string): Promise<void> {
  await syncPeople(run, [requirePass(run, passId).person_id]);
  await run.print.one(passFormat(run), requirePass(run, passId));
}

function chosenDoors(run: Run, options: GiveOptions): Pick<PassDraft, "lock_ids" | "group_ids"> {
  const group_ids = uniq((options.group ?? []).map((text) => findGroup(run, text).id));
  const members = group_ids
    .flatMap((id) => locksOfGroup(run, id))
    .filter(({ removing }) => !removing);
  const named = uniq([...lockIdsOf(run, options.lock), ...members.map(({ id }) => id)]);
  if (named.length === 0) {
    throw new Refusal(
      "invalid",
      "Name a lock with --lock, or a group that has locks with --group."
    );
  }
  return { group_ids, lock_ids: options.entrance ? withEntrances(run.state(), named) : named };
}

function chosenPerson(run: Run, text: string | undefined, options: GiveOptions): PersonView | null {
  const { name, contact } = options;
  if ((text === undefined) === (name === undefined)) {
    throw new Refusal("invalid", "Name either someone known, or a new person with --name.");
  }
  const known = name === undefined ? text : knownPersonId(run, name, contact || null);
  return known === undefined ? null : requirePerson(run, known);
}

/** With no time named, a known person keeps the limits that they have. */
function timesFor(
  run: Run,
  person: PersonView | null,
  lockIds: string[],
  options: GiveOptions
): ScheduleDraft {
  const chosen = chosenSchedule(options);
  const usual = person && isEmptyObject(chosen) && usualTimes(run.client, person, lockIds);
  if (!usual) return { from: null, to: null, weekly: [], ...chosen };
  if (!usual.needsDates) return usual.schedule;
  const message = `${person.name}'s last access had an end. Name a new one with --to, or add --no-to.`;
  throw new Refusal("invalid", message);
}

async function give(run: Run, text: string | undefined, options: GiveOptions): Promise<void> {
  const known = chosenPerson(run, text, options);
  const doors = chosenDoors(run, options);
  const theirPin = known && run.client.people.pinOf(known.id);
  const schedule = timesFor(run, known, doors.lock_ids, options);
  const seeds = isInstant(options) ? await reserveCodes(run, doors.lock_ids, schedule) : undefined;
  const pin = seeds
    ? undefined
    : (chosenPin(run, doors.lock_ids, options, known ?? undefined) ?? undefined);
  // Giving one more door must not change the PIN at the others.
  const isPinOwn = Boolean(known?.lock_ids.length) || schedule.once;
  const newPin = pin === theirPin ? undefined : pin;
  const person = {
    ...(known ? { id: known.id } : { name: options.name }),
    ...(options.contact && { contact: options.contact }),
    ...(options.ble && { invite_email: given(options.ble) }),
    pin: isPinOwn ? undefined : newPin,
  };
  const pass = {
    ...doors,
    schedule,
    seeds,
    own_pin: isPinOwn ? newPin : undefined,
  };
  const [made] = await run.client.people.give([{ person, passes: [pass] }]);
  await deliver(run, made?.pass_ids[0] ?? "");
  if (!known && peopleCalled(run.state(), options.name ?? "").length > 1) {
    note(
      `This added another person called "${options.name}". For someone known, leave out --name.`
    );
  }
}

async function edit(
  run: Run,
  id: string,
  options: GrantOptions & { addLock?: string[]; dropLock?: string[]; entrance: boolean }
): Promise<void> {
  const pass = requirePass(run, id);
  const schedule = chosenSchedule(options);
  const added = lockIdsOf(run, options.addLock);
  const changes = requireChange({
    ...(!isEmptyObject(schedule) && { schedule }),
    ...(options.addLock && {
      add_lock_ids: options.entrance ? withEntrances(run.state(), added) : added,
    }),
    ...(options.dropLock && { remove_lock_ids: lockIdsOf(run, options.dropLock) }),
  });
  await run.client.passes.edit(pass, changes);
  await deliver(run, id);
}

async function revoke(run: Run, id: string): Promise<void> {
  await run.client.passes.revoke(requirePass(run, id));
  await deliver(run, id);
}

function list(run: Run, text: string): Promise<void> {
  const { name, passes } = requirePerson(run, text);
  return run.print.list(passFormat(run), passes, `${name} has no passes.`);
}

const NO_ENTRANCE = ["--no-entrance", "do not add the entrances of the locks' groups"] as const;

export function addGiveCommand(people: Command): void {
  const command = people
    .command("give [person]")
    .description("give a person some locks or groups, with one PIN and one set of times")
    .option("--name <name>", "a new person")
    .option("--lock <lock>", "can be repeated", repeated)
    .option("--group <group>", "all of its locks; can be repeated", repeated)
    .option(...NO_ENTRANCE);
  withClearedTimes(withGrantOptions(command)).action(signedIn(give));
}

export function addPassCommands(program: Command): void {
  const passes = program
    .command("passes")
    .description("change one set of a person's locks and times");
  passes.command("list <person>").description("list a person's passes").action(signedIn(list));
  withClearedTimes(withTimeOptions(passes.command("edit <id>")))
    .description("change what the options name at all of its locks, and keep the rest")
    .option("--add-lock <lock>", "gets the same times; can be repeated", repeated)
    .option("--drop-lock <lock>", "can be repeated", repeated)
    .option(...NO_ENTRANCE)
    .action(signedIn(edit));
  passes.command("revoke <id>").description("end a pass for good").action(signedIn(revoke));
}
