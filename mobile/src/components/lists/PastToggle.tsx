import type { ReactElement } from "react";
import { Icon, Text, Touchable } from "@/components/ui";
import { useTheme } from "@/themes";

interface Props {
  label: string;
  open: boolean;
  onToggle: (open: boolean) => void;
}

/** Heads the part of a list that is over, and is hidden to begin with. */
export function PastToggle({ label, open, onToggle }: Props): ReactElement {
  const { space } = useTheme();
  return (
    <Touchable
      aria-expanded={open}
      onPress={() => onToggle(!open)}
      style={{ flexDirection: "row", alignItems: "center", gap: space.sm }}
    >
      <Icon name={open ? "chevron-down" : "chevron-forward"} tone="muted" size={16} />
      <Text variant="overline" tone="muted">
        {label}
      </Text>
    </Touchable>
  );
}
