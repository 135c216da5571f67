import { createClient } from "@smartlock/client";
import { createRemoteRadio, toHex } from "@smartlock/protocol";
import { nodePorts } from "../../packages/cli/src/device/openDevice";
import { memoryStores } from "../support/memoryStores";

/** Scrypt is slow on purpose, and tests use the same few passwords. */
const derivedKeys = new Map<string, Promise<Uint8Array>>();

/** The real client in this process, started, with its storage and keychain in memory. */
export async function openMemoryClient(server: string, { background = false } = {}) {
  const ports = nodePorts(server);
  const secrets = new Map<string, string>();
  const radio = createRemoteRadio({ ...ports, url: `${server}/sim` });
  const client = createClient(
    {
      ...ports,
      radio,
      scrypt(password, salt, cost) {
        const key = JSON.stringify([toHex(password), toHex(salt), cost]);
        if (!derivedKeys.has(key)) derivedKeys.set(key, ports.scrypt(password, salt, cost));
        return derivedKeys.get(key);
      },
      ...memoryStores(new Map(), secrets),
    },
    { background }
  );
  await client.start();
  return { client, secrets, close: () => client.stop().finally(() => radio.close()) };
}
