import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, IconButton } from "@/components/ui";
import { useTightLayout } from "@/hooks/useLayout";
import type { LockSelection } from "./useLockSelection";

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

interface SelectingProps {
  selection: LockSelection;
  listedIds: string[];
}

export function SelectingButtons({ selection, listedIds }: SelectingProps): ReactElement {
  const all = selection.hasAll(listedIds);
  return (
    <>
      <Button
        label={all ? "None" : "All"}
        spokenLabel={all ? "Deselect all" : "Select all"}
        variant="outline"
        compact
        onPress={() => selection.toggle(listedIds)}
      />
      <IconButton icon="close" label="Stop selecting" outlined onPress={selection.end} />
    </>
  );
}
