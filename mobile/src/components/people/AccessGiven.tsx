import type { GrantActions } from "@smartlock/client";
import type { ReactElement } from "react";
import { MaskedPin } from "@/components/grants/MaskedPin";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { Button, Card, Row, Screen } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { goBack } from "@/utils/goBack";
import { DoorResults } from "./DoorResults";

export type Given = Awaited<ReturnType<GrantActions["give"]>>[number];

export function AccessGiven({ given }: { given: Given[] }): ReactElement {
  const { grants } = useClient();
  const share = useShareGrants();
  const grantIds = given.map(({ grant_id }) => grant_id);
  const untouchedIds = given.filter(({ existing }) => existing).map(({ grant_id }) => grant_id);
  const made = given.find(({ existing }) => !existing)?.grant_id;
  const pin = made && grants.pinOf(made);
  const sharedIds = grantIds.filter((id) => grants.find(id)?.methods.includes("pin"));
  const done = (): void => goBack("/people");

  return (
    <Screen
      title={made ? "Access saved" : "Nothing to add"}
      subtitle={grants.find(made ?? grantIds[0] ?? "")?.holder_name}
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
        untouchedIds={untouchedIds}
        header={
          pin && (
            <Card>
              <MaskedPin pin={pin} />
            </Card>
          )
        }
      />
    </Screen>
  );
}
