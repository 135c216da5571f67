import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, IconButton } from "@/components/ui";
import { useTightLayout } from "@/hooks/useLayout";

const SETTINGS = {
  label: "Settings",
  icon: "settings-outline",
  onPress: (): void => router.push("/settings"),
} as const;

interface FleetProps {
  allClosed: boolean;
  /** Left out when there are no groups to fold. */
  onToggleGroups?: () => void;
}

export function FleetButtons({ allClosed, onToggleGroups }: FleetProps): ReactElement {
  const tight = useTightLayout();
  return (
    <>
      {onToggleGroups && (
        <IconButton
          icon={allClosed ? "chevron-expand" : "chevron-collapse"}
          label={allClosed ? "Expand all groups" : "Collapse all groups"}
          outlined
          onPress={onToggleGroups}
        />
      )}
      {tight ? (
        <IconButton {...SETTINGS} outlined />
      ) : (
        <Button {...SETTINGS} variant="outline" compact />
      )}
    </>
  );
}
