import { awaitsLock, findPerson, hasNoWayIn, type PersonView } from "@smartlock/client";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useOutcome } from "@/components/grants/outcome";
import { PastToggle } from "@/components/lists/PastToggle";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import {
  Banner,
  Card,
  Divider,
  EmptyState,
  IconButton,
  LabelledValue,
  ListRow,
  Screen,
  Section,
} from "@/components/ui";
import { PeopleActions } from "../actions/PeopleActions";
import { nameLocks, waitingNotes } from "../peopleWords";
import { usePacedFleet } from "../usePacedFleet";
import { CredentialsCard } from "./CredentialsCard";
import { DetailsDialog } from "./DetailsDialog";
import { PassCard } from "./PassCard";

function AccessSection({ person }: { person: PersonView }): ReactElement {
  const [showPast, setShowPast] = useState(false);
  const [past, current] = partition(person.passes, (pass) => pass.past);
  const pastOpen = showPast || current.length === 0;
  const hasAccess = person.state !== "expired" && person.state !== "revoked";
  const give = (params: { person: string } | { like: string }): void =>
    router.push({ pathname: "/give-access", params });
  return (
    <Section title="Access">
      {current.map((pass) => (
        <PassCard key={pass.id} pass={pass} />
      ))}
      <Card>
        <ListRow
          icon="add-circle-outline"
          label={hasAccess ? "Add access" : "Give access again"}
          detail={hasAccess ? "Another stay, or other doors at other times" : undefined}
          onPress={() => give({ person: person.id })}
        />
        {hasAccess && (
          <>
            <Divider />
            <ListRow
              icon="copy-outline"
              label="Give someone the same"
              onPress={() => give({ like: person.id })}
            />
          </>
        )}
      </Card>
      {past.length > 0 && (
        <PastToggle label={`Past access · ${past.length}`} open={pastOpen} onToggle={setShowPast} />
      )}
      {pastOpen && past.map((pass) => <PassCard key={pass.id} pass={pass} />)}
    </Section>
  );
}

interface Props {
  personId: string;
  /** Their last tries, from the logs. */
  tries: ReactNode;
}

export function PersonScreen({ personId, tries }: Props): ReactElement {
  const fleet = usePacedFleet();
  const [editing, setEditing] = useState(false);
  const person = findPerson(fleet, personId);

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

  const waiting = person.grants.filter((grant) => !grant.past && awaitsLock(grant));
  const shutIds = person.grants.filter(hasNoWayIn).map(({ lock_id }) => lock_id);
  const showWaiting = (): void =>
    useOutcome.setState({
      outcome: { title: "Doors still waiting", grantIds: waiting.map(({ id }) => id) },
    });

  return (
    <Screen
      back
      scroll
      title={person.name}
      subtitle={person.contact ?? undefined}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit name, contact and note"
          outlined
          onPress={() => setEditing(true)}
        />
      }
      footer={person.state !== "revoked" && <PeopleActions people={[person]} />}
    >
      <OfflineBanner />
      {person.state === "paused" && (
        <Banner tone="neutral" icon="pause-circle" message="You have paused all their access." />
      )}
      {person.state === "revoked" && (
        <Banner tone="neutral" icon="trash" message="You have revoked all their access." />
      )}
      {waitingNotes(waiting, fleet.locks).map((note) => (
        <Banner key={note.title} {...note} action={{ label: "Show doors", onPress: showWaiting }} />
      ))}
      {shutIds.length > 0 && (
        <Banner
          tone="warning"
          message={`They have nothing to open ${nameLocks(shutIds, fleet.locks)} with. Add a tag or a PIN.`}
        />
      )}
      {person.note !== "" && (
        <Card>
          <LabelledValue icon="document-text-outline" label="Note" value={person.note} />
        </Card>
      )}
      {person.state !== "revoked" && <CredentialsCard person={person} />}
      <AccessSection person={person} />
      <Section title="Last tries">{tries}</Section>
      {editing && <DetailsDialog person={person} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
