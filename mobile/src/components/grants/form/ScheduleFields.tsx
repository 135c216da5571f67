import { describeSchedule, isExpired, resolveSchedule } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Banner, ProblemLine, SegmentedControl, SwitchRow } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { DateRangeFields } from "./DateRangeFields";
import {
  scheduleErrors,
  toDraft,
  usesDates,
  type ScheduleErrors,
  type ScheduleValues,
} from "./scheduleValues";
import { WeeklyFields } from "./WeeklyFields";

const TYPES = [
  { value: "always", label: "Always" },
  { value: "range", label: "Date range" },
  { value: "weekly", label: "Weekly" },
  { value: "once", label: "Once" },
] as const;

interface Props {
  value: ScheduleValues;
  onChange: (value: ScheduleValues) => void;
  errors: ScheduleErrors;
  lockIds: string[];
  /** The distinct zones of the locks. */
  timeZones: string[];
  /** False where no door gets exactly these times. */
  readBack?: boolean;
}

function ReadBack({ value, timeZones }: Pick<Props, "value" | "timeZones">): ReactElement {
  const client = useClient();
  const [zone = deviceTimeZone()] = timeZones;
  const [unfinished] = Object.values(scheduleErrors(value, [zone]));
  if (unfinished) return <Banner tone="neutral" icon="time-outline" message={unfinished} />;
  const schedule = resolveSchedule(toDraft(value), zone);
  const words =
    timeZones.length > 1 && value.type !== "always"
      ? `${describeSchedule(schedule, zone)}, in each lock's own time`
      : describeSchedule(schedule, zone, deviceTimeZone());
  return isExpired(schedule, client.now()) ? (
    <Banner tone="warning" title="This has already ended" message={`Valid ${words}.`} />
  ) : (
    <Banner icon="time-outline" message={`Valid ${words}.`} />
  );
}

export function ScheduleFields({
  value,
  onChange,
  errors,
  lockIds,
  timeZones,
  readBack = true,
}: Props): ReactElement {
  const change = (changes: Partial<ScheduleValues>): void => onChange({ ...value, ...changes });
  // Dates that are already entered go on limiting the access, unless they are switched off.
  const hasDates = Boolean(value.from.date || value.to.date);
  return (
    <>
      <SegmentedControl<(typeof TYPES)[number]["value"]>
        label="Schedule"
        options={TYPES}
        value={value.once ? "once" : value.type}
        onChange={(type) =>
          type === "once"
            ? change({ once: true, type: hasDates ? "range" : "always" })
            : change({ once: false, type, dated: hasDates })
        }
      />
      {value.once && value.type !== "weekly" && (
        <SwitchRow
          label="Only between dates"
          value={value.type === "range"}
          onChange={(dated) => change({ type: dated ? "range" : "always" })}
        />
      )}
      {value.type === "weekly" && (
        <>
          <WeeklyFields hours={value.hours} onChange={(hours) => change({ hours })} />
          <ProblemLine message={errors.weekly} />
          <SwitchRow
            label="Only between dates"
            value={value.dated}
            onChange={(dated) => change({ dated })}
          />
        </>
      )}
      {usesDates(value) && (
        <DateRangeFields
          value={value}
          onChange={change}
          errors={errors}
          lockIds={lockIds}
          timeZone={timeZones[0] ?? deviceTimeZone()}
        />
      )}
      {readBack && !(errors.from || errors.to || errors.weekly) && (
        <ReadBack value={value} timeZones={timeZones} />
      )}
    </>
  );
}
