import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { routes } from "@smartlock/domain";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import WebSocket from "ws";
import { bytes32, ENGINES, startBackend, tempFolder } from "./support/backend";
import { busySite } from "./support/site";

it("describes every route in OpenAPI", async () => {
  const { server } = await startBackend("sqlite");
  const { paths } = (await server.app.inject("/api/openapi.json")).json();
  for (const [name, { method, path, body }] of Object.entries(routes)) {
    const operation = paths[`/api${path.replace(":id", "{id}")}`][method.toLowerCase()];
    expect(operation).toMatchObject({ operationId: name, responses: { 200: {} } });
    expect("requestBody" in operation).toBe(body !== undefined);
  }
});

it("tells of the demo's sign-in only in the demo", async () => {
  const health = async (options) =>
    (await (await startBackend("sqlite", options)).server.app.inject("/api/health")).json();
  expect(await health()).toEqual({ status: "ok" });
  expect((await health({ demo: { email: "a@example.com" } })).demo.email).toBe("a@example.com");
});

it("serves the app's page for its screens, and never for the API or a missing file", async () => {
  const webRoot = tempFolder();
  writeFileSync(join(webRoot, "index.html"), "the page");
  mkdirSync(join(webRoot, "_expo"));
  const script = `/_expo/entry-${"a".repeat(32)}.js`;
  writeFileSync(join(webRoot, script), "the script");
  const { app } = (await startBackend("sqlite", { webRoot })).server;
  for (const url of ["/", "/locks/abc?tab=logs", "/simple"]) {
    const { body, headers } = await app.inject(url);
    expect([body, headers["cache-control"]]).toEqual(["the page", "no-cache"]);
    expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
  }
  expect((await app.inject(script)).headers["cache-control"]).toContain("immutable");
  for (const url of ["/api", "/api/nothing", "/sim", "/sim/locks", "/_expo/old.js"]) {
    const response = await app.inject(url);
    expect([response.statusCode, response.json().error]).toEqual([404, "no_route"]);
  }
});

it.each([
  [undefined, [200, 429, 429]],
  ["10.0.0.1", [200, 429, 429]],
  ["127.0.0.1", [200, 200, 429]],
  [1, [200, 200, 429]],
])("limits by the right client address when trustProxy is %s", async (trustProxy, expected) => {
  const { nobody } = await startBackend("sqlite", { trustProxy, rateLimits: { signIns: 1 } });
  const statuses = [];
  for (const forwarded of ["192.0.2.1", "192.0.2.2", "192.0.2.99, 192.0.2.1"]) {
    const request = { body: { email: "a@example.com" }, headers: { "x-forwarded-for": forwarded } };
    statuses.push((await nobody.attempt("requestReset", request)).status);
  }
  expect(statuses).toEqual(expected);
});

it("speaks on a real socket, refuses an outsized message, and says goodbye on closing", async () => {
  const { server, signUp } = await startBackend("sqlite");
  const address = await server.app.listen({ host: "127.0.0.1", port: 0 });
  const { token } = await signUp();
  async function connect() {
    const socket = new WebSocket(`${address.replace("http", "ws")}/api/socket`);
    await once(socket, "open");
    socket.send(JSON.stringify({ type: "phone", token }));
    expect(String((await once(socket, "message"))[0])).toBe('{"type":"ready"}');
    return socket;
  }
  const [greedy, polite] = [await connect(), await connect()];
  greedy.send("x".repeat(40_000));
  expect([1006, 1009]).toContain((await once(greedy, "close"))[0]);
  const [[code]] = await Promise.all([once(polite, "close"), server.close()]);
  expect(code).toBe(1001);
});

describe.each(ENGINES)("secrets on %s", (engine) => {
  it("are in neither the log nor the database, even after a database error", async () => {
    const lines = [];
    const logger = { level: "trace", stream: { write: (line) => lines.push(line) } };
    const { backend, users, door, gateway } = await busySite(engine, { logger });
    await gateway.connect(backend);
    const body = { secret: bytes32(), account_key_enc: bytes32() };
    for (const what of ["recovery", "password"])
      await users.owner.call("changeCredentials", users.owner.replacing(what, body));
    const stored = JSON.stringify(await backend.dump());
    await sql`create unique index broken on accounts (recovery_key_enc)`.execute(backend.db);
    const clash = users.stranger.replacing("recovery", body);
    expect(await users.stranger.outcome("changeCredentials", clash)).toBe("500 server_error");

    const log = lines.join("");
    expect(log).toContain("The request failed");
    const secrets = Object.values(users).flatMap((user) => [user.token, user.credentials.secret]);
    for (const secret of [...secrets, body.secret, gateway.token]) {
      expect(log + stored).not.toContain(secret);
    }
    expect(log).not.toContain(body.account_key_enc);
    expect(log).not.toContain(door.keyFields().report_key);
    const code = backend.mails[0].subject.slice(0, 6);
    expect(log + stored).not.toMatch(new RegExp(`[" ]${code}[" \\\\]`));
  });
});
