import type { AccessView } from "@smartlock/client";
import type { ReactElement } from "react";
import { Card, Column, Icon, Row, Text } from "@/components/ui";
import { describeOrigin } from "./describeOrigin";

/** A door in a long list, until it is tapped for its card. */
export function DoorRow({
  access,
  onPress,
}: {
  access: AccessView;
  onPress: () => void;
}): ReactElement {
  return (
    <Card dense onPress={onPress}>
      <Row>
        <Column grow gap="none">
          <Text variant="strong">{access.lock.name}</Text>
          <Text
            variant="small"
            tone="muted"
          >{`${access.status.label} · ${access.group ?? describeOrigin(access)}`}</Text>
        </Column>
        <Icon name="chevron-down" tone="muted" size={18} />
      </Row>
    </Card>
  );
}
