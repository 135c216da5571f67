import { randomBytes, randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { apiErrorSchema, fromServerSchema, needsSignature, routes } from "@smartlock/domain";
import {
  hashSecret,
  publicKeyOf,
  SIGNATURE_HEADER,
  signRequest,
  toBase64,
} from "@smartlock/protocol";
import { createClock } from "@sinonjs/fake-timers";
import { once, zipObject } from "es-toolkit";
import { sql } from "kysely";
import pg from "pg";
import { expect, onTestFinished, vi } from "vitest";
import { createServer } from "../../src";
import { openEngine } from "../../src/storage/engine";

const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const ENGINES = POSTGRES_URL ? ["sqlite", "postgres"] : ["sqlite"];
const START = Date.UTC(2027, 2, 1);
export const DAY = 86_400_000;

export const bytes32 = () => randomBytes(32).toString("base64");
export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

export function tempFolder(whenDone = onTestFinished) {
  const folder = mkdtempSync(join(tmpdir(), "smartlock-server-"));
  whenDone(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function runOnPostgres(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** Empty, or a copy of a database that nobody has open. */
export async function freshDatabase(engine, { copyOf = null, whenDone = onTestFinished } = {}) {
  if (engine === "sqlite") {
    const sqlite = join(tempFolder(whenDone), "smartlock.db");
    if (copyOf) copyFileSync(copyOf.sqlite, sqlite);
    return { sqlite };
  }
  // Without an address, pg would try its default server.
  if (!POSTGRES_URL) throw new Error(`The engine "${engine}" needs TEST_DATABASE_URL`);
  const name = `test_${randomBytes(8).toString("hex")}`;
  const template = copyOf ? new URL(copyOf.postgres).pathname.slice(1) : "template1";
  await runOnPostgres(POSTGRES_URL, `create database ${name} template ${template}`);
  whenDone(() => runOnPostgres(POSTGRES_URL, `drop database ${name} with (force)`));
  return { postgres: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href };
}

export function testClock() {
  const timers = createClock(0);
  let wallOffset = START;
  return {
    now: () => wallOffset + timers.now,
    uptime: () => timers.now,
    after(ms, run) {
      const timer = timers.setTimeout(run, ms);
      return () => timers.clearTimeout(timer);
    },
    tick: (ms) => timers.tick(ms),
    /** Moves the date, and fires no timer. */
    jump: (ms) => (wallOffset += ms),
  };
}

/** A server on its own database. Every reply is checked against the API table's schema. */
export async function startBackend(engine, options = {}) {
  const { database = await freshDatabase(engine), clock = testClock(), mails = [] } = options;
  const mailer = { send: async (mail) => void mails.push(mail) };
  const server = await createServer({ mailer, ...options, database, clock });
  const inspector = openEngine(database, server.app.log);
  const close = once(() => inspector.close().then(() => server.close()));
  onTestFinished(close);
  const sockets = new Set();

  async function attempt(token, name, { id, body, query, headers } = {}) {
    const route = routes[name];
    const response = await server.app.inject({
      method: route.method,
      url: `/api${route.path.replace(":id", id)}`,
      query,
      payload: body,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    });
    const [status, data] = [response.statusCode, response.json()];
    // Parsing strips unknown fields, so this also fails if a reply says more than it should.
    expect((status === 200 ? route.reply : apiErrorSchema).parse(data)).toEqual(data);
    return { status, data, outcome: status === 200 ? "ok" : `${status} ${data.error}` };
  }

  /** Added to a signature's time, so that a repeated call is no replay. */
  let requestsSigned = 0;

  /** Without the account's `identity`, it signs nothing. */
  function caller(token, identity) {
    function signatureOf(name, { id, body = "" } = {}, time = clock.now()) {
      const text = typeof body === "string" ? body : JSON.stringify(body);
      const request = { route: routes[name], id, tokenHash: hashSecret(token), body: text };
      return { [SIGNATURE_HEADER]: signRequest(identity, { ...request, time }) };
    }
    function send(name, request = {}) {
      const signature =
        identity &&
        needsSignature(routes[name]) &&
        signatureOf(name, request, clock.now() + ++requestsSigned);
      return attempt(token, name, { ...request, headers: { ...signature, ...request.headers } });
    }
    return {
      ...{ token, identity, signatureOf },
      attempt: send,
      outcome: async (name, request) => (await send(name, request)).outcome,
      async call(name, request) {
        const { status, data } = await send(name, request);
        if (status !== 200) throw new Error(`${name}: ${status} ${data.error}: ${data.message}`);
        return data;
      },
    };
  }

  const nobody = caller(null);
  const codeFor = (email) =>
    /\d{6}/.exec(
      mails.findLast(({ to, subject }) => to === email && /^\d{6}/.test(subject)).text
    )[0];

  async function signUp(email = `${randomUUID()}@example.com`) {
    const credentials = { email, secret: bytes32(), device_name: "Phone" };
    await nobody.call("signIn", { body: credentials });
    const identity = randomBytes(32);
    const keys = { public_key: toBase64(publicKeyOf(identity)), account_key_enc: bytes32() };
    const body = { ...credentials, keys, code: codeFor(email) };
    const { token, account } = await nobody.call("signIn", { body });
    const user = { ...caller(token, identity), ...account, credentials, keys, cursor: 0 };
    user.replacing = (what, wrapped = { secret: bytes32(), account_key_enc: bytes32() }) => ({
      body: { id: randomUUID(), check: { secret: credentials.secret }, [what]: wrapped },
    });
    /** What has changed since this was last called. */
    user.news = async () => {
      const changes = await user.call("changes", { query: { since: user.cursor } });
      user.cursor = changes.cursor;
      return changes;
    };
    return user;
  }

  function openSocket(onMessage = () => {}) {
    const events = new EventEmitter();
    const socket = {
      received: [],
      closedWith: null,
      pings: true,
      send: (message) => void events.emit("message", JSON.stringify(message)),
      sendText: (text) => void events.emit("message", text),
      close: () => void events.emit("close"),
      all: (type) => socket.received.filter((message) => message.type === type),
    };
    sockets.add(socket);
    server.acceptSocket({
      on: (event, listener) => events.on(event, listener),
      close: (code) => (socket.closedWith = code),
      send(text) {
        const message = fromServerSchema.parse(JSON.parse(text));
        socket.received.push(message);
        queueMicrotask(() => onMessage(message, socket));
      },
    });
    return socket;
  }

  async function connect(type, token, onMessage) {
    const socket = openSocket(onMessage);
    socket.send({ type, token });
    await eventually(() =>
      expect(socket.all(type === "phone" ? "ready" : "watch")).toHaveLength(1)
    );
    return socket;
  }

  /** Lets virtual time pass in steps, with heartbeats, until the check holds. */
  function passTimeUntil(check, stepMs = 1000) {
    return eventually(async () => {
      for (const socket of sockets) if (socket.pings) socket.send({ type: "ping" });
      clock.tick(stepMs);
      await pause(5);
      return check();
    });
  }

  const tables = await inspector.db.introspection.getTables();

  const select = async (what) => (await sql.raw(`select ${what}`).execute(inspector.db)).rows;

  /** PostgreSQL is asked once, since each round trip costs more than reading a table. */
  async function readTables(names) {
    if (!inspector.postgres) return Promise.all(names.map((name) => select(`* from ${name}`)));
    const [row] = await select(
      names.map((name) => `(select json_agg(t) from ${name} t) as ${name}`)
    );
    return Object.values(row);
  }

  /** Every row of every table, as text. */
  async function dump(...except) {
    const names = tables.map(({ name }) => name).filter((name) => !except.includes(name));
    const asText = (rows) => (rows ?? []).map((row) => JSON.stringify(row)).sort();
    return zipObject(names, (await readTables(names)).map(asText));
  }

  return {
    ...{ server, database, clock, mails, db: inspector.db },
    ...{ nobody, caller, signUp, codeFor, openSocket, connect, passTimeUntil, dump, close },
  };
}
