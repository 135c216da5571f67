import type { PropsWithChildren, ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { Offer } from "@/stores/overlayStore";
import { useTheme, type Tone } from "@/themes";
import { Button } from "./Button";
import { IconBadge, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

function Centred({ children }: PropsWithChildren): ReactElement {
  const { space, size } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      gap="lg"
      style={{
        flexGrow: 1,
        alignSelf: "center",
        width: "100%",
        maxWidth: size.dialog,
        paddingVertical: space.xxl,
        paddingHorizontal: space.lg,
      }}
    >
      {children}
    </Column>
  );
}

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Offer;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "neutral",
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Centred>
      <IconBadge icon={icon} tone={tone} size={96} />
      <Column gap="sm" style={{ alignSelf: "stretch" }}>
        <Text variant="subheading" centered>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" centered>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Centred>
  );
}

export function Spinner({ label, large }: { label: string; large?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={label} color={colors.accent} size={large ? "large" : "small"} />
  );
}

export function Loading({ label = "Loading…" }: { label?: string }): ReactElement {
  return (
    <Centred>
      <Spinner label={label} large />
      <Text tone="muted" centered>
        {label}
      </Text>
    </Centred>
  );
}

interface ProgressBarProps {
  /** The spoken name. */
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  max = 1,
  tone = "accent",
}: ProgressBarProps): ReactElement {
  const { tones, radius } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  const bar = { height: 8, borderRadius: radius.round };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: tones[tone].edge }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}
