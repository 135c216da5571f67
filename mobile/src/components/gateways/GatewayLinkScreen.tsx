import type { Gateway } from "@smartlock/domain";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { LockGone } from "@/components/shell/LockGone";
import { Screen } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { goBack } from "@/utils/goBack";
import { ChangeWifi } from "./ChangeWifi";
import { GatewayChoices } from "./GatewayChoices";
import { GatewayLocks } from "./GatewayLocks";
import { NewGateway } from "./NewGateway";

export function GatewayLinkScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useClientState(({ locks }) => locks.get(id)?.name);
  const [own, setOwn] = useState<Gateway | null>(null);
  const [changingWifi, setChangingWifi] = useState<Gateway | null>(null);
  const [hardwareId, setHardwareId] = useState<string | null>(null);

  function back(): void {
    setOwn(null);
    setHardwareId(null);
  }
  const done = (): void => goBack(`/lock/${id}`);

  if (name === undefined) return <LockGone title="Gateway link" />;
  if (changingWifi)
    return <ChangeWifi gateway={changingWifi} onClose={() => setChangingWifi(null)} />;
  if (own) return <GatewayLocks gateway={own} lockId={id} onBack={back} onDone={done} />;
  if (hardwareId)
    return <NewGateway hardwareId={hardwareId} lockId={id} onBack={back} onDone={done} />;
  return (
    <Screen title="Gateway link" subtitle={name} back scroll>
      <GatewayChoices onOwn={setOwn} onWifi={setChangingWifi} onNew={setHardwareId} />
    </Screen>
  );
}
