/** A new account's small allowance must not stand in a real owner's way. */
import Sqlite from "better-sqlite3";
import { range } from "es-toolkit";
import { expect, it, onTestFinished } from "vitest";
import { ACCOUNT_LIMITS } from "../../packages/server/src/common/limits";
import { allowanceAt } from "../../packages/server/src/rules/quotas";
import { ALWAYS } from "../support/phone";
import { restorableScene } from "../support/restorableScene";
import { scene } from "../support/scene";
import { DAY, HOUR, noticesOf, problemsOf, remotePhone } from "./steps";

function giveMany(phone, lock, people) {
  const drafts = range(people).map((n) => ({
    lock_id: lock.id,
    draft: {
      ...{ holder_name: `Alexandra Fitzgerald ${n}`, contact: `a.fitzgerald${n}@example.com` },
      ...{ pin: String(73_000_391 + n * 7), invite_email: null, schedule: ALWAYS },
    },
  }));
  return phone.act(({ grants }) => grants.create(drafts));
}

it("uploads what had no room by itself, and lets the server's first owner skip the wait", async () => {
  const usual = { ...ACCOUNT_LIMITS };
  onTestFinished(() => void Object.assign(ACCOUNT_LIMITS, usual));
  ACCOUNT_LIMITS.bytesAtFirst = 0;
  const { world, owner: operator, lock } = await scene();
  await giveMany(operator, lock, 120);
  expect(operator.state.unsent).toBe(0);

  const owner = await world.phone("second@example.com");
  const gate = await owner.pair("Gate");
  const ids = await giveMany(owner, gate, 120);
  expect(ids.flatMap((id) => noticesOf(owner, id))).toContain("not_uploaded");
  expect(problemsOf(owner, gate)).toEqual([]);
  await world.settle(130_000);
  expect(owner.state.unsent).toBe(0);
  const tablet = await remotePhone(world, owner.email);
  expect(tablet.lock(gate)).toMatchObject({ people: 120, problems: [] });
});

it("has room for 20,000 rows after half an hour, and 20,000 locks of ten people in a week", async () => {
  const { database, owner, lock } = await restorableScene("sqlite");
  await giveMany(owner, lock, 10);
  await owner.act((client) => client.sync());
  const db = new Sqlite(database.sqlite, { readonly: true });
  const lockWithTen = db.prepare("select bytes from storage_used").pluck().get();
  db.close();
  expect(lockWithTen * 2000).toBeLessThan(allowanceAt(HOUR / 2));
  expect(lockWithTen * 20_000).toBeLessThan(allowanceAt(7 * DAY));
});
