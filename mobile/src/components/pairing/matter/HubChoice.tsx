import type { Gateway } from "@smartlock/domain";
import type { ReactElement } from "react";
import {
  Badge,
  Button,
  Card,
  Column,
  IconBadge,
  IconButton,
  Row,
  Section,
  Text,
  useConfirm,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export interface HubChoiceProps {
  hubs: Gateway[];
  hub: Gateway;
  onChoose: (hubId: string) => void;
  onLinkAnother: () => void;
}

export function HubChoice({ hubs, hub, onChoose, onLinkAnother }: HubChoiceProps): ReactElement {
  const { gateways } = useClient();
  const confirm = useConfirm();
  const remove = useAction(async ({ id, name }: Gateway) => {
    const message = "Its setup code links it again.";
    const question = { title: `Remove ${name}?`, message, confirmLabel: "Remove", danger: true };
    if (await confirm(question)) await gateways.remove(id);
  });
  const several = hubs.length > 1;

  return (
    <Section title={several ? "The hub near this lock" : "Hub"}>
      {hubs.map((each) => (
        <Card
          key={each.id}
          highlighted={several && each === hub}
          onPress={several ? () => onChoose(each.id) : undefined}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Remove ${each.name}`}
              onPress={() => void remove.run(each)}
            />
          }
        >
          <Row gap="md">
            <IconBadge
              icon={several && each === hub ? "checkmark" : "git-network"}
              tone={each === hub ? "accent" : "neutral"}
            />
            <Column grow gap="xs" align="flex-start">
              <Text variant="strong">{each.name}</Text>
              <Badge
                label={each.online ? "Online" : "Offline"}
                tone={each.online ? "success" : "warning"}
              />
            </Column>
          </Row>
        </Card>
      ))}
      <Button label="Link another hub" variant="quiet" compact onPress={onLinkAnother} />
    </Section>
  );
}
