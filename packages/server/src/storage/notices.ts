import { chunk } from "es-toolkit";
import { sql } from "kysely";
import type { Db } from "./tables";

export interface UnlockOrder {
  gateway: string;
  lock: string;
  /** Whose waiting changes go first. A list of their grants might not fit in a notice. */
  callerEmail: string;
  envelope: string | null;
}

export interface UnlockReply {
  challenge: string;
  answer: string | null;
}

export interface HubOrder {
  gateway: string;
  forHub: string;
}

/** What someone waits for, and only the process that holds the gateway's socket can do. */
export type GatewayOrder = UnlockOrder | HubOrder;
export type GatewayReply<Order = GatewayOrder> = Order extends HubOrder ? string : UnlockReply;

/** What one process tells all of them, itself included. Only an order is not also in the tables. */
export type Notice =
  | { type: "changed"; account: string }
  | { type: "events"; account: string; lock: string; seqs: number[] | null }
  | { type: "signed_out"; account: string }
  | { type: "gateway"; gateway: string }
  | { type: "work"; gateway: string; lock: string }
  | { type: "order"; id: string; order: GatewayOrder }
  | { type: "reply"; id: string; reply: GatewayReply | null };

export interface NoticeMessage {
  from: string;
  notices: Notice[];
}

export const NOTICE_CHANNEL = "smartlock";
/** NOTIFY takes under 8,000 bytes. */
const PAYLOAD_BYTES = 7500;

export async function notifyOtherProcesses(db: Db, from: string, notices: Notice[]): Promise<void> {
  const longest = notices.reduce(
    (most, notice) => Math.max(most, Buffer.byteLength(JSON.stringify(notice))),
    1
  );
  for (const part of chunk(notices, Math.max(1, Math.floor(PAYLOAD_BYTES / (longest + 1))))) {
    const message: NoticeMessage = { from, notices: part };
    await sql`select pg_notify(${NOTICE_CHANNEL}, ${JSON.stringify(message)})`.execute(db);
  }
}
