import { statSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, it } from "vitest";
import { backupDatabase } from "../src";
import { ENGINES, startBackend, tempFolder } from "./support/backend";
import { LockFixture } from "./support/lockFixture";
import { restoredDatabase } from "./support/restore";

describe.each(ENGINES)("storage on %s", (engine) => {
  it("keeps everything, the feed's epoch too, across a restart", async () => {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    await (await LockFixture.paired(backend, owner)).give({ pin: "482915" });
    const everything = await owner.news();
    await backend.server.close();
    const restarted = await startBackend(engine, { database: backend.database });
    const query = { since: 0 };
    expect(await restarted.caller(owner.token).call("changes", { query })).toEqual(everything);
  });

  it("restores a backup made while running, under a new epoch each time", async () => {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    const door = await LockFixture.paired(backend, owner);
    const grant = await door.give({ pin: "482915" });
    const { epoch, cursor } = await owner.news();
    const file = join(tempFolder(), "backup");
    await backupDatabase(backend.database, file);
    await door.give();
    expect(statSync(file).mode & 0o077).toBe(0);
    await expect(backupDatabase(backend.database, file)).rejects.toThrow("already exists");

    const epochs = new Set([epoch]);
    for (let i = 0; i < 2; i++) {
      const restored = await startBackend(engine, {
        database: await restoredDatabase(engine, file),
      });
      const signIn = (code) =>
        restored.nobody.call("signIn", { body: { ...owner.credentials, code } });
      expect(await restored.caller(owner.token).outcome("getAccount")).toBe("401 unauthorised");
      expect(await signIn()).toEqual({ status: "restored" });
      const { token } = await signIn(restored.codeFor(owner.email));
      door.owner = restored.caller(token, owner.identity);
      const changes = await door.owner.call("changes", { query: { since: cursor, epoch } });
      expect(changes.grants).toEqual([grant]);
      epochs.add(changes.epoch);
    }
    expect(epochs.size).toBe(3);
    await door.give();
    await door.visit();
    expect(door.lock.enterPin("482915")).toBe(true);
  });

  it("refuses a database from a newer release, and leaves it alone", async () => {
    const { server, db, database, dump } = await startBackend(engine);
    await server.close();
    await db.updateTable("schema_version").set({ version: 99 }).execute();
    const before = await dump();
    await expect(startBackend(engine, { database })).rejects.toThrow("from a newer release");
    expect(await dump()).toEqual(before);
  });
});
