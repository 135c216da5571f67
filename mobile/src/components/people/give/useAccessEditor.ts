import type { PassChanges, PassView, PersonView } from "@smartlock/client";
import type { Method } from "@smartlock/domain";
import { compact, difference, isEmptyObject, xor } from "es-toolkit";
import { useState } from "react";
import { lookalikeWarning } from "@/components/grants/describePerson";
import {
  scheduleChanges,
  scheduleErrors,
  scheduleValuesOf,
  toDraft,
  type ScheduleErrors,
  type ScheduleValues,
} from "@/components/grants/form/scheduleValues";
import {
  useInstantChoice,
  type InstantChoiceState,
} from "@/components/grants/form/useInstantChoice";
import { changePeople } from "@/components/grants/outcome";
import { useConfirm, useLeaveGuard } from "@/components/ui";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { goBack } from "@/utils/goBack";
import { nameLocks } from "../peopleWords";
import { useDoorChoice, type DoorChoice } from "./useDoorChoice";

interface AccessEditor {
  choice: DoorChoice;
  schedule: ScheduleValues;
  setSchedule: (schedule: ScheduleValues) => void;
  methods: Method[];
  toggleMethod: (method: Method) => void;
  errors: ScheduleErrors;
  instant: InstantChoiceState;
  save: Action<[]>;
  revoke: Action<[]>;
}

export function useAccessEditor(person: PersonView, pass: PassView): AccessEditor {
  const client = useClient();
  const confirm = useConfirm();
  const [opened] = useState(pass);
  const openedSchedule = scheduleValuesOf(opened, opened.time_zone);
  const choice = useDoorChoice(() => opened);
  const [schedule, setSchedule] = useState(openedSchedule);
  const [methods, setMethods] = useState(opened.methods);
  const [tried, setTried] = useState(false);

  const { lock_ids, group_ids } = choice.doors;
  const times = scheduleChanges(openedSchedule, schedule);
  const added = difference(lock_ids, opened.lock_ids);
  const dropped = difference(opened.lock_ids, lock_ids);
  const changes: PassChanges = {
    ...(!isEmptyObject(times) && { schedule: times }),
    ...(xor(methods, opened.methods).length > 0 && { methods }),
    ...(xor(group_ids, opened.group_ids).length > 0 && { group_ids }),
    ...(added.length > 0 && { add_lock_ids: added }),
    ...(dropped.length > 0 && { remove_lock_ids: dropped }),
  };
  const dirty = Object.keys(changes).length > 0;
  const release = useLeaveGuard(dirty);
  const errors = scheduleErrors(schedule, [opened.time_zone]);
  const instant = useInstantChoice(
    changes.schedule || changes.methods ? lock_ids : added,
    methods.includes("pin") && !person.paused && isEmptyObject(errors) ? toDraft(schedule) : null,
    pass.grants
  );

  function leave(): void {
    release();
    goBack(`/person/${person.id}`);
  }

  const save = useAction(
    async () => {
      setTried(true);
      if (Object.keys(errors).length > 0) return;
      if (dirty) {
        await changePeople(client, [person.id], { title: "Access saved" }, () =>
          client.passes.edit(pass, changes).then(instant.replace)
        );
      }
      leave();
    },
    { inline: true }
  );

  const revoke = useAction(async () => {
    const state = client.store.getState();
    const doors = nameLocks(pass.lock_ids, state.locks);
    const hasMore = person.passes.some(({ id, past }) => id !== pass.id && !past);
    const sure = await confirm({
      title: "Revoke this access?",
      message: compact([
        `${person.name} loses ${doors}${hasMore ? " at these times, and keeps their other access" : ""}. This cannot be undone.`,
        lookalikeWarning(state, person.id),
      ]).join(" "),
      confirmLabel: "Revoke",
      danger: true,
    });
    if (!sure) return;
    await changePeople(client, [person.id], { title: "Revoke access" }, () =>
      client.passes.revoke(pass)
    );
    leave();
  });

  return {
    choice,
    schedule,
    setSchedule,
    methods,
    toggleMethod: (method) => setMethods(xor(methods, [method])),
    errors: tried ? errors : {},
    instant,
    save,
    revoke,
  };
}
