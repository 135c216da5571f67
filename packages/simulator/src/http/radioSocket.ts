import {
  fromBase64,
  REMOTE_PACKET_BYTES,
  toBase64,
  toSimulatorSchema,
  type Advert,
  type Connection,
  type FromSimulator,
} from "@smartlock/protocol";
import type { WebSocket } from "ws";
import type { Simulator } from "../simulator";

const MAX_CONNECTIONS = 4096;
const POLICY_VIOLATION = 1008;

/** Gives the other end of a socket a phone's radio of its own. */
export function serveRadio(simulator: Simulator, socket: WebSocket): void {
  const radio = simulator.createRadio({ packetBytes: REMOTE_PACKET_BYTES });
  const connections = new Map<number, Promise<Connection | null>>();
  const send = (message: FromSimulator): void => socket.send(JSON.stringify(message));

  function closed(id: number): void {
    connections.delete(id);
    send({ type: "close", id });
  }

  async function connect(id: number, hardwareId: string): Promise<Connection | null> {
    try {
      const connection = await radio.connect(hardwareId, {
        packet: (packet) => send({ type: "packet", id, data: toBase64(packet) }),
        closed: () => closed(id),
      });
      send({ type: "connected", id });
      return connection;
    } catch {
      closed(id);
      return null;
    }
  }

  async function receive(text: string): Promise<void> {
    const message = toSimulatorSchema.parse(JSON.parse(text));
    const { id } = message;
    const connection = connections.get(id);
    if (message.type === "connect") {
      if (connection || connections.size >= MAX_CONNECTIONS) throw new Error("Refused connection");
      connections.set(id, connect(id, message.hardware_id));
    } else if (message.type === "packet") {
      const packet = fromBase64(message.data);
      // The other end has already been sent a close for a failed write.
      await (await connection)?.write(packet).catch(() => {});
    } else {
      connections.delete(id);
      (await connection)?.close();
    }
  }

  socket.on("message", (data) => {
    receive(String(data)).catch(() => socket.close(POLICY_VIOLATION, "Malformed radio message"));
  });
  socket.on("close", () => radio.close());

  let inRange: Map<string, Advert> | null = new Map();
  void radio
    .scan({
      found(advert) {
        if (inRange) inRange.set(advert.hardware_id, advert);
        else send({ type: "adverts", found: [advert], lost: [] });
      },
      lost(hardwareId) {
        if (inRange) inRange.delete(hardwareId);
        else send({ type: "adverts", found: [], lost: [hardwareId] });
      },
    })
    .then(() => {
      send({ type: "adverts", found: [...inRange!.values()], lost: [] });
      inRange = null;
    });
}
