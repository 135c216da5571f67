import { once } from "node:events";
import { connect } from "node:net";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, it, onTestFinished } from "vitest";
import WebSocket from "ws";
import { UNREAD_LIMITS } from "../src/common/limits";
import { eventually, startBackend } from "./support/backend";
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

it("holds only so many unread replies for an account, and frees them with the connection", async () => {
  const { backend, user, openConnection, head } = await listening();
  const usual = { ...UNREAD_LIMITS };
  UNREAD_LIMITS.repliesOfAccountBytes = 500_000;
  onTestFinished(() => Object.assign(UNREAD_LIMITS, usual));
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
});
