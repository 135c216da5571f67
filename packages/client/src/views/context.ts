import type { KeyContext } from "../keys/context";
import type { BackgroundWork } from "../platform/background";
import type { ClientPorts } from "../platform/ports";
import type { LinkStatus } from "../rules/linkStatus";

export interface ViewContext extends KeyContext, BackgroundWork {
  ports: Pick<ClientPorts, "clock" | "timeZone" | "notify">;
  links: LinkStatus;
}
