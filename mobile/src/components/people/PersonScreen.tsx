import { awaitsLock, selectPerson, type GrantView } from "@smartlock/client";
import { compareNames } from "@smartlock/domain";
import { partition } from "es-toolkit";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { GrantCard } from "@/components/grants/GrantCard";
import { CardList } from "@/components/lists/CardList";
import { PastToggle } from "@/components/lists/PastToggle";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import {
  Banner,
  Card,
  Column,
  Dialog,
  EmptyState,
  IconButton,
  LabelledValue,
  Screen,
  Section,
} from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import { DoorResults } from "./DoorResults";
import { waitingNotes } from "./peopleWords";
import { PersonActions, type Outcome } from "./PersonActions";
import { RenameDialog } from "./RenameDialog";

export function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { space } = useTheme();
  const locks = useClientState((state) => state.locks);
  const grants = useClientState((state) => state.grants);

  const [openId, setOpenId] = useState<string | null>(null);
  const [showPast, setShowPast] = useState(false);
  const [renaming, setRenaming] = useState(false);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const person = selectPerson(grants, id);

  if (!person) {
    return (
      <Screen title="Person" back>
        <OnceLoaded what="this person">
          <EmptyState
            icon="person-outline"
            title="This person is not on any of your locks"
            action={{ label: "Go to People", onPress: () => router.dismissTo("/people") }}
          />
        </OnceLoaded>
      </Screen>
    );
  }

  const nameOf = (grant: GrantView): string => locks.get(grant.lock_id)?.name ?? "";
  const [past, current] = partition(
    [...person.grants].sort((a, b) => compareNames(nameOf(a), nameOf(b))),
    (grant) => grant.past
  );
  const pastOpen = showPast || current.length === 0;
  const rows: (GrantView | "past")[] =
    past.length === 0 ? current : [...current, "past", ...(pastOpen ? past : [])];

  const showWaiting = (): void =>
    setOutcome({
      title: "Doors still waiting",
      grantIds: current.filter(awaitsLock).map((g) => g.id),
    });

  const header = (
    <Column style={{ paddingBottom: space.md }}>
      <OfflineBanner />
      {waitingNotes(current, locks).map((note) => (
        <Banner key={note.title} {...note} action={{ label: "Show doors", onPress: showWaiting }} />
      ))}
      {(person.contact || person.invite_email) && (
        <Card>
          {person.contact && (
            <LabelledValue icon="chatbubble-outline" label="Contact" value={person.contact} />
          )}
          {person.invite_email && (
            <LabelledValue
              icon="phone-portrait-outline"
              label="App account"
              value={person.invite_email}
            />
          )}
        </Card>
      )}
      <PersonActions person={person} onOutcome={setOutcome} />
      {current.length > 0 && <Section title={countOf(current.length, "lock")} />}
    </Column>
  );

  return (
    <Screen
      title={person.name}

      back
      actions={
        person.grants.some(({ revoked }) => !revoked) && (
          <IconButton
            icon="create-outline"
            label="Edit name and contact"
            outlined
            onPress={() => setRenaming(true)}
          />
        )
      }
    >
      <CardList
        data={rows}
        extraData={openId}
        keyExtractor={(row) => (row === "past" ? row : row.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={header}
        drawRow={(row) =>
          row === "past" ? (
            <PastToggle
              label={`Past access · ${past.length}`}
              open={pastOpen}
              onToggle={setShowPast}
            />
          ) : (
            <GrantCard
              grant={row}
              titled="lock"
              open={openId === row.id}
              onToggle={(open) => setOpenId(open ? row.id : null)}
            />
          )
        }
        gapAfter={(row) => (row === "past" ? "xs" : "md")}
      />
      {renaming && <RenameDialog person={person} onClose={() => setRenaming(false)} />}
      {outcome && (
        <Dialog title={outcome.title} scroll={false} onClose={() => setOutcome(null)}>
          <DoorResults
            grantIds={outcome.grantIds}
            onOpen={(grant) => {
              setOutcome(null);
              router.push(`/lock/${grant.lock_id}`);
            }}
          />
        </Dialog>
      )}
    </Screen>
  );
}
