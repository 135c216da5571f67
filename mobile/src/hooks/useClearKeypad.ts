import type { LockView } from "@smartlock/client";
import { lockCan, unconfirmedSettings } from "@smartlock/domain";
import type { Offer } from "@/stores/overlayStore";
import { useAction } from "./useAction";
import { useClient } from "./useClient";

/** Undefined if the lock cannot do it, or has yet to confirm the last time. */
export function useClearKeypad(lock: LockView): Offer | undefined {
  const client = useClient();
  const clear = useAction(() =>
    client.locks.changeSettings([lock.id], { keypad_cleared_at: client.now() })
  );
  const isWaiting = unconfirmedSettings(lock, lock.settings_held).includes("keypad_cleared_at");
  if (isWaiting || !lockCan(lock, "keypad_cleared_at")) return undefined;
  return { label: "Clear keypad", busy: clear.busy, onPress: clear.run };
}
