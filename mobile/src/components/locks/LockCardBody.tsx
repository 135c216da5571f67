import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Badge, Column, Icon, IconBadge, Row, Text } from "@/components/ui";
import { useTightLayout } from "@/hooks/useLayout";
import { useTheme } from "@/themes";
import { Fact } from "./Fact";
import type { Reading } from "./wording";

const BADGE_SIZE = 40;

interface Props extends PropsWithChildren {
  emblem: Omit<Reading, "label">;
  /** Undefined unless locks are being selected. */
  selected?: boolean;
  name: string;
  besideName?: ReactNode;
  battery: Reading;
  place: string;
  gateway: Reading | null;
  badges: Reading[];
  nearby: boolean;
}

/** A row of Locks. Its text stays clear of the strip at the right, over which the "+" floats. */
export function LockCardBody({
  emblem,
  selected,
  name,
  besideName,
  battery,
  place,
  gateway,
  badges,
  nearby,
  children,
}: Props): ReactElement {
  const { size, space } = useTheme();
  const tight = useTightLayout();
  return (
    <Row gap="md">
      {selected === undefined ? (
        !tight && <IconBadge size={BADGE_SIZE} {...emblem} />
      ) : (
        // The checkbox takes the icon's place, so that rows keep their size when selecting starts.
        <Row justify="center" style={{ width: BADGE_SIZE, height: BADGE_SIZE }}>
          <Icon
            name={selected ? "checkmark-circle" : "ellipse-outline"}
            tone={selected ? "accent" : "muted"}
            size={32}
          />
        </Row>
      )}
      <Column grow gap="none">
        <Row wrap align="baseline" gap="none" style={{ columnGap: space.sm }}>
          <Text variant="subheading">{name}</Text>
          {besideName}
        </Row>
        <Row wrap gap="none" style={{ columnGap: space.sm }}>
          <Fact {...battery} dense />
          <Text variant="caption" tone="muted">
            {place}
          </Text>
          {gateway && <Fact {...gateway} dense />}
        </Row>
        {children}
        {badges.length > 0 && (
          <Row wrap gap="xs" style={{ marginTop: space.xs }}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Column>
      <View style={{ width: size.fab - space.lg - space.md, alignItems: "center" }}>
        {nearby && <Icon name="bluetooth" tone="accent" size={18} />}
      </View>
    </Row>
  );
}
