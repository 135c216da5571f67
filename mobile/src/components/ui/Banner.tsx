import type { PropsWithChildren, ReactElement } from "react";
import type { Offer } from "@/stores/overlayStore";
import { useTheme, type Tone } from "@/themes";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  accent: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

interface Props extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Offer;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = "accent",
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  children,
}: Props): ReactElement {
  const { tones, radius, space } = useTheme();
  return (
    <Row
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      align="flex-start"
      gap="none"
      style={{
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: tones[tone].edge,
        backgroundColor: tones[tone].tint,
      }}
    >
      <Row grow align="flex-start" style={{ padding: space.md }}>
        <Icon name={icon} tone={tone} />
        <Column grow gap="sm">
          <Column gap="none">
            {title ? <Text variant="label">{title}</Text> : null}
            <Text variant="small">{message}</Text>
          </Column>
          {action || children ? (
            <Row wrap>
              {action && <Button {...action} variant="outline" compact />}
              {children}
            </Row>
          ) : null}
        </Column>
      </Row>
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </Row>
  );
}
