import { readFileSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { describe, expect, it, onTestFinished } from "vitest";
import { openEngine } from "../src/storage/engine";
import { MIGRATIONS } from "../src/storage/migrations";
import { sqlStep } from "../src/storage/migrations/step";
import { ENGINES, freshDatabase, runOnPostgres, startBackend } from "./support/backend";

describe.each(ENGINES)("a database saved by release 0.1.0, on %s", (engine) => {
  async function loadSample() {
    const database = await freshDatabase(engine);
    const sample = readFileSync(new URL("samples/format-1.sql", import.meta.url), "utf8");
    if (engine === "sqlite") new Sqlite(database.sqlite).exec(sample).close();
    else {
      const script = sample.replace("integer primary key autoincrement", "bigserial primary key");
      await runOnPostgres(database.postgres, script);
    }
    const { db, close } = openEngine(database, console);
    onTestFinished(close);
    return { database, db };
  }

  async function signIn({ nobody, caller }) {
    const secret = Buffer.alloc(32).toString("base64");
    const body = { email: "owner@example.com", secret, device_name: "Phone" };
    return caller((await nobody.call("signIn", { body })).token);
  }

  it("opens whole, with its parked frame, and mails nobody again", async () => {
    const { database, db } = await loadSample();
    const parked = await db.selectFrom("frames").select(["id", "kind", "envelope"]).execute();
    const backend = await startBackend(engine, { database });
    const owner = await signIn(backend);
    const changes = await owner.call("changes", { query: { since: 0 } });
    expect(changes).toMatchObject({
      locks: [{ name: "Storage A", battery_pct: 90 }],
      groups: [{ name: "Site 1" }],
      gateways: [{ name: "Hall", online: false }],
      transfers: [{ lock_name: "Storage A" }, { lock_name: "Storage A" }],
    });
    const states = changes.grants.map(({ state }) => state);
    expect(states.sort()).toEqual(["active", "pending_sync", "revoked"]);
    expect(parked).toHaveLength(1);
    expect((await owner.call("listFrames", changes.locks[0])).frames).toMatchObject(parked);
    expect((await owner.call("listLogs")).items).toMatchObject([{ holder_name: "Ada" }]);
    await backend.server.close();
    expect(backend.mails.filter(({ subject }) => /access/.test(subject))).toEqual([]);
  });

  it("is left as it was when a step fails", async () => {
    const { database, db } = await loadSample();
    const before = await db.introspection.getTables({ withInternalKyselyTables: true });
    MIGRATIONS["999-broken"] = sqlStep(() => ["delete from missing_table"]);
    const start = startBackend(engine, { database }).finally(() => delete MIGRATIONS["999-broken"]);
    await expect(start).rejects.toThrow(/could not be upgraded.*missing_table/);
    expect(await db.introspection.getTables({ withInternalKyselyTables: true })).toEqual(before);
    await signIn(await startBackend(engine, { database }));
  });

  it("has a damaged record named in the log, and not handed on", async () => {
    const { database, db } = await loadSample();
    await db.updateTable("receipts").set({ receipt: '{"ok":"yes"}' }).execute();
    const log = [];
    const logger = { stream: { write: (line) => log.push(line) } };
    const owner = await signIn(await startBackend(engine, { database, logger }));
    const { grants } = await owner.call("changes", { query: { since: 0 } });
    expect(new Set(grants.map(({ held }) => held))).toEqual(new Set([null]));
    expect(log.join()).toContain("receipts.receipt is malformed");
  });
});
