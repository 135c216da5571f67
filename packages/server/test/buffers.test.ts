import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";
import { setImmediate as nextTurn } from "node:timers/promises";
import { hashSecret } from "@smartlock/protocol";
import { expect, it, onTestFinished } from "vitest";
import WebSocket from "ws";
import { ACCOUNT_LIMITS, TRANSIT_LIMITS } from "../src/common/limits";
import { DAY, eventually, startBackend } from "./support/backend";
import { LockFixture } from "./support/lockFixture";

async function listening() {
  const backend = await startBackend("sqlite");
  await backend.server.app.listen({ host: "127.0.0.1", port: 0 });
  const { port } = backend.server.app.server.address();
  const user = await backend.signUp();
  async function openPhoneSocket() {
    const socket = new WebSocket(`ws://127.0.0.1:${port}/api/socket`);
    onTestFinished(() => socket.terminate());
    await once(socket, "open");
    socket.send(JSON.stringify({ type: "phone", token: user.token }));
    await once(socket, "message");
    return socket;
  }
  function openConnection() {
    const connection = connect(port, "127.0.0.1");
    onTestFinished(() => connection.destroy());
    return connection;
  }
  const head = (line, ...headers) =>
    [
      `${line} HTTP/1.1`,
      "Host: localhost",
      `Authorization: Bearer ${user.token}`,
      ...headers,
      "\r\n",
    ].join("\r\n");
  return { backend, user, openPhoneSocket, openConnection, head };
}

it.each([
  ["ping messages", (socket) => socket.send('{"type":"ping"}')],
  ["protocol pings", (socket) => socket.ping("x".repeat(125))],
])("drops a socket that sends %s and never reads, and keeps the others", async (_, ping) => {
  const { backend, openPhoneSocket } = await listening();
  const [stalled, healthy] = [await openPhoneSocket(), await openPhoneSocket()];
  const [onServer] = backend.server.app.websocketServer.clients;
  stalled.pause();
  while (onServer.readyState === WebSocket.OPEN) {
    expect(onServer.bufferedAmount).toBeLessThan(500_000);
    for (let i = 0; i < 5000; i++) ping(stalled);
    await nextTurn();
  }
  healthy.ping();
  await once(healthy, "pong");
});

it.each(["keep-alive", "close"])(
  "answers 413 to a client that sends all of a large body first (%s)",
  async (mode) => {
    const { openConnection, head } = await listening();
    const connection = openConnection();
    const body = Buffer.alloc(20 * 1024 * 1024, " ");
    connection.write(
      head(
        "POST /api/grants",
        `Connection: ${mode}`,
        "Content-Type: application/json",
        `Content-Length: ${body.length}`
      )
    );
    expect(await new Promise((resolve) => connection.write(body, resolve))).toBeFalsy();
    expect(String((await once(connection, "data"))[0])).toMatch(/^HTTP\/1.1 413 .*too_large/s);
  }
);

it.each(["sessionBytes", "accountBytes"])(
  "holds unread replies up to %s, and frees them with the connection",
  async (limit) => {
    const { backend, user, openConnection, head } = await listening();
    const usual = { ...TRANSIT_LIMITS };
    TRANSIT_LIMITS[limit] = 500_000;
    onTestFinished(() => Object.assign(TRANSIT_LIMITS, usual));
    const door = await LockFixture.paired(backend, user);
    const saves = Array.from({ length: 100 }, () =>
      door.saveBody(door.draft({ holder_name: "👩‍👩‍👧".repeat(60) }))
    );
    await user.call("saveGrants", { body: { saves } });
    const download = () => user.outcome("changes", { query: { since: 0 } });

    const connection = openConnection().pause();
    await eventually(async () => {
      connection.write(head("GET /api/changes?since=0").repeat(5));
      expect(await download()).toBe("429 rate_limited");
    });
    connection.destroy();
    await eventually(async () => expect(await download()).toBe("ok"));
  }
);

async function anotherDevice(backend, user) {
  const { token } = await backend.nobody.call("signIn", { body: user.credentials });
  return backend.caller(token, user.identity);
}

it.each(["Content-Length: 8000000", "Transfer-Encoding: chunked"])(
  "waits for only so many of a session's bodies (%s), and still serves the account's others",
  async (length) => {
    const { backend, user, openConnection, head } = await listening();
    const tablet = await anotherDevice(backend, user);
    const saves = [
      { id: randomUUID(), sealed: `${"0".repeat(16)}.${"A".repeat(8000)}`, replaces: null },
    ];
    const upload = (device) => device.outcome("savePeople", { body: { saves } });
    const unfinished = Array.from({ length: 4 }, openConnection);
    for (const connection of unfinished)
      connection.write(head("POST /api/grants", "Content-Type: application/json", length));
    await eventually(async () => expect(await upload(user)).toBe("429 rate_limited"));
    expect(await upload(tablet)).toBe("ok");
    for (const connection of unfinished) connection.destroy();
    await eventually(async () => expect(await upload(user)).toBe("ok"));
  }
);

it("keeps a session's newest sockets, and closes no other device's", async () => {
  const backend = await startBackend("sqlite");
  const user = await backend.signUp();
  const sockets = [await backend.connect("phone", (await anotherDevice(backend, user)).token)];
  for (let i = 0; i < 6; i++) sockets.push(await backend.connect("phone", user.token));
  expect(sockets.map(({ closedWith }) => closedWith)).toEqual([
    null,
    1001,
    1001,
    null,
    null,
    null,
    null,
  ]);
});

it("makes room for a sign-in by dropping the session unused for longest, whose device keeps its key", async () => {
  const backend = await startBackend("sqlite");
  const user = await backend.signUp();
  const idle = await anotherDevice(backend, user);
  const socket = await backend.connect("phone", idle.token);
  backend.clock.jump(DAY);
  await user.call("getAccount");
  for (let i = 1; i < ACCOUNT_LIMITS.sessions; i++) await anotherDevice(backend, user);

  expect(await user.call("listDevices")).toHaveLength(ACCOUNT_LIMITS.sessions);
  expect(await idle.outcome("getAccount")).toBe("401 unauthorised");
  await eventually(() => expect(socket.closedWith).toBe(4401));
  const body = { token_hash: hashSecret(idle.token) };
  expect(await backend.nobody.call("checkSignedOut", { body })).toEqual({ on_purpose: false });
});
