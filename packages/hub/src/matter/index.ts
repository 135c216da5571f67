import {
  ChangeNotificationService,
  ControllerBehavior,
  Node,
  ServerNode,
  type ClientNode,
  type Network,
} from "@matter/main";
import type { Flash } from "@smartlock/firmware";
import type { LockNetwork } from "../driver";
import { commission } from "./commission";
import { createEnvironment } from "./environment";
import { MatterDriver } from "./matterDriver";

export { computersNetwork } from "./environment";
export { UnicastNetwork } from "./unicastNetwork";

const NODE_ID = "controller";

/** `label` is what other apps call this administrator, in their list of a lock's services. */
export function createController(
  label: string,
  network: Network,
  flash: Flash
): Promise<ServerNode> {
  return ServerNode.create(ServerNode.RootEndpoint.with(ControllerBehavior), {
    id: NODE_ID,
    environment: createEnvironment(NODE_ID, network, flash),
    network: { port: 0 },
    commissioning: { enabled: false },
    controller: { adminFabricLabel: label },
  });
}

export async function openMatter(network: Network, flash: Flash): Promise<LockNetwork> {
  const controller = await createController("Smart Lock Manager", network, flash);
  const drivers = new Map<string, MatterDriver>();
  const adopt = (node: ClientNode): unknown => drivers.set(node.id, new MatterDriver(node));
  for (const node of controller.peers) {
    await node.construction;
    if (node.lifecycle.isCommissioned) adopt(node);
  }
  controller.env.get(ChangeNotificationService).change.on((change) => {
    if (change.kind !== "delete")
      drivers.get(Node.forEndpoint(change.endpoint).id)?.receive(change);
  });
  return {
    drivers: () => drivers,
    start: () => controller.start(),
    async commission(code, address) {
      const { node, certified } = await commission(controller, code, address);
      adopt(node);
      return { node: node.id, certified };
    },
    close: () => controller.close(),
  };
}
