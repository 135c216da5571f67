import { describeWait, type LockProblem, type LockView } from "@smartlock/client";
import type { ReactElement } from "react";
import { Banner, Column, ProgressBar, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useRemedies } from "./useRemedies";
import { problemReading } from "./wording";

const ENDED_BY_A_SYNC: LockProblem["kind"][] = ["still_opens", "key_change", "waiting"];

export function LockProblems({ lock }: { lock: LockView }): ReactElement {
  const remedies = useRemedies(lock);
  // At a door within reach, a banner for waiting changes would flash at each save.
  const isInReach = lock.in_range || lock.online;
  const problems = lock.problems.filter(({ kind }) => kind !== "waiting" || !isInReach);
  const isOnline = useClientState(({ connection }) => connection === "online");
  const advice = describeWait(lock, isOnline);
  const isSaid = problems.some(({ text }) => text.endsWith(advice));
  const advised =
    !lock.in_range && !isSaid && problems.find(({ kind }) => ENDED_BY_A_SYNC.includes(kind));
  return (
    <>
      {problems.map((problem) => {
        const { icon, tone } = problemReading(problem);
        return (
          <Banner
            key={problem.kind}
            icon={icon}
            tone={tone}
            message={problem === advised ? `${problem.text}. ${advice}` : problem.text}
            action={remedies[problem.kind]}
          />
        );
      })}
      <SyncProgress lock={lock} />
    </>
  );
}

export function SyncProgress({ lock: { progress } }: { lock: LockView }): ReactElement | null {
  // A single change syncs too quickly for a progress bar to be read.
  if (!progress || progress.total < 2) return null;
  return (
    <Column gap="xs">
      <Text variant="small" tone="secondary">
        {`Sending changes to the lock: ${progress.done} of ${progress.total}`}
      </Text>
      <ProgressBar label="Sending changes" value={progress.done} max={progress.total} />
    </Column>
  );
}
