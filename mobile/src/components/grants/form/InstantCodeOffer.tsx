import { doorName, type ClientState } from "@smartlock/client";
import type { ReactElement } from "react";
import { Banner, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { describeChoices } from "../instantWords";
import type { InstantChoiceState } from "./useInstantChoice";

/** Says before saving that a door cannot be reached, and what an instant code for it would be. */
export function InstantCodeOffer({
  instant,
}: {
  instant: InstantChoiceState;
}): ReactElement | null {
  const { doors, chosen, choose } = instant;
  const terms = useClientState(({ locks }) => describeChoices(doors, locks));
  const firstName = useClientState(({ locks }) => locks.get(doors[0]?.lockId ?? "")?.name);
  if (doors.length === 0) return null;
  const offers = doors.flatMap(({ offer }) => offer ?? []);
  const several = offers.length > 1;
  if (chosen) {
    return (
      <Banner
        tone={doors.some(({ offer }) => !offer || offer.widens) ? "warning" : "success"}
        icon="flash"
        title={several ? `${offers.length} instant codes, one for each door` : "Instant code"}
        message={terms}
        action={{ label: "Use an ordinary PIN", onPress: () => choose(false) }}
      />
    );
  }
  const subject = doors.length > 1 ? countOf(doors.length, "door") : firstName;
  const label = several ? "Use instant codes" : "Use an instant code";
  const alternative = offers.length > 0 ? " An instant code needs no visit:" : "";
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={`${subject} cannot be reached now`}
      message={`This works only after someone visits with the app.${alternative}\n\n${terms}`}
      action={offers.length > 0 ? { label, onPress: () => choose(true) } : undefined}
    />
  );
}

function reminderOf(
  { unreachableIds, doors, chosen }: InstantChoiceState,
  locks: ClientState["locks"]
): string | null {
  const offers = chosen ? doors.flatMap(({ offer }) => offer ?? []) : [];
  if (offers.some(({ widens }) => widens))
    return "The instant code opens for longer than you asked.";
  const waiting = unreachableIds.filter((id) => !offers.some(({ lock_id }) => lock_id === id));
  if (waiting.length === 0) return null;
  const where = waiting.length > 1 ? countOf(waiting.length, "door") : doorName(waiting[0]!, locks);
  const isOffered = !chosen && doors.some(({ offer }) => offer);
  return `Someone must visit ${where} before this works there${isOffered ? ", unless you use an instant code" : ""}.`;
}

/** Beside the save button, since the offer itself may be scrolled out of sight. */
export function ReachReminder({ instant }: { instant: InstantChoiceState }): ReactElement | null {
  const reminder = useClientState(({ locks }) => reminderOf(instant, locks));
  return reminder ? (
    <Text variant="small" tone="warning">
      {reminder}
    </Text>
  ) : null;
}
