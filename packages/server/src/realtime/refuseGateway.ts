import { SOCKET_UNAUTHORISED } from "@smartlock/domain";
import { findRemovalOrder } from "../queries/gateways";
import type { Db } from "../storage/tables";
import type { Peer } from "./peer";

/** Not SOCKET_UNAUTHORISED, at which a gateway with the firmware of 0.1.0 erases its settings. */
const UNKNOWN_GATEWAY = 4404;

/** Hangs up on a token that no gateway has, with its owner's order to forget if there is one. */
export async function refuseGateway(db: Db, peer: Peer, tokenHash: string): Promise<void> {
  const order = await findRemovalOrder(db, tokenHash);
  if (!order) return peer.close(UNKNOWN_GATEWAY);
  peer.send({ type: "forget", removal_key: order.removal_key });
  peer.close(SOCKET_UNAUTHORISED);
}
