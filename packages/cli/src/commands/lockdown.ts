import { describeLockdown, exemptPeople, lockdownProblem, type LockView } from "@smartlock/client";
import { compareNames, lockdownState, Refusal, UNGROUPED } from "@smartlock/domain";
import type { Command } from "commander";
import { compact, uniq } from "es-toolkit";
import { setTimeout as sleep } from "node:timers/promises";
import { findGroup, findLock, locksOfGroup } from "../device/find";
import { requirePerson } from "../device/findPeople";
import { signedIn, type Run } from "../device/run";
import { lockFormat } from "../output/lockFormat";
import type { Format } from "../output/printer";

const GATEWAY_WAIT_MS = 10_000;
const POLL_MS = 100;

interface LockdownOptions {
  lock?: string[];
  group?: string[];
  except?: string[];
}

function chosenLockIds(run: Run, { lock = [], group = [] }: LockdownOptions): string[] {
  if (lock.length + group.length === 0) return [...run.state().locks.keys()];
  const grouped = group.flatMap((text) => {
    const { id, name } = findGroup(run, text);
    const members = locksOfGroup(run, id);
    if (members.length === 0) throw new Refusal("not_found", `${name} has no locks.`);
    return members;
  });
  return uniq([...lock.map((text) => findLock(run, text)), ...grouped].map(({ id }) => id));
}

function lockdownFormat({ state }: Run): Format<LockView> {
  return {
    record: lockFormat.record,
    row: (lock) => ({
      Name: lock.name,
      Group: lock.group ?? UNGROUPED,
      Exempt: exemptPeople(state(), lock)
        .map(({ name }) => name)
        .join(", "),
      Lockdown: lockdownProblem(lock)?.text ?? "None",
    }),
  };
}

function awaitsGateway(lock: LockView): boolean {
  return (
    lock.online && lock.settings_waiting && ["starting", "ending"].includes(lockdownState(lock))
  );
}

/** A door that refused the order must not keep it from the others, so its refusal comes last. */
async function deliver(run: Run, ids: string[], order: Promise<void>): Promise<void> {
  await Promise.allSettled([order]);
  await run.sync(ids);
  const locks = (): LockView[] => compact(ids.map((id) => run.state().locks.get(id)));
  const deadline = performance.now() + GATEWAY_WAIT_MS;
  while (
    run.state().connection === "online" &&
    locks().some(awaitsGateway) &&
    performance.now() < deadline
  ) {
    await sleep(POLL_MS);
    await run.sync([]);
  }
  const sorted = locks().sort((a, b) => compareNames(a.name, b.name));
  await run.print.list(lockdownFormat(run), sorted, "No door is locked down.");
  const summary = describeLockdown(sorted);
  if (summary) run.print.remark(`${summary}.`);
  await order;
}

function start(run: Run, options: LockdownOptions): Promise<void> {
  const ids = chosenLockIds(run, options);
  const exempt = (options.except ?? []).map((text) => requirePerson(run, text).id);
  return deliver(run, ids, run.client.lockdown.start(ids, exempt));
}

function end(run: Run, options: LockdownOptions): Promise<void> {
  const isNamed = options.lock ?? options.group;
  const ids = chosenLockIds(run, options).filter(
    (id) => isNamed || lockdownProblem(run.state().locks.get(id)!)
  );
  return deliver(run, ids, run.client.lockdown.end(ids));
}

const collect = (text: string, earlier: string[] = []): string[] => [...earlier, text];

export function addLockdownCommands(program: Command): void {
  const lockdown = program
    .command("lockdown")
    .description("shut doors to all but you and those you exempt");
  const choosingLocks = (name: string): Command =>
    lockdown
      .command(name)
      .option("--lock <lock>", "can be repeated (default: every lock)", collect)
      .option("--group <group>", "can be repeated", collect);
  choosingLocks("start")
    .description("lock the doors down, and list which have confirmed; anyone inside can leave")
    .option("--except <person>", "keeps the access that they have; can be repeated", collect)
    .action(signedIn(start));
  choosingLocks("end").description("give everyone the access that they had").action(signedIn(end));
}
