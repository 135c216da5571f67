import {
  Crypto,
  Entropy,
  Environment,
  Logger,
  LogLevel,
  MemoryStorageDriver,
  MockStorageService,
  Network,
} from "@matter/main";
import type { Flash } from "@smartlock/firmware";
import { FlashStorage } from "./storage";

export const computersNetwork = (): Network => Environment.default.get(Network);

/** For one node. It has no parent, since a child of the default one does mDNS on the real network. */
export function createEnvironment(nodeId: string, network: Network, flash: Flash): Environment {
  // The library logs the fields of each command, PINs included.
  Logger.level = LogLevel.FATAL;
  const environment = new Environment(nodeId);
  const crypto = Environment.default.get(Crypto);
  environment.set(Crypto, crypto);
  environment.set(Entropy, crypto);
  environment.set(Network, network);
  // Despite its name, this is the library's one storage service that takes any driver.
  new MockStorageService(environment, (namespace) =>
    namespace === nodeId ? new FlashStorage(flash) : MemoryStorageDriver.create()
  );
  return environment;
}
