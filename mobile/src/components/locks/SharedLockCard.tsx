import type { AccessView } from "@smartlock/client";
import { batteryWarning } from "@smartlock/domain";
import { compact } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { describeOrigin } from "@/components/access/describeOrigin";
import { Card } from "@/components/ui";
import { LockCardBody } from "./LockCardBody";
import { batteryReading, ONLINE, TOGGLE_MODE, type Reading } from "./wording";

const OFFLINE: Reading = { icon: "cloud-offline-outline", label: "Offline", tone: "neutral" };

export function SharedLockCard({ access }: { access: AccessView }): ReactElement {
  const router = useRouter();
  const { name, battery_pct, online, toggle_mode } = access.lock;
  const warning = batteryWarning(battery_pct);
  const lowBattery: Reading | null = warning && {
    icon: "battery-dead",
    label: "Low battery",
    tone: warning === "low" ? "warning" : "danger",
  };
  return (
    <Card dense onPress={() => router.navigate("/access")}>
      <LockCardBody
        emblem={{ icon: "key", tone: "accent" }}
        name={name}
        battery={batteryReading({ battery: access.battery, battery_pct })}
        place={describeOrigin(access)}
        gateway={online ? ONLINE : access.has_gateway ? OFFLINE : null}
        badges={compact([lowBattery, toggle_mode && TOGGLE_MODE])}
        nearby={access.unlock.via === "ble"}
      />
    </Card>
  );
}
