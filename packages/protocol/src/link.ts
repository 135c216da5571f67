import pLimit from "p-limit";
import type { RandomBytes } from "./bytes";
import { Reassembler, toPackets } from "./chunking";
import type { Clock } from "./clock";
import { ProtocolError } from "./errors";
import { offerKey, type Key } from "./keys";
import {
  decodeMessage,
  DeviceError,
  encodeMessage,
  replySchema,
  type Reply,
  type Request,
} from "./messages";
import type { Connection, Radio } from "./radio";

/** `out_of_range` is waiting, not failure; the others are a device that should have answered. */
export class LinkError extends Error {
  override name = "LinkError";
  constructor(readonly code: "out_of_range" | "dropped" | "timeout") {
    super(`The link failed: ${code}`);
  }
}

/** The link or the device failed, and not this program. */
export function isLinkProblem(error: unknown): boolean {
  return [LinkError, DeviceError, ProtocolError].some((kind) => error instanceof kind);
}

/** One message to a device and its reply: over a radio, or relayed by a gateway. */
export interface Link {
  exchange(message: Uint8Array): Promise<Uint8Array>;
  close(): void;
}

/** Counted from the last packet either way, so a long message on a slow link is not cut off. */
const LINK_SILENCE_MS = 10_000;

/** Exchanges run one at a time. Any failure closes the link, so no reply meets the wrong request. */
export async function openLink(radio: Radio, hardwareId: string, clock: Clock): Promise<Link> {
  const reassembler = new Reassembler();
  const inTurn = pLimit(1);
  let waiting: { resolve(reply: Uint8Array): void; reject(error: Error): void } | null = null;
  let failure: Error | null = null;
  let cancelSilence = (): void => {};
  let connection: Connection | null = null;

  function fail(error: Error): void {
    if (failure) return;
    failure = error;
    cancelSilence();
    connection?.close();
    waiting?.reject(error);
  }

  function expectMore(): void {
    cancelSilence();
    if (!waiting || failure) return;
    cancelSilence = clock.after(LINK_SILENCE_MS, () => fail(new LinkError("timeout")));
  }

  const opened = await radio.connect(hardwareId, {
    packet(packet) {
      try {
        const reply = reassembler.push(packet);
        if (reply) {
          waiting?.resolve(reply);
          waiting = null;
        }
        expectMore();
      } catch {
        fail(new LinkError("dropped"));
      }
    },
    closed: () => fail(new LinkError("dropped")),
  });
  connection = opened;

  async function send(message: Uint8Array): Promise<void> {
    expectMore();
    for (const packet of toPackets(message, opened.packetBytes)) {
      if (failure) return;
      await opened.write(packet);
      expectMore();
    }
  }

  return {
    exchange: (message) =>
      inTurn(
        () =>
          new Promise<Uint8Array>((resolve, reject) => {
            if (failure) return reject(failure);
            waiting = { resolve, reject };
            send(message).catch(() => fail(new LinkError("dropped")));
          })
      ),
    close: () => fail(new LinkError("dropped")),
  };
}

export async function ask<Kind extends Reply["t"]>(
  link: Link,
  request: Request,
  expected: Kind
): Promise<Extract<Reply, { t: Kind }>> {
  const reply = decodeMessage(await link.exchange(encodeMessage(request)), replySchema);
  if (reply.t === "error") throw new DeviceError(reply.err);
  if (reply.t !== expected) throw new ProtocolError(`Expected ${expected}, got ${reply.t}`);
  return reply as Extract<Reply, { t: Kind }>;
}

/** The phone's half of a pairing exchange, with a lock or a gateway in setup mode. */
export async function agreeOnKey(
  link: Link,
  random: RandomBytes
): Promise<{ key: Key; publicKey: Uint8Array }> {
  const { ephemeral, agree } = offerKey(random);
  const offer = await ask(link, { t: "pair", ephemeral }, "offer");
  return { key: agree(offer.public_key, "pairing", offer.salt), publicKey: offer.public_key };
}
