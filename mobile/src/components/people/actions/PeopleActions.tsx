import { latestPasses, type PersonView } from "@smartlock/client";
import { isKnownZone } from "@smartlock/domain";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { changePeople } from "@/components/grants/outcome";
import { UNKNOWN_ZONE } from "@/components/grants/wording";
import { Row, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { keepChoice } from "@/utils/lockChoice";
import { namePeople } from "../peopleWords";
import { ActionButton } from "./ActionButton";
import { ExtendDialog } from "./ExtendDialog";
import { RevokeDialog } from "./RevokeDialog";

interface Props {
  people: PersonView[];
  onDone?: () => void;
}

/** What can be done at all of these people's doors. Each action takes those whom it fits. */
export function PeopleActions({ people, onDone }: Props): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const [dialog, setDialog] = useState<"extend" | "revoke" | null>(null);
  const standing = people.filter(({ state }) => state !== "revoked");
  const current = standing.filter(({ state }) => state !== "expired");
  const [paused, running] = partition(current, (person) => person.paused);
  const extensible = standing.flatMap(latestPasses);

  const setPaused = useAction(async (some: PersonView[], verb: "Pause" | "Resume") => {
    const pausing = verb === "Pause";
    const sure = await confirm({
      title: `${verb} ${namePeople(some)}?`,
      message: pausing
        ? "They are shut out until you resume them, and keep their PIN, tags and times. You will see which doors have confirmed it."
        : "They get in again as before, at the same times.",
      confirmLabel: verb,
    });
    if (!sure) return;
    const ids = some.map(({ id }) => id);
    await changePeople(client, ids, { title: `${verb} everywhere` }, () =>
      pausing ? client.people.pause(ids) : client.people.resume(ids)
    );
    onDone?.();
  });

  function addLocks(): void {
    const choice = keepChoice(current.map(({ id }) => id));
    router.push({ pathname: "/add-locks", params: { choice } });
    onDone?.();
  }

  function extend(): void {
    if (extensible.every(({ time_zone }) => isKnownZone(time_zone))) setDialog("extend");
    else toast(UNKNOWN_ZONE, { tone: "danger" });
  }

  const dialogProps = { people: standing, onSaved: onDone, onClose: () => setDialog(null) };
  const isEndless = extensible.length > 0 && extensible.every(({ valid_to }) => valid_to === null);
  return (
    <Row gap="none" align="stretch">
      <ActionButton
        label="Add locks"
        icon="add-circle-outline"
        disabled={current.length === 0}
        onPress={addLocks}
      />
      <ActionButton
        label={isEndless ? "Set end" : "Extend"}
        icon="calendar-outline"
        disabled={extensible.length === 0}
        onPress={extend}
      />
      {(running.length > 0 || paused.length === 0) && (
        <ActionButton
          label="Pause all"
          icon="pause-circle-outline"
          disabled={running.length === 0}
          onPress={() => void setPaused.run(running, "Pause")}
        />
      )}
      {paused.length > 0 && (
        <ActionButton
          label="Resume all"
          icon="play-circle-outline"
          onPress={() => void setPaused.run(paused, "Resume")}
        />
      )}
      <ActionButton
        label="Revoke all"
        icon="trash-outline"
        tone="danger"
        disabled={standing.length === 0}
        onPress={() => setDialog("revoke")}
      />
      {dialog === "extend" && <ExtendDialog {...dialogProps} />}
      {dialog === "revoke" && <RevokeDialog {...dialogProps} />}
    </Row>
  );
}
