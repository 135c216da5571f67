import type { LockView } from "@smartlock/client";
import { Refusal } from "@smartlock/domain";
import type { Command } from "commander";
import { uniq } from "es-toolkit";
import { findGroup, findLock, locksOfGroup } from "../device/find";
import { signedIn, type Run } from "../device/run";
import { lockFormat } from "../output/lockFormat";

interface Options {
  group?: string;
  checkIn?: string;
  checkOut?: string;
}

async function setTimes(run: Run, names: string[], options: Options): Promise<void> {
  const { group, checkIn, checkOut } = options;
  if (checkIn === undefined && checkOut === undefined)
    throw new Refusal("invalid", "Give --check-in, --check-out or both.");
  if (names.length === 0 && group === undefined)
    throw new Refusal("invalid", "Name a lock, or a group with --group.");
  const groupId = group === undefined ? undefined : findGroup(run, group).id;
  const inGroup = groupId ? locksOfGroup(run, groupId) : [];
  const ids = uniq([...names.map((name) => findLock(run, name)), ...inGroup].map(({ id }) => id));
  await run.client.locks.changeSettings(ids, { check_in: checkIn, check_out: checkOut });
  await run.sync(ids);
  await run.print.list<LockView>(
    {
      record: lockFormat.record,
      row: (lock) => ({
        Name: lock.name,
        "Check-in": lock.check_in,
        "Check-out": lock.check_out,
        Notes: lock.settings_waiting ? "Waiting for the lock" : "",
      }),
    },
    ids.map((id) => findLock(run, id)),
    "This group has no locks."
  );
}

export function addStayTimesCommand(locks: Command): void {
  locks
    .command("times [locks...]")
    .description("set when stays start and end, for imported bookings and instant codes")
    .option("--group <group>", "every lock of this group")
    .option("--check-in <time>", "in door time, such as 15:00")
    .option("--check-out <time>", "in door time, such as 11:00")
    .action(signedIn(setTimes));
}
