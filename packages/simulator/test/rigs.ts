import { randomBytes } from "node:crypto";
import { once } from "node:events";
import websocket from "@fastify/websocket";
import { SOCKET_UNAUTHORISED } from "@smartlock/domain";
import {
  ask,
  fromBase64,
  LinkError,
  offerKey,
  openLink,
  sealJson,
  systemClock,
  toBase64,
} from "@smartlock/protocol";
import Fastify from "fastify";
import { WebSocket, WebSocketServer } from "ws";
import { until } from "../../../tests/support/linkContract";
import { Simulator, simulatorPlugin } from "../src";

const random = (length) => new Uint8Array(randomBytes(length));
export const openSocket = (url) => new WebSocket(url);
export const createSimulator = (options) =>
  new Simulator({ clock: systemClock, random, openSocket, ...options });

export async function serveSimulator(simulator, port = 0) {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(websocket);
  await app.register(simulatorPlugin, { prefix: "/sim", simulator });
  const url = `${await app.listen({ port, host: "127.0.0.1" })}/sim`;
  return { app, url, port: app.server.address().port };
}

/** The server's end of a gateway's socket, worked by the test. */
export async function listenForGateway() {
  const sockets = new WebSocketServer({ port: 0, host: "127.0.0.1" });
  await once(sockets, "listening");
  const awaited = new Map();
  const server = {
    url: `http://127.0.0.1:${sockets.address().port}`,
    token: "gateway-token",
    socket: null,
    heard: [],
    send: (message) => server.socket.send(JSON.stringify(message)),
    relay(hardware_id, message) {
      return new Promise((resolve, reject) => {
        const id = awaited.size;
        awaited.set(id, (data) =>
          data ? resolve(fromBase64(data)) : reject(new LinkError("dropped"))
        );
        server.send({ type: "relay", id, hardware_id, data: toBase64(message) });
      });
    },
    link: (hardwareId) => ({
      exchange: (message) => server.relay(hardwareId, message),
      close() {},
    }),
    close() {
      for (const socket of sockets.clients) socket.terminate();
      sockets.close();
    },
  };
  sockets.on("connection", (socket) => {
    socket.on("close", () => server.socket === socket && (server.socket = null));
    socket.on("message", (text) => {
      const message = JSON.parse(text);
      server.heard.push(message);
      if (message.type === "relayed") awaited.get(message.id)(message.data);
      if (message.type !== "gateway") return;
      if (message.token !== server.token) return socket.close(SOCKET_UNAUTHORISED);
      server.socket = socket;
      server.send({ type: "ready" });
    });
  });
  return server;
}

/** What the owner's phone does to link a gateway. */
export async function setUpGateway(simulator, { hardwareId }, server, password = "hunter-22") {
  const link = await openLink(simulator.createRadio(), hardwareId, systemClock);
  try {
    const { ephemeral, agree } = offerKey(random);
    const offer = await ask(link, { t: "pair", ephemeral }, "offer");
    const key = agree(offer.public_key, "pairing", offer.salt);
    const setup = { ssid: "Depot", password, server: server.url, token: server.token };
    const envelope = sealJson({ key, purpose: "wifi", scope: hardwareId }, setup, random);
    await ask(link, { t: "wifi", envelope }, "done");
  } finally {
    link.close();
  }
}

export async function gatewayRig(options) {
  const simulator = createSimulator(options);
  const server = await listenForGateway();
  const gateway = simulator.addGateway();
  await setUpGateway(simulator, gateway, server);
  await until(() => gateway.snapshot().connected);
  function close() {
    simulator.close();
    server.close();
  }
  return { simulator, server, gateway, link: async (id) => server.link(id), close };
}
