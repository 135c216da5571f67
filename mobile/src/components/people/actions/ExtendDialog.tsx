import { latestPasses, type PassView, type PersonView } from "@smartlock/client";
import { Refusal, toDoorTime } from "@smartlock/domain";
import type { Duration } from "date-fns";
import { partition, uniq } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { ExtendChips } from "@/components/grants/form/ExtendChips";
import { ReachReminder } from "@/components/grants/form/InstantCodeOffer";
import { ALWAYS_VALUES, extendEnd } from "@/components/grants/form/scheduleValues";
import { useInstantChoice } from "@/components/grants/form/useInstantChoice";
import { changePeople } from "@/components/grants/outcome";
import { Checkbox, DateTimeField, Row, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { listNames, nameLocks } from "../peopleWords";

interface Props {
  people: PersonView[];
  onSaved?: () => void;
  onClose: () => void;
}

// Door times sort as text, and compare rightly across zones, since each door keeps its own.
const endOf = ({ valid_to, time_zone }: PassView): string | null =>
  valid_to === null ? null : toDoorTime(valid_to, time_zone, "end");

export function ExtendDialog({ people, onSaved, onClose }: Props): ReactElement {
  const client = useClient();
  const locks = useClientState((state) => state.locks);
  const passes = people.flatMap(latestPasses);
  const soonest = passes.flatMap((pass) => endOf(pass) ?? []).sort()[0];
  const [to, setTo] = useState(soonest ?? "");
  const [shorten, setShorten] = useState(false);

  const [extended, longer] = partition(
    passes.filter((pass) => to !== "" && endOf(pass) !== to),
    (pass) => (endOf(pass) ?? to) < to
  );
  // Where extending some would cut others short, that is asked for on its own.
  const optional = soonest !== undefined && to >= soonest;
  const changed = optional && !shorten ? extended : [...extended, ...longer];
  const instant = useInstantChoice(uniq(changed.flatMap(({ lock_ids }) => lock_ids)), null);

  const save = useAction(
    async () => {
      if (changed.length === 0) throw new Refusal("invalid", "Choose a new end.", "to");
      if (changed.some(({ time_zone }) => to <= toDoorTime(client.now(), time_zone))) {
        throw new Refusal("invalid", "This end has already passed. Choose a later one.", "to");
      }
      const ids = uniq(changed.map(({ person_id }) => person_id));
      const passIds = changed.flatMap((pass) => pass.ids);
      await changePeople(client, ids, { title: "New end date" }, () =>
        client.people.extend(ids, to, passIds)
      );
      onClose();
      onSaved?.();
    },
    { inline: true }
  );

  function step(by: Duration): void {
    const [date = "", time = "23:59"] = to.split("T");
    const zone = passes[0]?.time_zone ?? deviceTimeZone();
    const next = extendEnd({ ...ALWAYS_VALUES, to: { date, time } }, by, client.now(), zone);
    setTo(`${next.date}T${next.time}`);
  }

  function describe(some: PassView[]): string {
    if (people.length === 1)
      return nameLocks(
        some.flatMap(({ lock_ids }) => lock_ids),
        locks
      );
    const ids = new Set(some.map(({ person_id }) => person_id));
    return listNames(people.flatMap(({ id, name }) => (ids.has(id) ? name : [])));
  }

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
          label="Also shorten what ends later"
          detail={describe(longer)}
          checked={shorten}
          onChange={setShorten}
        />
      )}
      {changed.length > 0 && (
        <Text variant="small" tone="secondary">{`Changes the end for ${describe(changed)}.`}</Text>
      )}
      <ReachReminder instant={instant} />
    </FormDialog>
  );
}
