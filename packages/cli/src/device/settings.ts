import { Refusal } from "@smartlock/domain";
import { homedir } from "node:os";
import { join } from "node:path";

export const DEFAULT_PORT = 8787;
const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;

export interface DeviceSettings {
  server: string;
  /** Where this device keeps its cache, waiting work and keys. */
  folder: string;
  /** A simulator's URL. */
  radio: string | null;
}

export function isLoopback(hostname: string): boolean {
  return LOOPBACK.test(hostname);
}

function readUrl(name: string, text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol === "https:" || url?.protocol === "http:") return url;
  throw new Refusal("setting", `${name} must be an address that starts with https:// or http://.`);
}

function withoutTrailingSlash(url: URL): string {
  return url.origin + url.pathname.replace(/\/+$/, "");
}

export function readDeviceSettings(env: NodeJS.ProcessEnv): DeviceSettings {
  const address = env.SMARTLOCK_SERVER || `http://127.0.0.1:${DEFAULT_PORT}`;
  const server = readUrl("SMARTLOCK_SERVER", address);
  if (server.protocol === "http:" && !isLoopback(server.hostname)) {
    throw new Refusal(
      "setting",
      "SMARTLOCK_SERVER must start with https:// unless the server is on this computer."
    );
  }
  const folder =
    env.SMARTLOCK_PROFILE || join(env.XDG_CONFIG_HOME || join(homedir(), ".config"), "smartlock");
  return {
    server: withoutTrailingSlash(server).replace(/\/api$/, ""),
    folder,
    radio: env.SMARTLOCK_RADIO
      ? withoutTrailingSlash(readUrl("SMARTLOCK_RADIO", env.SMARTLOCK_RADIO))
      : null,
  };
}
