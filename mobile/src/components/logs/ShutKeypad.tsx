import type { LockView } from "@smartlock/client";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useClearKeypad } from "@/hooks/useClearKeypad";

export function ShutKeypad({ lock }: { lock: LockView }): ReactElement | null {
  const clear = useClearKeypad(lock);
  const problem = lock.problems.find(({ kind }) => kind === "lockout");
  if (!problem) return null;
  return (
    <Banner tone="warning" icon="keypad" title={lock.name} message={problem.text} action={clear} />
  );
}
