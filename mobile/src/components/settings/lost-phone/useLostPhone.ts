import { selectLostPhone, type LostPhoneProgress } from "@smartlock/client";
import { useMemo } from "react";
import { useClientState } from "@/hooks/useClient";

export function useLostPhone(): LostPhoneProgress | null {
  const fleet = useClientState(({ account, locks, grants, access, gateways, helpers }) =>
    account?.key_replaced_at ? { account, locks, grants, access, gateways, helpers } : null
  );
  return useMemo(() => fleet && selectLostPhone(fleet), [fleet]);
}
