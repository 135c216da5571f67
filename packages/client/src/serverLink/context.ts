import type { AccountSecrets, KeyContext } from "../keys/context";
import type { BackgroundWork } from "../platform/background";
import type { ClientPorts } from "../platform/ports";
import type { Api } from "./api";

export interface ServerContext extends KeyContext, BackgroundWork {
  ports: Pick<ClientPorts, "server" | "openSocket" | "clock" | "random">;
  api: Api;
  token: string;
  secrets: AccountSecrets;
}
