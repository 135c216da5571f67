import { sql } from "kysely";
import pg from "pg";
import { describe, expect, it } from "vitest";
import { openEngine } from "../src/storage/engine";
import { ENGINES, eventually, freshDatabase, runOnPostgres, startBackend } from "./support/backend";
import { addGateway, LockFixture, groupBody, tellNews } from "./support/lockFixture";

// Only PostgreSQL serves several processes; on SQLite the same story runs through one.
describe.each(ENGINES)("a phone and a gateway on separate servers, on %s", (engine) => {
  async function setUp() {
    const database = await freshDatabase(engine);
    const start = () => startBackend(engine, { database });
    const [near, far = near] = await Promise.all(
      engine === "sqlite" ? [start()] : [start(), start()]
    );
    const owner = await near.signUp();
    const door = await LockFixture.paired(near, owner);
    const socket = await (await addGateway(owner, [door])).connect(far);
    return { database, near, far, owner, door, socket };
  }

  it("carry grants, events, unlocks and sign-outs between them", async () => {
    const { near, far, owner, door, socket } = await setUp();
    const phone = await near.connect("phone", owner.token);
    const grant = await door.give({ pin: "482915" });
    await eventually(async () => expect((await door.stored(grant)).state).toBe("active"));
    door.lock.enterPin("482915");
    tellNews(socket, door);
    await eventually(() => expect(phone.all("events")).toMatchObject([{ events: [{ seq: 1 }] }]));
    expect(await door.unlockRemotely(owner)).toEqual({ ok: true, open: true });
    await far.caller(owner.token).call("signOut");
    await eventually(() => expect(phone.closedWith).toBe(4401));
  });

  if (engine !== "postgres") return;

  it("pass on the unlock of an app user who has hundreds of grants at the lock", async () => {
    const { near, owner, door } = await setUp();
    const user = await near.signUp();
    const grants = Array.from({ length: 220 }, () => door.draft({ invite_email: user.email }));
    await owner.call("saveGrants", {
      body: { saves: grants.map((it) => door.saveBody(it, user)) },
    });
    await eventually(async () => expect((await door.stored(grants[0])).state).toBe("active"));
    expect(await door.unlockRemotely(user, grants[0])).toEqual({ ok: true, open: true });
  });

  it("limit idle transactions without a startup parameter, which PgBouncer refuses", async () => {
    const { db, postgres, close } = openEngine(await freshDatabase(engine), console);
    const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(db).finally(close);
    expect(rows).toEqual([{ idle_in_transaction_session_timeout: "30s" }]);
    const sentAtStartup = Object.keys(new pg.Client(postgres).getStartupConf());
    expect(sentAtStartup).toEqual(["user", "database", "application_name"]);
  });

  it("catch up on what was announced while their listeners were cut off", async () => {
    const { database, far, owner, door } = await setUp();
    const phone = await far.connect("phone", owner.token);
    await runOnPostgres(
      database.postgres,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and query like 'listen %'`
    );
    const grant = await door.give({ pin: "482915" });
    await owner.call("saveGroup", { body: groupBody() });
    expect(phone.all("changed")).toEqual([]);
    await far.passTimeUntil(async () => expect((await door.stored(grant)).state).toBe("active"));
    expect(phone.all("changed")).not.toEqual([]);
  });

  it("go on after the database has dropped every connection", async () => {
    const { database, far, door } = await setUp();
    await runOnPostgres(
      database.postgres,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()`
    );
    const grant = await eventually(() => door.give({ pin: "482915" }));
    await far.passTimeUntil(async () => expect((await door.stored(grant)).state).toBe("active"));
  });

  it("show a silent process's gateways as offline, and make them connect again", async () => {
    const { near, far, door, socket } = await setUp();
    tellNews(socket, door);
    await eventually(async () => expect((await door.record()).online).toBe(true));
    await near.passTimeUntil(async () => expect((await door.record()).online).toBe(false));
    far.clock.jump(near.clock.now() - far.clock.now());
    await far.passTimeUntil(() => expect(socket.closedWith).toBe(1001));
  });
});
