import type { Enrolling } from "@smartlock/client";
import type { Credential, CredentialKind } from "@smartlock/domain";
import { useEffect, useRef, useState } from "react";
import { asRefusal } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export type EnrolmentStep =
  { name: "connecting" } | { name: "waiting"; since: number } | { name: "failed"; message: string };

type Holder = Pick<Enrolling, "person_id" | "unsaved">;

export function freeLabel(noun: string, taken: { label: string }[]): string {
  let number = 1;
  while (taken.some(({ label }) => label === `${noun} ${number}`)) number++;
  return `${noun} ${number}`;
}

interface Enrolment {
  /** Null while no enrolment is under way. */
  step: EnrolmentStep | null;
  start(label: string, holder: Holder): Promise<Credential | null>;
  cancel(): void;
}

export function useEnrolment(lockId: string, kind: CredentialKind): Enrolment {
  const client = useClient();
  const [step, setStep] = useState<EnrolmentStep | null>(null);
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function start(label: string, holder: Holder): Promise<Credential | null> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (next: EnrolmentStep | null): void => void (signal.aborted || setStep(next));
    const onReady = (): void => show({ name: "waiting", since: Date.now() });
    show({ name: "connecting" });
    try {
      const credential = await client.grants.enrol(lockId, kind, label, {
        ...holder,
        signal,
        onReady,
      });
      if (signal.aborted) return null;
      running.current = null;
      setStep(null);
      return credential;
    } catch (error) {
      if (!signal.aborted) setStep({ name: "failed", message: asRefusal(error).message });
      return null;
    }
  }

  function cancel(): void {
    running.current?.abort();
    setStep(null);
  }

  return { step, start, cancel };
}
