import type { CredentialKind } from "@smartlock/domain";
import { ENROL_TIMEOUT_MS } from "@smartlock/protocol";
import { type ReactElement } from "react";
import { Button, Column, Dialog, IconBadge, ProgressBar, Spinner, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { METHODS } from "../methods";
import type { EnrolmentStep } from "./useEnrolment";

const TICK_MS = 250;

const WORDS = {
  nfc: { title: "Enrol a tag", prompt: "Hold the tag against the lock's reader." },
  fingerprint: { title: "Enrol a finger", prompt: "Rest the finger on the lock's reader." },
};

function Countdown({ since }: { since: number }): ReactElement {
  const now = useNow(Date.now, TICK_MS);

  const left = Math.max(0, since + ENROL_TIMEOUT_MS - now);
  return (
    <Column gap="sm">
      <ProgressBar label="Time left" value={left} max={ENROL_TIMEOUT_MS} />
      <Text role="timer" variant="label" tone="secondary" centered>
        {`${Math.ceil(left / 1000)} s left`}
      </Text>
    </Column>
  );
}

interface Props {
  kind: CredentialKind;
  /** For when the screen behind is not that lock's own. */
  lockName?: string;
  step: EnrolmentStep;
  onRetry: () => void;
  onCancel: () => void;
}

export function EnrolDialog({ kind, lockName, step, onRetry, onCancel }: Props): ReactElement {
  const failed = step.name === "failed";
  const instruction = step.name === "waiting" ? WORDS[kind].prompt : "Connecting to the lock…";
  return (
    <Dialog
      title={lockName ? `${WORDS[kind].title} at ${lockName}` : WORDS[kind].title}
      onClose={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="outline" grow onPress={onCancel} />
          {failed && <Button label="Try again" grow onPress={onRetry} />}
        </>
      }
    >
      <Column align="center" gap="lg">
        <IconBadge
          icon={failed ? "alert-circle-outline" : METHODS[kind].icon}
          tone={failed ? "danger" : "accent"}
          size={96}
        />
        <Text role={failed ? "alert" : "status"} aria-live="polite" centered>
          {failed ? step.message : instruction}
        </Text>
      </Column>
      {step.name === "connecting" && <Spinner label="Connecting" />}
      {step.name === "waiting" && <Countdown since={step.since} />}
    </Dialog>
  );
}
