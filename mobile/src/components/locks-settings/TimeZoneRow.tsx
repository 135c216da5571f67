import type { LockView } from "@smartlock/client";
import { zoneName } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { timeZoneOptions } from "@/components/pairing/TimeZoneField";
import { ListRow, OptionPicker, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export function TimeZoneRow({ lock }: { lock: LockView }): ReactElement {
  const { locks } = useClient();
  const confirm = useConfirm();
  const [picking, setPicking] = useState(false);
  const change = useAction(async (zone: string) => {
    if (zone === lock.time_zone) return;
    const sure =
      lock.people === 0 ||
      (await confirm({
        title: `Use ${zoneName(zone)} time?`,
        message: `Everyone keeps the times that you typed: 15:00 will mean 15:00 in ${zoneName(zone)}. So access starts and ends earlier or later than it would have.`,
        confirmLabel: "Change zone",
      }));
    if (sure) await locks.changeSettings([lock.id], { time_zone: zone });
  });

  return (
    <>
      <ListRow
        icon="globe-outline"
        label="Time zone"
        detail={zoneName(lock.time_zone) + (lock.settings_waiting ? " · waiting for the lock" : "")}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <OptionPicker
          title="Time zone"
          options={timeZoneOptions(lock.time_zone)}
          value={lock.time_zone}
          onChange={change.run}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
