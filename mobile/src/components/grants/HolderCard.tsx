import { statusRank, type GrantView } from "@smartlock/client";
import { maxBy, minBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { GrantCard } from "./GrantCard";
import { useSavedGrant } from "./savedGrant";
import { StayPicker } from "./StayPicker";
import { SwipeToRevoke } from "./SwipeToRevoke";

interface Props {
  /** One person's grants at one lock, earliest first. */
  stays: GrantView[];
  open: boolean;
  onToggle: (open: boolean) => void;
}

/** Closed, it shows the most urgent stay, or the newest past one. Open, the one last chosen or saved. */
export function HolderCard({ stays, open, onToggle }: Props): ReactElement | null {
  const saved = useSavedGrant();
  const [choice, setChoice] = useState<{ grantId: string; after: typeof saved }>();
  const chosenId = (choice?.after === saved ? choice : saved).grantId;
  const foremost = stays[0]?.past
    ? maxBy(stays, ({ created_at }) => created_at)
    : minBy(stays, statusRank);
  const shown = (open && stays.find(({ id }) => id === chosenId)) || foremost;
  if (!shown) return null;
  return (
    <SwipeToRevoke grants={stays}>
      <GrantCard grant={shown} otherStays={stays.length - 1} open={open} onToggle={onToggle}>
        {stays.length > 1 && (
          <StayPicker
            stays={stays}
            chosenId={shown.id}
            onChoose={(grantId) => setChoice({ grantId, after: saved })}
          />
        )}
      </GrantCard>
    </SwipeToRevoke>
  );
}
