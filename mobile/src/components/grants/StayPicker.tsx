import type { GrantView } from "@smartlock/client";
import { describeSchedule } from "@smartlock/domain";
import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { Column, Icon, Touchable } from "@/components/ui";
import { rowStyle, RowText } from "@/components/ui/ListRow";
import { useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { useTheme } from "@/themes";

interface Props {
  stays: GrantView[];
  chosenId: string;
  onChoose: (grantId: string) => void;
}

export function StayPicker({ stays, chosenId, onChoose }: Props): ReactElement {
  const theme = useTheme();
  const viewerZone = deviceTimeZone();
  const zone = useClientState(({ locks }) => locks.get(stays[0]?.lock_id ?? "")?.time_zone);
  return (
    <Column gap="xs" role="radiogroup" aria-label="Stay">
      {stays.map((stay) => (
        <Touchable
          key={stay.id}
          role="radio"
          aria-checked={stay.id === chosenId}
          onPress={() => onChoose(stay.id)}
          style={rowStyle(theme)}
        >
          <Icon
            name={stay.id === chosenId ? "radio-button-on" : "radio-button-off"}
            tone={stay.id === chosenId ? "accent" : "muted"}
            size={24}
          />
          <RowText
            label={upperFirst(describeSchedule(stay, zone ?? viewerZone, viewerZone))}
            detail={stay.status.label}
          />
        </Touchable>
      ))}
    </Column>
  );
}
