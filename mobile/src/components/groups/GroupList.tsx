import type { GroupView } from "@smartlock/client";
import { UNGROUPED } from "@smartlock/domain";
import { countBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { FlatList } from "react-native";
import { HelpersButton } from "@/components/helpers/HelpersButton";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { EmptyState, Fab, IconButton, Screen, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import { GroupCard } from "./GroupCard";
import { GroupNameDialog } from "./GroupNameDialog";

export function GroupList(): ReactElement {
  const { size, space } = useTheme();
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const groups = useClientState((state) => state.groups);
  const counts = useClientState(({ locks }) =>
    countBy([...locks.values()], (lock) => lock.group_id ?? UNGROUPED)
  );
  const [naming, setNaming] = useState<{ group?: GroupView } | null>(null);
  const [reordering, setReordering] = useState(false);

  const shift = useAction((from: number, to: number) => {
    const ids = groups.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    return client.groups.reorder(ids);
  });

  const remove = useAction(async ({ id, name }: GroupView) => {
    const count = counts[id];
    const confirmed = await confirm({
      title: `Delete “${name}”?`,
      message: count
        ? `Its ${countOf(count, "lock")} will move to “${UNGROUPED}”. Nobody’s access changes.`
        : "It has no locks.",
      confirmLabel: "Delete",
      danger: true,
    });
    if (!confirmed) return;
    await client.groups.remove(id);
    toast(`Deleted ${name}`);
  });

  const actionsOf = (group: GroupView, place: number): ReactElement =>
    reordering ? (
      <>
        <IconButton
          icon="arrow-up"
          label={`Move ${group.name} up`}
          tone="accent"
          disabled={place === 0}
          onPress={() => shift.run(place, place - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${group.name} down`}
          tone="accent"
          disabled={place === groups.length - 1}
          onPress={() => shift.run(place, place + 1)}
        />
      </>
    ) : (
      <>
        <IconButton
          icon="create-outline"
          label={`Rename ${group.name}`}
          onPress={() => setNaming({ group })}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${group.name}`}
          tone="danger"
          onPress={() => remove.run(group)}
        />
      </>
    );

  const ungrouped = counts[UNGROUPED];
  return (
    <Screen
      back
      title="Groups"
      actions={
        <>
          {groups.length > 0 && !reordering && <HelpersButton />}
          {(groups.length > 1 || reordering) && (
            <IconButton
              icon={reordering ? "checkmark" : "swap-vertical"}
              label={reordering ? "Done reordering" : "Reorder groups"}
              tone={reordering ? "accent" : "text"}
              outlined
              onPress={() => setReordering(!reordering)}
            />
          )}
        </>
      }
      floating={!reordering && <Fab label="New group" onPress={() => setNaming({})} />}
    >
      {groups.length === 0 ? (
        <OnceLoaded what="your groups">
          <EmptyState
            icon="folder-open-outline"
            title="No groups yet"
            message="Group locks by site, building or floor, to find them faster and give access to many at once. Tap + to make the first."
          />
        </OnceLoaded>
      ) : (
        <FlatList
          data={groups}
          renderItem={({ item, index }) => (
            <GroupCard
              name={item.name}
              lockCount={counts[item.id] ?? 0}
              actions={actionsOf(item, index)}
            />
          )}
          ListFooterComponent={
            ungrouped ? <GroupCard name={UNGROUPED} lockCount={ungrouped} /> : null
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: space.md, paddingBottom: size.fabClearance }}
        />
      )}
      {naming && <GroupNameDialog group={naming.group} onClose={() => setNaming(null)} />}
    </Screen>
  );
}
