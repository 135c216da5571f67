import { findPerson, type Given } from "@smartlock/client";
import { difference } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { Button, Card, ListRow, Row, Screen } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { goBack } from "@/utils/goBack";
import { DoorResults } from "../DoorResults";
import { AddTagDialog } from "../person/AddTagDialog";
import { PinsAtDoors } from "../PinsAtDoors";

export interface SavedAccess extends Given {
  /** The grants that the person had before. */
  hadIds: string[];
}

export function AccessGiven({ saved }: { saved: SavedAccess }): ReactElement {
  const { grant_ids: grantIds, hadIds } = saved;
  const { grants } = useClient();
  const share = useShareGrants();
  const person = useClientState((state) => findPerson(state, saved.person_id));
  const [addingTag, setAddingTag] = useState(false);
  const made = difference(grantIds, hadIds).flatMap((id) => grants.find(id) ?? []);
  const sharedIds = grantIds.filter((id) => grants.find(id)?.methods.includes("pin"));
  const done = (): void => goBack("/people");

  return (
    <Screen
      title={made.length > 0 ? "Access saved" : "Nothing to add"}
      subtitle={person?.name}
      back={done}
      footer={
        <Row>
          <Button
            label="Done"
            variant={sharedIds.length > 0 ? "outline" : "primary"}
            grow
            onPress={done}
          />
          {sharedIds.length > 0 && (
            <Button label="Share" icon="share-outline" grow onPress={() => share.run(sharedIds)} />
          )}
        </Row>
      }
    >
      <DoorResults
        grantIds={grantIds}
        untouchedIds={hadIds}
        header={
          <Card>
            <PinsAtDoors grants={made} />
            <ListRow icon="pricetag-outline" label="Add a tag" onPress={() => setAddingTag(true)} />
          </Card>
        }
      />
      {addingTag && person && <AddTagDialog person={person} onClose={() => setAddingTag(false)} />}
    </Screen>
  );
}
