import { selectLostPhone, type LostPhoneProgress } from "@smartlock/client";
import { useMemo } from "react";
import { usePacedFleet } from "@/components/people/usePacedFleet";

export function useLostPhone(): LostPhoneProgress | null {
  const fleet = usePacedFleet();
  return useMemo(() => selectLostPhone(fleet), [fleet]);
}
