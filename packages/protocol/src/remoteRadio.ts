import { counterSchema, hardwareIdSchema } from "@smartlock/domain";
import { attempt } from "es-toolkit";
import { z } from "zod";
import { fromBase64, toBase64 } from "./bytes";
import type { Clock } from "./clock";
import { LinkError } from "./link";
import type { Advert, Connection, ConnectionListener, Radio, ScanListener } from "./radio";
import { backoffMs } from "./retry";
import type { OpenSocket, Socket } from "./socket";

export const RADIO_SOCKET_PATH = "/radio";
/** The most that a Bluetooth value holds, so that a message takes few socket messages. */
export const REMOTE_PACKET_BYTES = 512;

const ANSWER_WITHIN_MS = 5000;
const LONGEST_RECONNECT_MS = 2000;

const packetSchema = z.object({
  type: z.literal("packet"),
  id: counterSchema,
  data: z.base64().max(Math.ceil(REMOTE_PACKET_BYTES / 3) * 4),
});
const closeSchema = z.object({ type: z.literal("close"), id: counterSchema });

export const toSimulatorSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("connect"), id: counterSchema, hardware_id: z.string().max(100) }),
  packetSchema,
  closeSchema,
]);

const fromSimulatorSchema = z.discriminatedUnion("type", [
  /** The first message lists every device in range. */
  z.object({
    type: z.literal("adverts"),
    found: z.array(
      z.object({
        hardware_id: hardwareIdSchema,
        kind: z.enum(["lock", "gateway"]),
        setup: z.boolean(),
        news: counterSchema,
        rssi: z.number(),
      })
    ),
    lost: z.array(hardwareIdSchema),
  }),
  z.object({ type: z.literal("connected"), id: counterSchema }),
  packetSchema,
  closeSchema,
]);
export type FromSimulator = z.infer<typeof fromSimulatorSchema>;

export interface RemoteRadioOptions {
  /** Such as `http://127.0.0.1:8787/sim`. */
  url: string;
  openSocket: OpenSocket;
  clock: Clock;
}

interface Channel {
  connected(): void;
  packet(packet: Uint8Array): void;
  closed(): void;
}

/** A radio in a simulator, reached over a socket that opens at first use. */
export function createRemoteRadio(options: RemoteRadioOptions): Radio & { close(): void } {
  const { clock } = options;
  const address = options.url.replace(/^http/, "ws").replace(/\/+$/, "") + RADIO_SOCKET_PATH;
  const adverts = new Map<string, Advert>();
  const scans = new Set<ScanListener>();
  const channels = new Map<number, Channel>();
  let socket: Socket | null = null;
  let isUp = false;
  let failures = 0;
  let lastId = 0;
  let cancelTimer = (): void => {};
  /** Settles when the latest attempt has brought the devices in range, or has failed. */
  let dialling: Promise<void> | null = null;
  let endDialling = (): void => {};

  function send(message: z.infer<typeof toSimulatorSchema>): void {
    if (isUp) socket?.send(JSON.stringify(message));
  }

  function report(found: Advert[], lost: string[]): void {
    for (const advert of found) {
      adverts.set(advert.hardware_id, advert);
      for (const scan of [...scans]) scan.found(advert);
    }
    for (const hardwareId of lost) {
      adverts.delete(hardwareId);
      for (const scan of [...scans]) scan.lost(hardwareId);
    }
  }

  function receive(message: FromSimulator): void {
    if (message.type === "adverts") {
      [isUp, failures] = [true, 0];
      cancelTimer();
      report(message.found, message.lost);
      return endDialling();
    }
    const channel = channels.get(message.id);
    if (message.type === "connected") channel?.connected();
    else if (message.type === "packet") channel?.packet(fromBase64(message.data));
    else channel?.closed();
  }

  function hangUp(): void {
    const old = socket;
    [socket, isUp] = [null, false];
    cancelTimer();
    old?.close();
    endDialling();
  }

  function loseAll(): void {
    for (const channel of [...channels.values()]) channel.closed();
    report([], [...adverts.keys()]);
  }

  function redial(): void {
    hangUp();
    cancelTimer = clock.after(Math.min(backoffMs(++failures), LONGEST_RECONNECT_MS), dial);
    loseAll();
  }

  function dial(): Promise<void> {
    const opened = options.openSocket(address);
    socket = opened;
    cancelTimer = clock.after(ANSWER_WITHIN_MS, redial);
    opened.addEventListener("error", () => {});
    opened.addEventListener("close", () => opened === socket && redial());
    opened.addEventListener("message", ({ data }) => {
      if (opened !== socket) return;
      const [, message] = attempt(() => fromSimulatorSchema.parse(JSON.parse(String(data))));
      if (message) receive(message);
      else redial();
    });
    return (dialling = new Promise((resolve) => (endDialling = resolve)));
  }

  function openChannel(hardwareId: string, listener: ConnectionListener): Promise<Connection> {
    return new Promise((resolve, reject) => {
      const id = ++lastId;
      let isConnected = false;
      const close = (): void => {
        if (channels.delete(id)) send({ type: "close", id });
      };
      const cancelDeadline = clock.after(ANSWER_WITHIN_MS, () => {
        close();
        reject(new LinkError("timeout"));
      });
      const write = async (packet: Uint8Array): Promise<void> => {
        if (!channels.has(id)) throw new LinkError("dropped");
        send({ type: "packet", id, data: toBase64(packet) });
      };
      channels.set(id, {
        connected() {
          isConnected = true;
          cancelDeadline();
          resolve({ packetBytes: REMOTE_PACKET_BYTES, write, close });
        },
        packet: (packet) => listener.packet(packet),
        closed() {
          channels.delete(id);
          cancelDeadline();
          if (isConnected) listener.closed();
          else reject(new LinkError("out_of_range"));
        },
      });
      send({ type: "connect", id, hardware_id: hardwareId });
    });
  }

  return {
    state: () => "on",
    onState: () => () => {},
    requestPermission: async () => "on",
    async scan(listener) {
      await (dialling ?? dial());
      // Wrapped, so that one listener can serve two scans.
      const scan: ScanListener = {
        found: (advert) => listener.found(advert),
        lost: (hardwareId) => listener.lost(hardwareId),
      };
      scans.add(scan);
      for (const advert of adverts.values()) scan.found(advert);
      return () => void scans.delete(scan);
    },
    async connect(hardwareId, listener) {
      await (dialling ?? dial());
      if (!isUp) throw new LinkError("out_of_range");
      return openChannel(hardwareId, listener);
    },
    close() {
      dialling = Promise.resolve();
      hangUp();
      loseAll();
    },
  };
}
