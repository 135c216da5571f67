import assert from "node:assert/strict";
import { copyFileSync } from "node:fs";
import { backupDatabase } from "@smartlock/server";
import { keyringOf } from "../../stories/steps";
import { PASSWORD } from "../../support/phone";

const NEW_PASSWORD = "another good password";

/** Backups that are restored, and a phone that is lost, in any order. */
export function restores(history) {
  const { world, dice, owners } = history;
  let files = 0;
  let backup = null;
  let wasRestored = false;
  let loss = null;
  const newFile = () => `${world.folder}/${history.seed}-${files++}`;
  const outcomeOf = (action) => world.run(action).catch(({ code }) => code);

  async function backUp() {
    if (world.folder) await backupDatabase(world.database, (backup = newFile()));
  }

  async function signInIfRefused(phone) {
    phone.setOnline(true);
    await history.revive(phone);
    await outcomeOf(phone.client.sync([]));
    await world.settle(0);
    if (phone.state.phase !== "ready") await phone.signIn();
  }

  /** With the session that it had, and with the password of that time. */
  async function assertShutOut() {
    const { phone, secrets } = loss;
    phone.secrets = new Map(secrets);
    await phone.launch();
    assert.equal(await outcomeOf(phone.client.sync([])), "signed_out", "The lost session works");
    assert.notEqual(await outcomeOf(phone.client.auth.signIn(phone.email, PASSWORD)), "signed_in");
  }

  async function restore() {
    // A restore undoes a transfer, which its sender must then make again.
    if (!backup || history.recipient) return backUp();
    world.database = { sqlite: newFile() };
    copyFileSync(backup, world.database.sqlite);
    await world.api.restart(world.database);
    wasRestored = true;
    if (loss) await assertShutOut();
    for (const phone of new Set([loss?.reporter, ...history.phones].filter(Boolean))) {
      if (phone === loss?.reporter || dice.chance(0.6)) await signInIfRefused(phone);
    }
  }

  async function losePhone() {
    if (loss) return;
    const reporter = dice.pick(owners);
    const phone = await world.phone(reporter.email, { background: false });
    if (dice.chance(0.7)) await backUp();
    loss = { reporter, phone, secrets: new Map(phone.secrets), keyring: keyringOf(world, phone) };
    const lockOut = () =>
      reporter.client.account.lockOutLostPhone({ password: PASSWORD }, NEW_PASSWORD);
    const failure = reporter.isDead || (await outcomeOf(lockOut()));
    // The first try ran under whatever faults there are, and may have got through all the same.
    const gotThrough = (await outcomeOf(phone.client.sync([]))) === "signed_out";
    assert.ok(
      !gotThrough || !failure || ["unconfirmed", "signed_out"].includes(failure),
      `A change that was made is reported as ${failure}`
    );
    if (!gotThrough) {
      await signInIfRefused(reporter);
      await world.run(lockOut());
    }
    for (const owner of owners) owner.password = NEW_PASSWORD;
  }

  return {
    steps: { backUp: [3, backUp], restore: [5, restore], losePhone: [2, losePhone] },

    async calm() {
      if (wasRestored || loss) for (const phone of history.phones) await signInIfRefused(phone);
    },

    async checkEnd(lock, [owner]) {
      if (!loss) return;
      await assertShutOut();
      const record = owner.lock(lock);
      assert.ok(
        !loss.keyring.keyById(record, record.door_key_id),
        "The lost account key opens the lock's key"
      );
      assert.ok(!record.lost_key_ids.includes(record.door_key_id), "The lock keeps a lost key");
    },
  };
}
