import type { LockSection } from "@smartlock/client";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { openLockdown } from "@/components/lockdown/openLockdown";
import { Badge, Button, Icon, IconButton, Row, Text, Touchable } from "@/components/ui";
import { useTightLayout } from "@/hooks/useLayout";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import type { LockSelection } from "./useLockSelection";
import { needAttention } from "./wording";

interface Props {
  section: LockSection;
  open: boolean;
  onToggle: () => void;
  selection: LockSelection;
}

export function GroupHeading({ section, open, onToggle, selection }: Props): ReactElement {
  const { space } = useTheme();
  const router = useRouter();
  const tight = useTightLayout();
  const { groupId, name, lockIds, troubled, grave } = section;
  const spoken = [name, countOf(lockIds.length, "lock"), troubled > 0 && needAttention(troubled)];
  const whole = selection.active && selection.hasAll(lockIds);

  return (
    <Row gap="none">
      <Touchable
        aria-label={spoken.filter(Boolean).join(", ")}
        aria-expanded={open}
        onPress={onToggle}
        onLongPress={() => selection.toggle(lockIds)}
        style={{ flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm }}
      >
        <Icon name={open ? "chevron-down" : "chevron-forward"} size={18} />
        <Row wrap grow gap="none" style={{ columnGap: space.sm, paddingVertical: space.xs }}>
          <Text variant="strong">{name}</Text>
          <Row>
            <Text variant="small" tone="muted">
              {countOf(lockIds.length, "lock")}
            </Text>
            {troubled > 0 && (
              <Badge
                icon={grave > 0 ? "alert-circle" : "warning"}
                label={String(troubled)}
                tone={grave > 0 ? "danger" : "warning"}
              />
            )}
          </Row>
        </Row>
      </Touchable>
      {lockIds.length > 0 && selection.active && (
        <Button
          label={whole ? "None" : "All"}
          spokenLabel={`${whole ? "Deselect" : "Select"} all in ${name}`}
          variant="quiet"
          compact
          onPress={() => selection.toggle(lockIds)}
        />
      )}
      {lockIds.length > 0 && !selection.active && tight && (
        <IconButton
          icon="shield-outline"
          label={`Lockdown of ${name}`}
          onPress={() => openLockdown([...lockIds])}
        />
      )}
      {lockIds.length > 0 && !selection.active && groupId !== null && (
        <IconButton
          icon="person-add-outline"
          label={`Give access to ${name}`}
          tone="accent"
          onPress={() => router.push({ pathname: "/give-access", params: { group: groupId } })}
        />
      )}
    </Row>
  );
}
