import { namePlaces, type PassDraft } from "@smartlock/client";
import { describeSchedule, resolveSchedule } from "@smartlock/domain";
import { upperFirst, without } from "es-toolkit";
import type { ReactElement } from "react";
import { Card, IconButton, ListRow } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

interface Props {
  passes: PassDraft[];
  onChange: (passes: PassDraft[]) => void;
}

/** Copied access with other times than those in the form. */
export function FurtherAccess({ passes, onChange }: Props): ReactElement | null {
  const locks = useClientState((state) => state.locks);
  if (passes.length === 0) return null;
  return (
    <Card>
      {passes.map((pass, index) => {
        const doors = namePlaces(pass.lock_ids, locks);
        return (
          <ListRow
            key={index}
            label={`Also ${doors}`}
            // Door time reads the same in any zone.
            detail={upperFirst(describeSchedule(resolveSchedule(pass.schedule, "UTC"), "UTC"))}
            trailing={
              <IconButton
                icon="close"
                label={`Leave out ${doors}`}
                onPress={() => onChange(without(passes, pass))}
              />
            }
          />
        );
      })}
    </Card>
  );
}
