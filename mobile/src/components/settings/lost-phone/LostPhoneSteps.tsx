import { locksForgottenAround, type LostPhoneProgress } from "@smartlock/client";
import { format } from "date-fns";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { howToSync } from "@/utils/lockAdvice";
import { useRemovedLocks } from "@/components/logs/useRemovedLocks";
import { Banner, ListRow } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { PersonRow } from "./PersonRow";
import { PinSteps } from "./PinSteps";
import { StepCard } from "./StepCard";

interface Props {
  progress: LostPhoneProgress;
  onRelinkHub: () => void;
}

export function LostPhoneSteps({ progress, onRelinkHub }: Props): ReactElement {
  const { startedAt, remaining, locks, sharedDoors, toReview, knownTags, hubs, helpers } = progress;
  const advice = useClientState((state) =>
    howToSync(locks.flatMap(({ id }) => state.locks.get(id) ?? []))
  );
  const removed = useRemovedLocks(true);
  const owned = useClientState((state) => state.locks);
  const forgotten = locksForgottenAround(startedAt, removed, owned);
  return (
    <>
      <Banner tone={remaining ? "warning" : "success"} message={progress.summary} />
      <StepCard
        title="Your account"
        text={`Other devices were signed out, and the password and keys replaced, on ${format(startedAt, "d MMM yyyy 'at' HH:mm")}.`}
        items={[]}
      />
      <StepCard
        title="Lock keys"
        text={
          locks.length > 0
            ? `The lost phone still opens these. ${advice}`
            : "Every lock has confirmed its new key."
        }
        items={locks}
        row={({ id, name, detail }) => (
          <ListRow
            key={id}
            label={name}
            detail={detail}
            onPress={() => router.push(`/lock/${id}`)}
          />
        )}
      />
      {forgotten.length > 0 && (
        <StepCard
          title="Forgotten or replaced locks"
          text="These left your account without being wiped, so the lost phone may still open them. Reset any that is still on a door, and pair it again."
          items={forgotten}
          uncounted
          row={({ name, hardware_id, removed_at, replaced }) => (
            <ListRow
              key={hardware_id + removed_at}
              label={name}
              detail={`${hardware_id}, ${replaced ? "replaced" : "forgotten"} on ${format(removed_at, "d MMM yyyy")}`}
            />
          )}
        />
      )}
      {sharedDoors.length > 0 && (
        <StepCard
          title="Doors shared with you"
          text="The lost phone still opens these. Ask their owner to trust your new keys, and to take the change to each door."
          items={sharedDoors}
          row={({ id, lock, owner_name }) => (
            <ListRow key={id} label={lock.name} detail={owner_name} />
          )}
        />
      )}
      {toReview.length > 0 && (
        <StepCard
          title="Check recent changes"
          text="Their access was given or changed in the 30 days before you shut the phone out. Revoke any that was not your doing."
          items={toReview}
          uncounted
          row={(person) => <PersonRow key={person.id} person={person} />}
        />
      )}
      {helpers.length > 0 && (
        <StepCard
          title="Check your helpers"
          text="They can take the new keys to the locks, and see which are still waiting. End any that you did not ask."
          items={helpers}
          uncounted
          row={({ id, email, group }) => (
            <ListRow
              key={id}
              label={email}
              detail={group}
              onPress={() => router.push("/helpers")}
            />
          )}
        />
      )}
      <PinSteps progress={progress} />
      {knownTags.length > 0 && (
        <StepCard
          title="Tags that could be copied"
          text="Someone who gets at the phone’s data could make copies of these people’s tags. Where that matters, remove the tag and give them a new one."
          items={knownTags}
          uncounted
          row={(person) => <PersonRow key={person.id} person={person} />}
        />
      )}
      {hubs.length > 0 && (
        <StepCard
          title="Hubs"
          text="The phone has their key. It opens no door unless its holder also controls your server."
          items={hubs}
          row={({ id, name }) => (
            <ListRow
              key={id}
              label={name}
              detail="Give it a new setup code"
              onPress={onRelinkHub}
            />
          )}
        />
      )}
    </>
  );
}
