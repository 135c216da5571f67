/** One damaged row in the server's database, as a failing disk or a slip in SQL leaves it. */
import Sqlite from "better-sqlite3";
import { expect, it } from "vitest";
import { restorableScene } from "../support/restorableScene";
import { problemsOf, revoke } from "./steps";

async function sync(...phones) {
  for (const phone of phones) await phone.act((client) => client.sync());
}

async function afterDamage(statementFor) {
  const setting = await restorableScene("sqlite");
  const { database, device, owner, lock } = setting;
  const other = await owner.pair("Storage B");
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  const ben = await owner.give(other, "Ben", { pin: "591837" });
  await sync(owner);
  new Sqlite(database.sqlite).exec(statementFor({ ada, lock })).close();
  const tablet = await device();
  await sync(tablet, tablet);
  expect(tablet.grant(ben).status.kind).toBe("active");
  return { ...setting, tablet, ada };
}

const damagedGrant = ({ ada }) => `update grants set intent = '{"id' where id = '${ada}'`;

it("gets a damaged grant back from a device that has it", async () => {
  const { owner, tablet, lock, ada } = await afterDamage(damagedGrant);
  expect(problemsOf(tablet, lock)).toEqual(["unknown_entries"]);
  await sync(owner, tablet);
  expect([tablet.grant(ada).status.kind, problemsOf(tablet, lock)]).toEqual(["active", []]);
});

it("lets a device that never saw a damaged grant remove it", async () => {
  const { tablet, lock, door, ada } = await afterDamage(damagedGrant);
  await tablet.act(({ locks }) => locks.removeUnknownEntry(lock.id, ada));
  await sync(tablet);
  expect([door.keypad("482915"), tablet.state.unsent]).toEqual([false, 0]);
});

it("gets a damaged receipt back from the lock", async () => {
  const { tablet, ada } = await afterDamage(
    ({ ada }) => `update receipts set receipt = '{}' where grant_id = '${ada}'`
  );
  expect([tablet.grant(ada).status.kind, tablet.state.unsent]).toEqual(["active", 0]);
});

it("leaves a lock whose record is damaged on the phone that has its key", async () => {
  const { owner, door, ada } = await afterDamage(
    ({ lock }) => `update locks set record = '{}' where id = '${lock.id}';
      update feed_heads set seq = seq + 1;
      update feed set seq = (select seq from feed_heads) where record_id = '${lock.id}'`
  );
  await sync(owner);
  await revoke(owner, ada);
  await sync(owner);
  expect(door.keypad("482915")).toBe(false);
});
