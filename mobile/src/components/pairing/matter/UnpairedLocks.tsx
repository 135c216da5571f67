import { useEffect, useState, type ReactElement } from "react";
import { Card, ListRow, Section } from "@/components/ui";
import { asRefusal } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

interface Props {
  hubId: string;
  onPick: (hardwareId: string) => void;
}

/** Locks whose pairing did not finish, or that were forgotten. They need no code. */
export function UnpairedLocks({ hubId, onPick }: Props): ReactElement | null {
  const { hubs } = useClient();
  const [locks, setLocks] = useState<{ hardware_id: string; model: string }[]>([]);
  useEffect(() => {
    // The form says what is wrong with the hub once it is used.
    hubs.unpairedLocks(hubId).then(setLocks, asRefusal);
  }, [hubs, hubId]);

  if (locks.length === 0) return null;
  return (
    <Section title="On this hub, not paired yet">
      <Card>
        {locks.map(({ hardware_id, model }) => (
          <ListRow
            key={hardware_id}
            icon="lock-closed"
            label={model || "Matter lock"}
            detail={hardware_id}
            onPress={() => onPick(hardware_id)}
          />
        ))}
      </Card>
    </Section>
  );
}
