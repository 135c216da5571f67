import type { LockSection } from "@smartlock/client";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Chip, Icon, Row, Text, Touchable } from "@/components/ui";
import { useLoaded } from "@/hooks/useLoaded";
import { useTheme } from "@/themes";
import type { LockSelection } from "./useLockSelection";
import { needAttention } from "./wording";

interface Props {
  sections: readonly LockSection[];
  selection: LockSelection;
}

export function FleetShortcuts({ sections, selection }: Props): ReactElement {
  const router = useRouter();
  const hasLocks = sections.some(({ lockIds }) => lockIds.length > 0);
  return (
    <>
      <Row wrap>
        {hasLocks && (
          <Chip
            label="Select"
            icon="checkmark-circle-outline"
            selected={selection.active}
            onPress={selection.active ? selection.end : () => selection.toggle([])}
          />
        )}
        <Chip label="Groups" icon="folder-outline" onPress={() => router.push("/groups")} />
      </Row>
      {hasLocks && <AttentionLink sections={sections} />}
    </>
  );
}

/** Always there, so that the list does not jump as problems come and go. */
function AttentionLink({ sections }: Pick<Props, "sections">): ReactElement {
  const router = useRouter();
  const { colors, radius, space, tones } = useTheme();
  const loaded = useLoaded();
  const troubled = sumBy(sections, (section) => section.troubled);
  const tone = sections.some(({ grave }) => grave > 0) ? "danger" : "warning";
  const calm = loaded ? "Nothing needs attention" : "Checking your locks…";

  return (
    <Touchable
      onPress={() => router.push("/attention")}
      aria-label={troubled > 0 ? needAttention(troubled) : calm}
      style={{
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: troubled > 0 ? tones[tone].edge : colors.border,
        backgroundColor: troubled > 0 ? tones[tone].tint : colors.card,
      }}
    >
      {troubled > 0 ? (
        <Icon name={tone === "danger" ? "alert-circle" : "warning"} tone={tone} />
      ) : (
        <Icon name="checkmark-circle" tone={loaded ? "success" : "muted"} />
      )}
      <Text variant="label" tone={troubled > 0 ? "text" : "secondary"} style={{ flex: 1 }}>
        {troubled > 0 ? needAttention(troubled) : calm}
      </Text>
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Touchable>
  );
}
