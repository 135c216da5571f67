import { mayBeHeldOpen, type LockView } from "@smartlock/client";
import type { ReactElement } from "react";
import { Row } from "@/components/ui";
import { BoltFact, LastSyncedFact } from "./AgedFacts";
import { Fact } from "./Fact";
import { batteryReading, gatewayReading } from "./wording";

/** Above Unlock or, where they would push the people off the screen, below those. */
export function LockFacts({ lock }: { lock: LockView }): ReactElement {
  return (
    <Row wrap justify="space-between" gap="xs">
      <Fact {...batteryReading(lock)} />
      <Fact {...gatewayReading(lock)} />
      <LastSyncedFact lock={lock} />
      {mayBeHeldOpen(lock) && <BoltFact lock={lock} />}
    </Row>
  );
}
