import { pinGrantIds, type PersonView } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { MaskedPin } from "@/components/grants/MaskedPin";
import { METHODS } from "@/components/grants/methods";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { Button, Card, Column, Divider, ListRow, Row } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { AddTagDialog } from "./AddTagDialog";
import { AppAccountDialog } from "./AppAccountDialog";
import { CredentialRow } from "./CredentialRow";
import { NewPinDialog } from "./NewPinDialog";

/** What a person opens doors with. Each is theirs at every door. */
export function CredentialsCard({ person }: { person: PersonView }): ReactElement {
  // The compiler would keep the PIN for as long as the id is the same, even once it is replaced.
  "use no memo";
  const { people, grants } = useClient();
  const pin = people.pinOf(person.id);
  const share = useShareGrants();
  const [dialog, setDialog] = useState<"pin" | "tag" | "account" | null>(null);
  const sharedIds = pinGrantIds(person);
  // Instant codes may have replaced it at every door, and then it must not be read out to a guest.
  const isInUse = sharedIds.length === 0 || sharedIds.some((id) => grants.pinOf(id) === pin);
  const dialogProps = { person, onClose: () => setDialog(null) };

  return (
    <Card>
      {pin && isInUse && <MaskedPin pin={pin} />}
      <Row wrap>
        {sharedIds.length > 0 && (
          <Button
            label="Share PIN"
            icon="share-outline"
            variant={person.code_not_sent ? "primary" : "tinted"}
            compact
            grow
            onPress={() => share.run(sharedIds)}
          />
        )}
        <Button
          label={person.has_pin ? "New PIN" : "Add a PIN"}
          icon={METHODS.pin.icon}
          variant="outline"
          compact
          grow
          onPress={() => setDialog("pin")}
        />
      </Row>
      <Divider />
      <Column gap="xs">
        {person.credentials.map((credential) => (
          <CredentialRow key={credential.id} person={person} credential={credential} />
        ))}
        <ListRow icon="add-circle-outline" label="Add a tag" onPress={() => setDialog("tag")} />
        <ListRow
          icon="phone-portrait-outline"
          label={person.invite_email ? "App account" : "Invite to the app"}
          detail={person.invite_email ?? undefined}
          onPress={() => setDialog("account")}
        />
      </Column>
      {dialog === "pin" && <NewPinDialog {...dialogProps} />}
      {dialog === "tag" && <AddTagDialog {...dialogProps} />}
      {dialog === "account" && <AppAccountDialog {...dialogProps} />}
    </Card>
  );
}
