import { useState, type PropsWithChildren, type ReactElement } from "react";
import { Badge, Button, Card, Column, Row, Text } from "@/components/ui";

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

interface Props<Item> extends PropsWithChildren {
  title: string;
  text: string;
  /** What is left to do; the step is done when there is none. */
  items: readonly Item[];
  row?: (item: Item) => ReactElement;
  /** For a list that is only there to be looked through, and so is never done. */
  uncounted?: boolean;
}

export function StepCard<Item>({
  title,
  text,
  items,
  row,
  uncounted,
  children,
}: Props<Item>): ReactElement {
  const [shown, setShown] = useState(FIRST_ROWS);
  const badge =
    items.length === 0 ? (
      <Badge label="Done" icon="checkmark" tone="success" />
    ) : (
      <Badge label={`${items.length} left`} tone="warning" />
    );
  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
        </Column>
        {!uncounted && badge}
      </Row>
      <Text variant="small" tone="secondary">
        {text}
      </Text>
      {children}
      {row && items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button
          label={`Show more (${items.length - shown})`}
          variant="quiet"
          compact
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}
