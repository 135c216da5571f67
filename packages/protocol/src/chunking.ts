import { concatBytes } from "./bytes";
import { ProtocolError } from "./errors";
import { MAX_MESSAGE_BYTES } from "./messages";

/** What an MTU of 23 leaves for a value. */
export const MIN_PACKET_BYTES = 20;

const FIRST = 0x80;
const LAST = 0x40;
const INDEX = 0x3f;

/** Each packet starts with one byte: a first flag, a last flag, and its index modulo 64. */
export function toPackets(message: Uint8Array, packetBytes: number): Uint8Array[] {
  const room = packetBytes - 1;
  const count = Math.max(1, Math.ceil(message.length / room));
  return Array.from({ length: count }, (_, index) =>
    concatBytes(
      Uint8Array.of((index === 0 ? FIRST : 0) | (index === count - 1 ? LAST : 0) | (index & INDEX)),
      message.subarray(index * room, (index + 1) * room)
    )
  );
}

export class Reassembler {
  private parts: Uint8Array[] | null = null;
  private size = 0;

  /** Returns the message that the packet completes, if any. A first packet always starts afresh. */
  push(packet: Uint8Array): Uint8Array | null {
    const head = packet[0];
    if (head !== undefined && head & FIRST) [this.parts, this.size] = [[], 0];
    const parts = this.parts;
    this.parts = null;
    if (head === undefined || !parts || (head & INDEX) !== (parts.length & INDEX)) {
      throw new ProtocolError("A packet is missing or out of order");
    }
    this.size += packet.length - 1;
    parts.push(packet.subarray(1));
    if (Math.max(this.size, parts.length) > MAX_MESSAGE_BYTES) {
      throw new ProtocolError("The message is too large");
    }
    if (head & LAST) return concatBytes(...parts);
    this.parts = parts;
    return null;
  }
}
