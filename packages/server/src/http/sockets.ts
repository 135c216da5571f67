import websocket from "@fastify/websocket";
import { SOCKET_PATH } from "@smartlock/domain";
import type { FastifyInstance } from "fastify";
import { SIZE_LIMITS } from "../common/limits";
import type { Realtime } from "../realtime/realtime";
import { SendBacklog } from "../realtime/sendBacklog";

/** Shutdown waits this long for a peer that does not answer the closing handshake. */
const CLOSE_TIMEOUT_MS = 2000;

export async function serveSockets(app: FastifyInstance, realtime: Realtime): Promise<void> {
  // Before the plugin's own hook, which would close the sockets without a reason.
  app.addHook("preClose", async () => realtime.closeSockets());
  const options = {
    maxPayload: SIZE_LIMITS.socketMessageBytes,
    closeTimeout: CLOSE_TIMEOUT_MS,
    autoPong: false,
  };
  await app.register(websocket, { options });
  const backlog = new SendBacklog();
  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) =>
    realtime.accept(backlog.guard(socket))
  );
}
