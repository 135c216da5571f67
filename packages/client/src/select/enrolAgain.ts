import { missingCredentials, type MissingCredentials } from "../views/missingCredentials";
import type { ClientState } from "../views/state";

export function credentialsToEnrol(
  { grants }: Pick<ClientState, "grants">,
  lockId: string
): MissingCredentials[] {
  return missingCredentials(grants.get(lockId) ?? []);
}
