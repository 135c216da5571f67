import { countTroubled } from "@smartlock/client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useGroupDifferences } from "@/components/people/groupAccess/useGroupDifferences";
import { Icon, IconButton, Text, Touchable } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useTightLayout } from "@/hooks/useLayout";
import { useTheme } from "@/themes";
import { needAttention } from "./wording";

export function FleetButtons(): ReactElement {
  const hasAny = useClientState(({ locks, groups }) => locks.size + groups.length > 0);
  const ownsLocks = useClientState(({ locks }) => locks.size > 0);
  // Without room here, each group's heading has the button.
  const tight = useTightLayout();
  return (
    <>
      <AttentionButton />
      {ownsLocks && !tight && (
        <IconButton
          icon="shield-outline"
          label="Lockdown"
          outlined
          onPress={() => router.push("/lockdown")}
        />
      )}
      {hasAny && (
        <IconButton
          icon="folder-outline"
          label="Groups"
          outlined
          onPress={() => router.push("/groups")}
        />
      )}
      <IconButton
        icon="settings-outline"
        label="Settings"
        outlined
        onPress={() => router.push("/settings")}
      />
    </>
  );
}

/** In the header, so that the list does not jump as problems come and go. */
function AttentionButton(): ReactElement | null {
  const { radius, space, tones } = useTheme();
  const differing = new Set(useGroupDifferences().map(({ lock_id }) => lock_id));
  const { troubled, grave } = useClientState((state) => countTroubled(state, differing));
  const tone = grave > 0 ? "danger" : "warning";
  if (troubled === 0) return null;
  return (
    <Touchable
      onPress={() => router.push("/attention")}
      aria-label={needAttention(troubled)}
      style={{
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: tones[tone].edge,
        backgroundColor: tones[tone].tint,
      }}
    >
      <Icon name={grave > 0 ? "alert-circle" : "warning"} tone={tone} />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {String(troubled)}
      </Text>
    </Touchable>
  );
}
