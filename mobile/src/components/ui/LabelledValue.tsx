import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface Props extends PropsWithChildren {
  label: string;
  icon?: IconName;
  value?: string;
  trailing?: ReactNode;
}

export function LabelledValue({ label, icon, value, trailing, children }: Props): ReactElement {
  return (
    <Row gap="none">
      <Column grow gap="xs">
        <Row gap="xs">
          {icon && <Icon name={icon} tone="muted" size={14} />}
          <Text variant="overline" tone="muted">
            {label}
          </Text>
        </Row>
        {value ? <Text selectable>{value}</Text> : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
