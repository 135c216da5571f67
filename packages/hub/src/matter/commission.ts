import { cdSigners, paaRoots } from "@matter/dcl-data/node";
import {
  causedBy,
  DeviceNotDiscoveredError,
  Seconds,
  type ClientNode,
  type ServerNode,
} from "@matter/main";
import {
  DclCertificateService,
  PasscodeMismatchError,
  PeerSet,
  type Peer,
} from "@matter/main/protocol";
import { ManualPairingCodeCodec, QrPairingCodeCodec } from "@matter/main/types";
import { lookup } from "node:dns/promises";
import { CommissioningFailure } from "../driver";
import { doorOf } from "./facts";

const SEARCH_SECONDS = 30;

type Target = { passcode: number } & (
  { longDiscriminator: number } | { shortDiscriminator: number }
);

function readCode(code: string): Target {
  try {
    if (!code.startsWith("MT:")) {
      const { passcode, shortDiscriminator } = ManualPairingCodeCodec.decode(code);
      return { passcode, shortDiscriminator: shortDiscriminator! };
    }
    const { passcode, discriminator } = QrPairingCodeCodec.decode(code)[0]!;
    return { passcode, longDiscriminator: discriminator };
  } catch (cause) {
    throw new CommissioningFailure("mistyped", cause);
  }
}

/** From the makers' root certificates that came with the package. Nothing is fetched. */
async function loadCertificates({ env }: ServerNode): Promise<void> {
  if (env.has(DclCertificateService)) return;
  const seed = { paaRoots: paaRoots(), cdSigners: cdSigners() };
  await new DclCertificateService(env, { offline: true, seed }).construction;
}

/** Makes the hub an administrator of the lock that the code belongs to. */
export async function commission(
  controller: ServerNode,
  code: string,
  address?: { host: string; port: number }
): Promise<{ node: ClientNode; certified: boolean }> {
  let hasAcceptedCode = false;
  let certified = true;
  const options = {
    ...readCode(code),
    timeout: Seconds(SEARCH_SECONDS),
    onAttestationFailure(findings: { level: string }[]): boolean {
      certified = findings.every(({ level }) => level !== "error");
      return true;
    },
  };
  await loadCertificates(controller);
  const peers = controller.env.get(PeerSet);
  let known: { type: "udp"; ip: string; port: number } | undefined;
  function onPeer(peer: Peer): void {
    hasAcceptedCode = true;
    // The library would otherwise look the lock up by mDNS, halfway through.
    if (known) peer.descriptor.operationalAddress = known;
  }

  let node: ClientNode;
  peers.added.on(onPeer);
  try {
    if (address) {
      known = { type: "udp", ip: (await lookup(address.host)).address, port: address.port };
      node = await controller.peers.forDescriptor({ addresses: [known] });
      await node.commission(options);
    } else {
      node = await controller.peers.commission(options);
    }
  } catch (cause) {
    if (causedBy(cause, PasscodeMismatchError)) throw new CommissioningFailure("wrong_code", cause);
    const isAbsent = address ? !hasAcceptedCode : causedBy(cause, DeviceNotDiscoveredError);
    throw new CommissioningFailure(isAbsent ? "not_found" : "failed", cause);
  } finally {
    peers.added.off(onPeer);
  }
  if (doorOf(node)) return { node, certified };
  await node.decommission();
  throw new CommissioningFailure("not_a_lock");
}
