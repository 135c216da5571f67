import Sqlite from "better-sqlite3";
import type { FastifyBaseLogger } from "fastify";
import { Kysely, PostgresDialect, SqliteDialect, type SqliteStatement } from "kysely";
import pg from "pg";
import type { Db, Tables } from "./tables";

export type DatabaseSetting = { sqlite: string } | { postgres: string };

export interface Engine {
  db: Db;
  /** Null on SQLite, which serves one process and runs one transaction at a time. */
  postgres: pg.ClientConfig | null;
  close(): Promise<void>;
}

const STATEMENT_CACHE = { entries: 500, longestSql: 8000 };
const CONNECT_TIMEOUT_MS = 10_000;
/** A frozen process must not hold an account's lock for ever. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function openEngine(setting: DatabaseSetting, log: FastifyBaseLogger): Engine {
  return "sqlite" in setting ? openSqlite(setting.sqlite) : openPostgres(setting.postgres, log);
}

function openSqlite(path: string): Engine {
  const file = new Sqlite(path);
  file.pragma("journal_mode = WAL");
  file.pragma("synchronous = FULL");
  file.pragma("foreign_keys = ON");
  // A deleted handover box must not linger in the file's free pages.
  file.pragma("secure_delete = ON");

  // Kysely prepares every statement afresh, which costs more than running most of ours.
  const statements = new Map<string, SqliteStatement>();
  function prepare(sql: string): SqliteStatement {
    // SQLite rolls back by itself on a full disk. A second rollback would fail, and hide that cause.
    if (sql === "rollback" && !file.inTransaction) return prepare("select 1");
    const known = statements.get(sql);
    if (known) return known;
    const statement = file.prepare(sql);
    if (statements.size >= STATEMENT_CACHE.entries) statements.clear();
    if (sql.length <= STATEMENT_CACHE.longestSql) statements.set(sql, statement);
    return statement;
  }

  const dialect = new SqliteDialect({ database: { prepare, close: () => void file.close() } });
  const db = new Kysely<Tables>({ dialect });
  return { db, postgres: null, close: () => db.destroy() };
}

function openPostgres(url: string, log: FastifyBaseLogger): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const postgres: pg.ClientConfig = {
    connectionString: url,
    application_name: "smartlock",
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
  };
  const pool = new pg.Pool({
    ...postgres,
    // Not as a startup parameter, which PgBouncer refuses.
    onConnect: (client) =>
      client.query(`set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`),
  });
  pool.on("error", (err) => log.warn({ err }, "An idle database connection dropped"));
  // The pool stops listening while a client is lent out, and an unheard error ends the process.
  pool.on("connect", (client) => client.on("error", () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return { db, postgres, close: () => db.destroy() };
}
