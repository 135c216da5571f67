import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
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
  const { unreachableIds, doors, chosen, choose } = instant;
  const terms = useClientState(({ locks }) => describeChoices(doors, locks));
  const firstName = useClientState(({ locks }) => locks.get(unreachableIds[0] ?? "")?.name);
  if (unreachableIds.length === 0) return null;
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
  const subject = unreachableIds.length > 1 ? countOf(unreachableIds.length, "door") : firstName;
  const label = several ? "Use instant codes" : "Use an instant code";
  const alternative = offers.length > 0 ? " An instant code needs no sync." : "";
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={`${subject} cannot be reached now`}
      message={
        doors.length > 0
          ? `A PIN works only once the lock syncs.${alternative}\n\n${terms}`
          : "What you save takes effect at the door once the lock syncs."
      }
      action={offers.length > 0 ? { label, onPress: () => choose(true) } : undefined}
    />
  );
}
