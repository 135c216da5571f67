import { createOccupantLookup, describeBolt, mayBeHeldOpen } from "@smartlock/client";
import { UNGROUPED } from "@smartlock/domain";
import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { Card, Text } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { BoltFact } from "./AgedFacts";
import { LockCardBody } from "./LockCardBody";
import {
  batteryReading,
  boltIcon,
  gatewayReading,
  problemReading,
  TOGGLE_MODE,
  type Reading,
} from "./wording";

const NEARBY: Reading = { icon: "bluetooth", label: "Nearby", tone: "accent" };

const occupantOf = createOccupantLookup();

interface Props {
  lockId: string;
  /** The person through whom a search found this lock. */
  person?: string;
  /** Undefined unless locks are being selected. */
  selected?: boolean;
  highlighted: boolean;
  onPress: (lockId: string) => void;
  onLongPress: (lockId: string) => void;
}

/** Follows its own lock, so that a live update redraws this row alone. */
export function LockCard({
  lockId,
  person: foundPerson,
  selected,
  highlighted,
  onPress,
  onLongPress,
}: Props): ReactElement | null {
  const client = useClient();
  const lock = useClientState((state) => state.locks.get(lockId));
  const person = useClientState(({ grants }) => foundPerson ?? occupantOf(grants, lockId));
  if (!lock) return null;

  const group = lock.group ?? UNGROUPED;
  const battery = batteryReading(lock);
  const gateway = gatewayReading(lock);
  const links = [gateway, ...(lock.in_range ? [NEARBY] : [])];
  const problems = uniqBy(lock.problems, ({ kind }) => kind).map((problem) =>
    problemReading(problem, lock)
  );
  const badges = lock.toggle_mode ? [...problems, TOGGLE_MODE] : problems;

  const bolt = mayBeHeldOpen(lock) ? describeBolt(lock, client.now()) : null;
  const spoken = [lock.name, group, person, bolt, `battery ${battery.label}`]
    .concat([...links, ...badges].map(({ label }) => label))
    .filter(Boolean)
    .join(", ");

  return (
    <Card
      dense
      label={spoken}
      selected={selected}
      highlighted={highlighted}
      onPress={() => onPress(lockId)}
      onLongPress={() => onLongPress(lockId)}
    >
      <LockCardBody
        emblem={{
          icon: boltIcon(lock),
          tone: problems[0]?.tone === "danger" ? "danger" : "accent",
        }}
        selected={selected}
        name={lock.name}
        besideName={
          person ? (
            <Text variant="small" tone={foundPerson ? "accent" : "secondary"}>
              {person}
            </Text>
          ) : null
        }
        battery={battery}
        place={lock.gateway_id ? group : `${group} · ${gateway.label}`}
        gateway={lock.gateway_id ? gateway : null}
        badges={badges}
        nearby={lock.in_range}
      >
        {bolt ? <BoltFact lock={lock} dense /> : null}
      </LockCardBody>
    </Card>
  );
}
