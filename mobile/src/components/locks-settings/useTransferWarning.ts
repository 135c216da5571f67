import { useClientState } from "@/hooks/useClient";

/** The opening sentence of a question about something that would cancel the lock's transfer. */
export function useTransferWarning(lockId: string): string {
  const offer = useClientState(({ transfers }) => transfers.find((it) => it.lock_id === lockId));
  return offer ? `This cancels the transfer to ${offer.to_email}. ` : "";
}
