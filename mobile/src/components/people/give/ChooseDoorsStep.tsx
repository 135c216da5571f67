import type { LockView } from "@smartlock/client";
import { compact } from "es-toolkit";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Button, Screen } from "@/components/ui";
import { countOf } from "@/utils/countOf";
import { LockChooser } from "../LockChooser";
import type { DoorChoice } from "./useDoorChoice";

interface Props extends Pick<ComponentProps<typeof Screen>, "title" | "subtitle" | "back"> {
  choice: DoorChoice;
  /** Locks to mark as theirs already. */
  heldIds?: string[];
  /** The button saves, and counts only the locks that are new to them. */
  adding?: boolean;
  busy?: boolean;
  onDone: () => void;
  /** Pinned above the button. */
  children?: ReactNode;
}

export function ChooseDoorsStep(props: Props): ReactElement {
  const { choice, heldIds, adding, busy, onDone, children, ...header } = props;
  const count = choice.doors.lock_ids.length;
  const held = new Set(heldIds);
  const fresh = choice.doors.lock_ids.filter((id) => !held.has(id)).length;
  const label = adding
    ? `Add ${countOf(fresh || count, "lock")}`
    : `Continue with ${countOf(count, "lock")}`;
  const noteOf = ({ id, entrance }: LockView): string =>
    compact([entrance && "Entrance", held.has(id) && "Already has access"]).join(" · ");
  return (
    <Screen
      {...header}
      footer={
        <>
          {children}
          <Button
            label={count > 0 ? label : "Choose at least one lock"}
            disabled={count === 0}
            busy={busy}
            onPress={onDone}
          />
        </>
      }
    >
      <LockChooser
        chosen={new Set(choice.doors.lock_ids)}
        onChange={choice.chooseLocks}
        onChooseGroup={choice.chooseGroup}
        noteOf={noteOf}
      />
    </Screen>
  );
}
