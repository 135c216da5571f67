import { Refusal } from "@smartlock/domain";
import type { ClientPorts } from "./ports";

/** Rejects unless the device's owner confirms. A device with no screen lock has nothing to ask for. */
export async function askScreenLock(
  { screenLock }: Pick<ClientPorts, "screenLock">,
  prompt: string
): Promise<void> {
  if (!screenLock || !(await screenLock.isSet()) || (await screenLock.ask(prompt))) return;
  throw new Refusal(
    "not_confirmed",
    "Nothing was changed, since the screen lock was not confirmed."
  );
}
