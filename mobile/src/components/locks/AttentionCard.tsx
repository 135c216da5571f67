import type { LockView } from "@smartlock/client";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Button, Card, Column, Icon, Row, Text } from "@/components/ui";
import { Fact } from "./Fact";
import { SyncProgress } from "./LockProblems";
import { useRemedies } from "./useRemedies";
import { problemReading, type Reading } from "./wording";

/** Whether the owner has to walk to this door. */
function reach({ in_range, online, delivery_failed, problems, hub }: LockView): Reading {
  if (in_range) return { icon: "bluetooth", label: "Nearby", tone: "accent" };
  if (problems[0]?.kind === "lockout")
    return { icon: "time-outline", label: "Ends by itself", tone: "neutral" };
  if (hub && problems.some(({ kind }) => kind === "gateway_offline"))
    return { icon: "git-network", label: "Check the hub", tone: "neutral" };
  const needsHands = problems.some(({ kind }) => ["battery", "reset"].includes(kind));
  return online && !delivery_failed && !needsHands
    ? { icon: "wifi", label: "Online", tone: "success" }
    : { icon: "walk", label: "Needs a visit", tone: "neutral" };
}

export function AttentionCard({ lock }: { lock: LockView }): ReactElement {
  const router = useRouter();
  const remedies = useRemedies(lock);
  const remedy = lock.problems.map(({ kind }) => remedies[kind]).find(Boolean);
  return (
    <Card
      onPress={() => router.push({ pathname: "/lock/[id]", params: { id: lock.id } })}
      trailing={
        remedy && (
          <Button
            {...remedy}
            spokenLabel={`${remedy.label}: ${lock.name}`}
            variant="tinted"
            compact
          />
        )
      }
    >
      <Column gap="sm">
        <Row align="flex-start">
          <Text variant="subheading" style={{ flex: 1 }}>
            {lock.name}
          </Text>
          {!remedy && <Fact {...reach(lock)} />}
        </Row>
        {lock.problems.map((problem) => {
          const { icon, tone } = problemReading(problem);
          return (
            <Row key={problem.kind} align="flex-start">
              <Icon name={icon} tone={tone} size={18} />
              <Text variant="small" tone="secondary">
                {problem.text}
              </Text>
            </Row>
          );
        })}
        {remedy && <Fact {...reach(lock)} />}
        <SyncProgress lock={lock} />
      </Column>
    </Card>
  );
}
