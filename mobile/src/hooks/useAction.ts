import { Refusal } from "@smartlock/domain";
import { useRef, useState } from "react";
import { useToast } from "@/components/ui";
import { reportError } from "@/platform/crashReports";

export interface Action<Args extends unknown[]> {
  /** Never rejects, and resolves to whether it worked. A call while busy is ignored. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  error: Refusal | null;
  clearError: () => void;
}

/** A Refusal is worded for the user. Anything else is a fault of ours, and is reported. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  reportError(error);
  return new Refusal("unexpected", "Something went wrong. Try again.");
}

/** Runs what a button does. A failure is toasted, unless the screen shows `error` `inline`. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
  { inline = false }: { inline?: boolean } = {}
): Action<Args> {
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<Refusal | null>(null);

  async function run(...args: Args): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setError(null);
    const refusal = await (async () => work(...args))().then(() => null, asRefusal);
    running.current = false;
    setBusy(false);
    setError(refusal);
    if (refusal && !inline) toast(refusal.message, { tone: "danger" });
    return !refusal;
  }

  return { run, busy, error, clearError: () => setError(null) };
}
