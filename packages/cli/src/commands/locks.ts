import { inPassing, type AccessView, type LockView } from "@smartlock/client";
import { compareNames, isUngrouped, UNGROUPED } from "@smartlock/domain";
import { Argument, type Command } from "commander";
import { findLock, grantedLocks } from "../device/find";
import { signedIn, type Run } from "../device/run";
import { lockFormat } from "../output/lockFormat";
import { settleGroupAccess, WITH_ACCESS } from "./groupAccess";
import { addPairMatterCommand } from "./matter";
import { note } from "../output/terminal";
import { addReplaceCommand } from "./replaceLock";
import { advertisedId, requireRadio, scanFor } from "./scan";
import { addStayTimesCommand } from "./stayTimes";

type Place = { isGranted: boolean; name: string };

const OWN_FIRST_BY_NAME = {
  key: (item: LockView | AccessView): Place => ({
    isGranted: "lock" in item,
    name: ("lock" in item ? item.lock : item).name,
  }),
  compare: (a: Place, b: Place): number =>
    Number(a.isGranted) - Number(b.isGranted) || compareNames(a.name, b.name),
};

async function list({ state, print }: Run): Promise<void> {
  function* locks(): Generator<LockView | AccessView> {
    yield* inPassing(state().locks);
    yield* grantedLocks(state());
  }
  await print.sorted(lockFormat, locks(), OWN_FIRST_BY_NAME, "No locks yet. Add your first lock.");
}

async function pair(
  run: Run,
  typedId: string,
  {
    name,
    group,
    tz,
    withAccess,
  }: { name: string; group?: string; tz?: string; withAccess?: boolean }
): Promise<void> {
  requireRadio(run);

  const hardware_id = advertisedId(run, typedId);
  const request = { hardware_id, name, group, time_zone: tz };
  const id = await run.client.pairing.pair(request);
  await settleGroupAccess(run, id, withAccess);
  await run.sync([id]);
  await run.print.one(lockFormat, findLock(run, id));
}

/** A command that changes one lock. `reach` says whether the lock itself has to hear of it. */
function changing<Args extends unknown[]>(
  reach: "server" | "lock",
  change: (run: Run, lock: LockView, ...args: Args) => Promise<void>
): (this: Command, text: string, ...args: Args) => Promise<void> {
  return signedIn(async (run, text: string, ...args: Args) => {
    const lock = findLock(run, text);
    const offer = run.state().transfers.find(({ lock_id }) => lock_id === lock.id);
    await change(run, lock, ...args);
    await run.sync(reach === "lock" ? [lock.id] : []);
    for (const { ids, text } of run.state().transferNews)
      if (ids.some((id) => id === lock.id || id === offer?.id)) note(text);
    const fresh = run.state().locks.get(lock.id);
    if (fresh) return run.print.one(lockFormat, fresh);
    const record = { ...lockFormat.record(lock), removed: true };
    await run.print.result(record, `${lock.name} is no longer in this account.`);
  });
}

async function move(
  run: Run,
  lock: LockView,
  group: string,
  { withAccess }: { withAccess?: boolean }
): Promise<void> {
  const { client, state } = run;
  const listed = state().groups.find(({ id }) => id === group);
  const groupId = isUngrouped(group) ? null : (listed?.id ?? (await client.groups.ensure(group)));
  await client.locks.move([lock.id], groupId);
  if (await settleGroupAccess(run, lock.id, withAccess)) await run.sync([lock.id]);
}

export function addLockCommands(program: Command): void {
  const locks = program.command("locks").description("pair, name, group and remove locks");
  locks
    .command("scan")
    .description("list the unpaired locks in range, nearest first")
    .action(signedIn(scanFor("lock")));
  locks
    .command("list")
    .description("list the locks that you own or are let into")
    .action(signedIn(list));
  locks
    .command("pair <hardware-id>")
    .description("pair a lock that is in setup mode")
    .requiredOption("--name <name>", "1 to 40 characters")
    .option("--group <group>", "made if it is new")
    .option("--tz <zone>", "the door's time zone, such as Europe/Berlin (default: this computer's)")
    .option(...WITH_ACCESS)
    .action(signedIn(pair));
  addPairMatterCommand(locks);
  addReplaceCommand(locks);
  locks
    .command("rename <lock> <name>")
    .description("give a lock a new name")
    .action(changing("server", (run, { id }, name: string) => run.client.locks.rename(id, name)));
  locks
    .command("move <lock> <group>")
    .description(`move a lock to a group, which is made if it is new, or to "${UNGROUPED}"`)
    .option(...WITH_ACCESS)
    .action(changing("server", move));
  locks
    .command("entrance <lock>")
    .addArgument(new Argument("<mode>").choices(["on", "off"]))
    .description(
      'on: "people give" adds this lock to any other of its group, or to all if it has none'
    )
    .action(
      changing("lock", (run, { id }, mode: string) =>
        run.client.locks.setEntrance(id, mode === "on")
      )
    );
  locks
    .command("toggle <lock>")
    .addArgument(new Argument("<mode>").choices(["on", "off"]))
    .description("on: each use flips the lock between open and locked; off: it relocks after 5 s")
    .action(
      changing("lock", (run, { id }, mode: string) =>
        run.client.locks.changeSettings([id], { toggle_mode: mode === "on" })
      )
    );
  locks
    .command("remove-entry <lock> <entry-id>")
    .description("delete one of a lock's unknown_entries, such as a PIN that another app put there")
    .action(
      changing("lock", (run, { id }, entry: string) =>
        run.client.locks.removeUnknownEntry(id, entry)
      )
    );
  locks
    .command("instant <lock>")
    .addArgument(new Argument("<mode>").choices(["on", "off"]))
    .description("whether the lock takes instant codes, which work without a sync")
    .action(
      changing("lock", (run, { id }, mode: string) =>
        run.client.locks.changeSettings([id], { instant_codes: mode === "on" })
      )
    );
  addStayTimesCommand(locks);
  locks
    .command("zone <lock> <zone>")
    .description("correct the door's time zone; 15:00 stays 15:00 on its clock")
    .action(
      changing("lock", (run, { id }, time_zone: string) =>
        run.client.locks.changeSettings([id], { time_zone })
      )
    );
  locks
    .command("clear-keypad <lock>")
    .description("let a keypad that is shut after wrong tries be used again")
    .action(
      changing("lock", ({ client }, { id }) =>
        client.locks.changeSettings([id], { keypad_cleared_at: client.now() })
      )
    );
  locks
    .command("retry <lock>")
    .description("try a lock's failed changes again")
    .action(changing("lock", (run, { id }) => run.client.locks.retry(id)));
  locks
    .command("change-key <lock>")
    .description("retire a lock's admin key and Bluetooth keys, as after a lost phone")
    .action(changing("lock", (run, { id }) => run.client.locks.changeKey(id)));
  locks
    .command("remove <lock>")
    .description("wipe a lock; it stays listed until it confirms")
    .action(changing("lock", (run, { id }) => run.client.locks.remove(id)));
  locks
    .command("forget <lock>")
    .description("drop a lock without wiping it: its codes go on working")
    .action(changing("server", (run, { id }) => run.client.locks.forget(id)));
}
