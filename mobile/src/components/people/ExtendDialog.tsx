import type { GrantView } from "@smartlock/client";
import { Refusal, toDoorTime } from "@smartlock/domain";
import type { Duration } from "date-fns";
import { partition } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { ExtendChips } from "@/components/grants/form/ExtendChips";
import { ALWAYS_VALUES, extendEnd } from "@/components/grants/form/scheduleValues";
import { Checkbox, DateTimeField, Row, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { countOf } from "@/utils/countOf";
import { nameLocks } from "./peopleWords";

interface Props {
  grants: GrantView[];
  onSaved: (grantIds: string[]) => void;
  onClose: () => void;
}

export function ExtendDialog({ grants, onSaved, onClose }: Props): ReactElement {
  const client = useClient();
  const locks = useClientState((state) => state.locks);
  const zoneOf = (grant?: GrantView): string =>
    locks.get(grant?.lock_id ?? "")?.time_zone ?? deviceTimeZone();
  // Door times sort as text, and compare rightly across zones, since each door keeps its own.
  const endOf = (grant: GrantView): string | null =>
    grant.valid_to === null ? null : toDoorTime(grant.valid_to, zoneOf(grant), "end");
  const soonest = grants.flatMap((grant) => endOf(grant) ?? []).sort()[0];
  const [to, setTo] = useState(soonest ?? "");
  const [shorten, setShorten] = useState(false);

  const [extended, longer] = partition(
    grants.filter((grant) => to !== "" && endOf(grant) !== to),
    (grant) => (endOf(grant) ?? to) < to
  );
  // Where extending some doors would cut others short, that is asked for on its own.
  const optional = soonest !== undefined && to >= soonest;
  const changed = optional && !shorten ? extended : [...extended, ...longer];

  const save = useAction(
    async () => {
      if (changed.length === 0) throw new Refusal("invalid", "Choose a new end.", "to");
      if (changed.some((grant) => to <= toDoorTime(client.now(), zoneOf(grant)))) {
        throw new Refusal("invalid", "This end has already passed. Choose a later one.", "to");
      }
      const grantIds = changed.map(({ id }) => id);
      await client.grants.edit(grantIds, { schedule: { to } });
      onClose();
      onSaved(grantIds);
    },
    { inline: true }
  );

  function step(by: Duration): void {
    const [date = "", time = "23:59"] = to.split("T");
    const next = extendEnd(
      { ...ALWAYS_VALUES, to: { date, time } },
      by,
      client.now(),
      zoneOf(grants[0])
    );
    setTo(`${next.date}T${next.time}`);
  }
  const doors = (some: GrantView[]): string =>
    nameLocks(
      some.map(({ lock_id }) => lock_id),
      locks
    );

  return (
    <FormDialog
      title={soonest ? "Extend access" : "Set end date"}
      submit={save}
      fields={["to"]}
      onClose={onClose}
    >
      <DateTimeField
        label="New end"
        hint="In each door’s own time. PINs and weekly hours stay."
        value={to}
        onChange={setTo}
        error={problemOf(save.error, "to")}
      />
      <Row wrap>
        <ExtendChips onExtend={step} />
      </Row>
      {optional && longer.length > 0 && (
        <Checkbox
          label={`Also shorten ${countOf(longer.length, "lock")} to this end`}
          detail={doors(longer)}
          checked={shorten}
          onChange={setShorten}
        />
      )}
      {changed.length > 0 && (
        <Text variant="small" tone="secondary">{`Changes ${doors(changed)}.`}</Text>
      )}
    </FormDialog>
  );
}
