import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/themes";
import { Icon, type IconName } from "./Icon";
import { Column, Divider } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon, such as with an IconBadge. */
  leading?: ReactNode;
  /** Badges or text under the title, shown while closed too. No controls. */
  summary?: ReactNode;

  /** Hold the state outside in a FlashList, whose rows are recycled. */
  open?: boolean;
  onToggle?: (open: boolean) => void;
}

export function Expander({
  title,
  subtitle,
  icon,
  leading,
  summary,

  open: heldOpen,
  onToggle,
  children,
}: Props): ReactElement {
  const { colors, radius, space } = useTheme();
  const [ownOpen, setOwnOpen] = useState(false);
  const open = heldOpen ?? ownOpen;
  return (
    <View
      style={{
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
      }}
    >
      <Touchable
        aria-expanded={open}
        onPress={() => (onToggle ?? setOwnOpen)(!open)}
        style={{
          flexDirection: "row",
          alignItems: "center",
          gap: space.md,
          padding: space.lg,
          borderRadius: radius.card,
        }}
      >
        {leading ?? (icon && <Icon name={icon} tone="accent" size={24} />)}
        <Column grow gap="xs">
          <Text variant="subheading">{title}</Text>
          {subtitle ? (
            <Text variant="small" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
          {summary}
        </Column>
        <Icon name={open ? "chevron-up" : "chevron-down"} tone="muted" />
      </Touchable>
      {open && (
        <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
          <Divider />
          {children}
        </Column>
      )}
    </View>
  );
}
