import type { LostPhoneProgress, Person } from "@smartlock/client";
import { count } from "@smartlock/domain";
import type { ReactElement } from "react";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { Button, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { PersonRow } from "./PersonRow";
import { StepCard } from "./StepCard";

const grantIdsOf = (people: Person[]): string[] =>
  people.flatMap(({ grants }) => grants.map(({ id }) => id));

export function PinSteps({ progress }: { progress: LostPhoneProgress }): ReactElement {
  const { pinsToReplace, awaitingLocks, pinsToShare } = progress;
  const { grants } = useClient();
  const confirm = useConfirm();
  const share = useShareGrants();
  const replace = useAction(async (people: Person[]) => {
    const sure = await confirm({
      title:
        people.length > 1
          ? `Replace the PINs of ${count(people.length, "person", "people")}?`
          : `Replace the PIN of ${people[0]!.name}?`,
      message:
        "The old PIN stops working as the change reaches each door, so send them the new one next.",
      confirmLabel: "Replace",
    });
    if (sure) await grants.replacePins(grantIdsOf(people));
  });
  const rowWith = (person: Person, label: string, onPress: () => void): ReactElement => (
    <PersonRow
      key={person.id}
      person={person}
      trailing={
        <Button
          label={label}
          spokenLabel={`${label} the PIN of ${person.name}`}
          variant="outline"
          compact
          onPress={onPress}
        />
      }
    />
  );
  return (
    <>
      <StepCard
        title="PINs to replace"
        text={
          pinsToReplace.length > 0
            ? "The lost phone could show these people’s PINs."
            : "Every PIN that the lost phone could show has been replaced."
        }
        items={pinsToReplace}
        row={(person) => rowWith(person, "Replace", () => replace.run([person]))}
      >
        {pinsToReplace.length > 1 && (
          <Button
            label="Replace all"
            busy={replace.busy}
            onPress={() => replace.run(pinsToReplace)}
          />
        )}
      </StepCard>
      {awaitingLocks.length > 0 && (
        <StepCard
          title="Waiting for locks"
          text="Their old access still works at these doors. Needs attention lists those that someone must visit."
          items={awaitingLocks}
          row={(person) => <PersonRow key={person.id} person={person} />}
        />
      )}
      {pinsToShare.length > 0 && (
        <StepCard
          title="New PINs to send"
          text="These people have not been sent their new PIN from this app."
          items={pinsToShare}
          row={(person) => rowWith(person, "Share", () => share.run(grantIdsOf([person])))}
        />
      )}
    </>
  );
}
