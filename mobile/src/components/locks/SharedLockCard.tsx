import type { AccessView } from "@smartlock/client";
import { batteryWarning } from "@smartlock/domain";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { describeOrigin } from "@/components/access/describeOrigin";
import { Badge, Card, Column, IconBadge, Row, Text } from "@/components/ui";
import { Fact } from "./Fact";
import { batteryReading } from "./wording";

export function SharedLockCard({ access }: { access: AccessView }): ReactElement {
  const router = useRouter();
  const { name, battery_pct, online, toggle_mode } = access.lock;
  const battery = batteryReading({ battery: access.battery, battery_pct });
  const warning = batteryWarning(battery_pct);
  return (
    <Card onPress={() => router.navigate("/access")}>
      <Row gap="md">
        <IconBadge icon="key" />
        <Column grow gap="none">
          <Row align="flex-start">
            <Text variant="subheading" style={{ flex: 1 }}>
              {name}
            </Text>
            <Fact {...battery} />
          </Row>
          <Row wrap>
            <Text variant="small" tone="muted">
              {describeOrigin(access)}
            </Text>
            {online && <Fact icon="wifi" label="Online" tone="success" />}
            {!online && access.has_gateway && (
              <Fact icon="cloud-offline-outline" label="Offline" tone="neutral" />
            )}
            {warning && (
              <Badge
                icon="battery-dead"
                label="Low battery"
                tone={warning === "low" ? "warning" : "danger"}
              />
            )}
            {toggle_mode && <Badge icon="toggle" label="Toggle mode" tone="accent" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
