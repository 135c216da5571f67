import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { expect, it, vi } from "vitest";
import { ENGINES, startBackend } from "./support/backend";
import { LockFixture } from "./support/lockFixture";

async function setUp(engine) {
  const log = [];
  const logger = { level: "warn", stream: { write: (line) => log.push(line) } };
  const backend = await startBackend(engine, { logger });
  const health = async () => (await backend.server.app.inject("/api/health")).statusCode;
  return { backend, log, health };
}

it("names a full SQLite disk in the reply, the log and the health check, and recovers", async () => {
  const pragma = vi.spyOn(Sqlite.prototype, "pragma");
  const { backend, log, health } = await setUp("sqlite");
  const [serversFile] = pragma.mock.contexts;
  pragma.mockRestore();
  const owner = await backend.signUp();
  const door = await LockFixture.paired(backend, owner);
  const body = { saves: Array.from({ length: 50 }, () => door.saveBody(door.draft())) };

  serversFile.pragma("max_page_count = 1");
  expect(await owner.outcome("saveGrants", { body })).toBe("503 disk_full");
  expect(await health()).toBe(503);
  expect(log.join()).toContain("database or disk is full");
  expect(log.join()).not.toContain("rollback");

  serversFile.pragma("max_page_count = 1000000");
  expect(await owner.outcome("saveGrants", { body })).toBe("ok");
  backend.clock.tick(60_000);
  expect(await health()).toBe(200);
});

it.runIf(ENGINES.includes("postgres"))(
  "finds PostgreSQL's disk full before anyone saves",
  async () => {
    const { backend, health } = await setUp("postgres");
    await sql`create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room before update on health_checks execute function refuse()`.execute(
      backend.db
    );
    expect(await health()).toBe(503);
    await sql`drop trigger no_room on health_checks`.execute(backend.db);
    expect(await health()).toBe(200);
  }
);
