import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, Card, Checkbox, IconButton, Row, Text, TimeField } from "@/components/ui";
import { DayPicker } from "./DayPicker";
import { OFFICE_HOURS, type Hours } from "./scheduleValues";

const ALL_DAY = { start: "00:00", end: "23:59" };

interface WindowProps {
  title: string;
  value: Hours;
  onChange: (value: Hours) => void;
  onRemove?: () => void;
}

function TimeWindow({ title, value, onChange, onRemove }: WindowProps): ReactElement {
  const { days, start, end } = value;
  const allDay = start === ALL_DAY.start && end === ALL_DAY.end;
  return (
    <View role="group" aria-label={title}>
      <Card>
        {onRemove && (
          <Row justify="space-between">
            <Text variant="strong">{title}</Text>
            <IconButton
              icon="trash-outline"
              label={`Remove ${title.toLowerCase()}`}
              tone="danger"
              onPress={onRemove}
            />
          </Row>
        )}
        <DayPicker days={days} onChange={(chosen) => onChange({ ...value, days: chosen })} />
        {!allDay && (
          <Row wrap align="flex-start">
            <View style={{ flexGrow: 1, flexBasis: 132 }}>
              <TimeField
                label="From"
                value={start}
                onChange={(time) => onChange({ ...value, start: time })}
              />
            </View>
            <View style={{ flexGrow: 1, flexBasis: 132 }}>
              <TimeField
                label="Until"
                hint={end && end < start ? "The next day" : undefined}
                value={end}
                onChange={(time) => onChange({ ...value, end: time })}
              />
            </View>
          </Row>
        )}
        <Checkbox
          label="All day"
          checked={allDay}
          onChange={(on) => onChange({ ...(on ? ALL_DAY : OFFICE_HOURS), days })}
        />
      </Card>
    </View>
  );
}

interface Props {
  hours: Hours[];
  onChange: (hours: Hours[]) => void;
}

export function WeeklyFields({ hours, onChange }: Props): ReactElement {
  return (
    <>
      {hours.map((window, at) => (
        <TimeWindow
          key={at}
          title={`Time window ${at + 1}`}
          value={window}
          onChange={(next) => onChange(hours.map((one, index) => (index === at ? next : one)))}
          onRemove={
            hours.length > 1 ? () => onChange(hours.filter((_, index) => index !== at)) : undefined
          }
        />
      ))}
      <Button
        label="Add a time window"
        icon="add"
        variant="outline"
        compact
        onPress={() => onChange([...hours, { ...OFFICE_HOURS, days: [] }])}
      />
    </>
  );
}
