import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip, Column, DateField, ProblemLine, Row, TimeField } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { ExtendChips } from "./ExtendChips";
import {
  extendEnd,
  NO_END,
  NO_START,
  type Moment,
  type ScheduleErrors,
  type ScheduleValues,
} from "./scheduleValues";
import { StayTimesChip } from "./StayTimesChip";

interface MomentProps {
  edge: "Start" | "End";
  value: Moment;
  onChange: (value: Moment) => void;
  /** What it means to leave the date empty. */
  openHint: string;
  error?: string;
}

function MomentFields({ edge, value, onChange, openHint, error }: MomentProps): ReactElement {
  return (
    <Column gap="sm">
      <Row wrap align="flex-start">
        <View style={{ flexGrow: 3, flexBasis: 172 }}>
          <DateField
            label={`${edge} date`}
            hint={value.date || error ? undefined : openHint}
            value={value.date}
            onChange={(date) => onChange({ ...value, date })}
          />
        </View>
        {value.date !== "" && (
          <View style={{ flexGrow: 2, flexBasis: 136 }}>
            <TimeField
              label={`${edge} time`}
              value={value.time}
              onChange={(time) => onChange({ ...value, time })}
            />
          </View>
        )}
      </Row>
      <ProblemLine message={error} />
    </Column>
  );
}

interface Props {
  value: ScheduleValues;
  onChange: (changes: Partial<ScheduleValues>) => void;
  errors: ScheduleErrors;
  lockIds: string[];
  timeZone: string;
}

export function DateRangeFields({
  value,
  onChange,
  errors,
  lockIds,
  timeZone,
}: Props): ReactElement {
  const client = useClient();
  return (
    <>
      <MomentFields
        edge="Start"
        value={value.from}
        onChange={(from) => onChange({ from })}
        openHint="Leave it empty to start now."
        error={errors.from}
      />
      <MomentFields
        edge="End"
        value={value.to}
        onChange={(to) => onChange({ to })}
        openHint="Leave it empty for no end."
        error={errors.to}
      />
      <Row wrap>
        <ExtendChips
          onExtend={(by) => onChange({ to: extendEnd(value, by, client.now(), timeZone) })}
        />
        <StayTimesChip lockIds={lockIds} value={value} onChange={onChange} />
        {value.from.date !== "" && (
          <Chip label="Start now" onPress={() => onChange({ from: NO_START })} />
        )}
        {value.to.date !== "" && <Chip label="No end" onPress={() => onChange({ to: NO_END })} />}
      </Row>
    </>
  );
}
