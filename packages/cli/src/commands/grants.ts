import { findPerson, type GrantChanges, type GrantView } from "@smartlock/client";
import { Refusal } from "@smartlock/domain";
import type { Command } from "commander";
import { isUndefined, omitBy, uniq } from "es-toolkit";
import { findKnownLock, findGrant, findLock } from "../device/find";
import { knownPersonId } from "../device/findPeople";
import { signedIn, type Run } from "../device/run";
import { accessFormat, grantFormat } from "../output/grantFormat";
import { note } from "../output/terminal";
import {
  chosenPin,
  chosenSchedule,
  given,
  isInstant,
  requireChange,
  withClearedTimes,
  withGrantOptions,
  type GrantOptions,
} from "./grantOptions";
import { addImportCommand } from "./importFile";
import { replaceByCode, reserveCodes } from "./instantCodes";

async function deliver(run: Run, id: string): Promise<void> {
  await run.sync([findGrant(run, id).lock_id]);
  await run.print.one(grantFormat(run), findGrant(run, id));
}

async function add(
  run: Run,
  text: string,
  options: GrantOptions & { name: string }
): Promise<void> {
  const lock = findLock(run, text);
  if (options.pin === undefined && options.ble === undefined) {
    throw new Refusal("invalid", "A grant needs at least one method. Add --pin, --ble or both.");
  }
  const contact = options.contact || null;
  const person_id = knownPersonId(run, options.name, contact);
  const holder = findPerson(run.state(), person_id ?? "");
  const schedule = { from: null, to: null, weekly: [], ...chosenSchedule(options) };
  const seeds = isInstant(options) ? await reserveCodes(run, [lock.id], schedule) : undefined;
  const draft = {
    person_id,
    holder_name: options.name,
    contact,
    pin: seeds ? null : (chosenPin(run, [lock.id], options, holder) ?? null),
    invite_email: given(options.ble) ?? null,
    schedule,
    seeds,
  };
  const [id = ""] = await run.client.grants.create([{ lock_id: lock.id, draft }]);
  await deliver(run, id);
}

function list(run: Run, text: string): Promise<void> {
  const { id, name } = findKnownLock(run, text);
  const { locks, grants, access } = run.state();
  const nobody = `Nobody has access to ${name} yet.`;
  if (locks.has(id)) return run.print.list(grantFormat(run), grants.get(id) ?? [], nobody);
  const own = access.filter(({ lock_id }) => lock_id === id);
  return run.print.list(accessFormat, own, nobody);
}

async function edit(run: Run, id: string, options: GrantOptions): Promise<void> {
  const grant = findGrant(run, id);
  if (isInstant(options)) return deliver(run, await replaceByCode(run, grant, options));
  const schedule = chosenSchedule(options);
  const changes: GrantChanges = omitBy(
    {
      holder_name: options.name,
      contact: given(options.contact),
      pin: chosenPin(run, [grant.lock_id], options),
      invite_email: given(options.ble),
      schedule: Object.keys(schedule).length > 0 ? schedule : undefined,
    },
    isUndefined
  );
  await run.client.grants.edit([grant.id], requireChange(changes));
  await deliver(run, grant.id);
}

async function share(run: Run, id: string): Promise<void> {
  const grant = findGrant(run, id);
  const { text, warning } = run.client.grants.shareMessage([grant.id]);
  await run.client.grants.markShared([grant.id]);
  await run.sync([]);
  if (warning) note(warning);
  const record = grantFormat(run).record(findGrant(run, id));
  await run.print.result({ ...record, message: text, warning }, text);
}

function isOpen({ state }: GrantView): boolean {
  return state !== "revoked" && state !== "expired";
}

/** Adds a command that acts on one grant, or on all that its person has. */
function addForPerson(
  grants: Command,
  name: string,
  description: string,
  change: (run: Run, grantIds: string[]) => Promise<void>
): void {
  async function act(run: Run, id: string, options: { everywhere?: true }): Promise<void> {
    const named = findGrant(run, id);
    if (!options.everywhere) {
      await change(run, [named.id]);
      return deliver(run, named.id);
    }
    const all = findPerson(run.state(), named.person_id)!.grants.filter(isOpen);
    const ids = all.map((each) => each.id);
    await change(run, ids);
    await run.sync(uniq(all.map((each) => each.lock_id)));
    const fresh = ids.map((each) => findGrant(run, each));
    await run.print.list(grantFormat(run), fresh, `${named.holder_name} has no access left.`);
  }
  grants
    .command(`${name} <id>`)
    .description(description)
    .option("--everywhere", "at every lock where this person has access")
    .action(signedIn(act));
}

export function addGrantCommands(program: Command): void {
  const grants = program.command("grants").description("give, change and revoke access");
  withGrantOptions(grants.command("add <lock>").requiredOption("--name <name>", "the person"))
    .description("give a person access by PIN, by the app, or both")
    .action(signedIn(add));
  grants
    .command("list <lock>")
    .description("list a lock's grants, and whether the lock has confirmed each")
    .action(signedIn(list));
  withClearedTimes(
    withGrantOptions(grants.command("edit <id>").option("--name <name>", "the person"))
  )
    .option("--no-pin", "take the PIN away")
    .option("--no-ble", "take unlocking with the app away")
    .option("--no-contact", "clear the contact")
    .description("change what the options name, and keep the rest")
    .action(signedIn(edit));
  addForPerson(grants, "pause", "stop a grant until it is resumed", (run, ids) =>
    run.client.grants.edit(ids, { paused: true })
  );
  addForPerson(grants, "resume", "let a paused grant work again", (run, ids) =>
    run.client.grants.edit(ids, { paused: false })
  );
  addForPerson(grants, "overrule", "undo what a device that is gone put on the lock", (run, ids) =>
    run.client.grants.overruleLock(ids)
  );
  addForPerson(grants, "revoke", "end a grant for good", (run, ids) =>
    run.client.grants.revoke(ids)
  );
  grants
    .command("share <id>")
    .description("print the message that gives a person their PIN")
    .action(signedIn(share));
  addImportCommand(grants);
}
