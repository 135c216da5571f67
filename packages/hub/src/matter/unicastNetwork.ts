import { Network, NetworkSimulator, type UdpSocket, type UdpSocketOptions } from "@matter/main";
import { isIPv4 } from "node:net";
import { computersNetwork } from "./environment";

const MDNS_PORT = 5353;

/** Real UDP from one address. The library cannot run without mDNS, so that goes to an empty network. */
export class UnicastNetwork extends Network {
  private readonly nowhere = new NetworkSimulator().addHost(1);

  constructor(private readonly address: string) {
    super();
  }

  getNetInterfaces: Network["getNetInterfaces"] = () => this.nowhere.getNetInterfaces();
  getIpMac: Network["getIpMac"] = (name) => this.nowhere.getIpMac(name);

  async createUdpSocket(options: UdpSocketOptions): Promise<UdpSocket> {
    if (options.listeningPort === MDNS_PORT) return this.nowhere.createUdpSocket(options);
    if ((options.type === "udp4") === isIPv4(this.address)) {
      return computersNetwork().createUdpSocket({ ...options, listeningAddress: this.address });
    }
    // The library wants a socket of the other IP version too, and sends on the first that offers.
    return Object.assign(await this.nowhere.createUdpSocket(options), { supports: () => false });
  }
}
