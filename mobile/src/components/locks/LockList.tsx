import type { FlashListRef } from "@shopify/flash-list";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { FlashList } from "@/components/lists/FlashList";
import { RecoveryKeyOffer } from "@/components/settings/RecoveryKeyOffer";
import {
  Button,
  Column,
  Fab,
  IconButton,
  OptionPicker,
  Screen,
  SearchField,
  Section,
  Text,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { FleetNotices } from "./FleetNotices";
import { FleetShortcuts } from "./FleetShortcuts";
import { GroupHeading } from "./GroupHeading";
import { LockCard } from "./LockCard";
import { NoLocks } from "./NoLocks";
import { OfflineBanner } from "./OfflineBanner";
import { SelectionActions } from "./SelectionActions";
import { SharedLockCard } from "./SharedLockCard";
import { LOCK_SORTS, useLockRows, type LockRow } from "./useLockRows";
import { useLockSelection } from "./useLockSelection";
import { countLocks } from "./wording";

interface Props {
  /** The lock shown beside the list, on a tablet. */
  openId?: string;
  onOpen: (lockId: string) => void;
}

export function LockList({ openId, onOpen }: Props): ReactElement {
  const { size, space } = useTheme();
  const router = useRouter();
  // With large text, a worded button leaves the title too little room.
  const largeText = useWindowDimensions().fontScale > 1.15;
  const client = useClient();
  const list = useRef<FlashListRef<LockRow>>(null);
  const [typed, setTyped] = useState("");
  const [sorting, setSorting] = useState(false);
  const query = useDeferredValue(typed);
  const { rows, sections, found, sort, setSort, ...groups } = useLockRows(query);
  const selection = useLockSelection();
  const refresh = useAction(() => client.sync());

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, sort]);

  const total = sumBy(sections, ({ lockIds }) => lockIds.length);
  const listedIds = (): string[] =>
    found?.matches.map(({ lockId }) => lockId) ?? sections.flatMap(({ lockIds }) => lockIds);
  const pick = (lockId: string): void => selection.toggle([lockId]);

  function drawRow(row: LockRow): ReactElement {
    switch (row.type) {
      case "group":
        return (
          <GroupHeading
            section={row.section}
            open={row.open}
            selection={selection}
            onToggle={() => groups.toggleGroup(row.key)}
          />
        );
      case "lock":
        return (
          <LockCard
            lockId={row.lockId}
            person={row.person}
            selected={selection.active ? selection.has(row.lockId) : undefined}
            highlighted={!selection.active && row.lockId === openId}
            onPress={selection.active ? pick : onOpen}
            onLongPress={pick}
          />
        );
      case "sharedHeading":
        return <Section title="Shared with you" />;
      case "shared":
        return <SharedLockCard access={row.access} />;
    }
  }

  const openSettings = (): void => router.push("/settings");
  const actions = selection.active ? (
    <>
      <Button
        label={selection.hasAll(listedIds()) ? "None" : "All"}
        spokenLabel={selection.hasAll(listedIds()) ? "Deselect all" : "Select all"}
        variant="outline"
        compact
        onPress={() => selection.toggle(listedIds())}
      />
      <IconButton icon="close" label="Stop selecting" outlined onPress={selection.end} />
    </>
  ) : (
    <>
      {total > 0 && sections.length > 1 && !found && (
        <IconButton
          icon={groups.allClosed ? "chevron-expand" : "chevron-collapse"}
          label={groups.allClosed ? "Expand all groups" : "Collapse all groups"}
          outlined
          onPress={groups.toggleAllGroups}
        />
      )}
      {largeText ? (
        <IconButton icon="settings-outline" label="Settings" outlined onPress={openSettings} />
      ) : (
        <Button
          label="Settings"
          icon="settings-outline"
          variant="outline"
          compact
          onPress={openSettings}
        />
      )}
    </>
  );

  const listHeader = found ? (
    found.matches.length > 0 && (
      <Text variant="small" tone="muted" role="status">
        {found.approximate
          ? `No exact match. ${countLocks(found.matches.length)} with a similar spelling:`
          : `${countLocks(found.matches.length)} found`}
      </Text>
    )
  ) : (
    <>
      <FleetNotices />
      {sections.length > 0 && <FleetShortcuts sections={sections} selection={selection} />}
    </>
  );

  return (
    <Screen
      title={selection.active ? `${selection.ids.length} selected` : "Locks"}
      actions={actions}
      toolbar={
        <>
          {(total > 0 || typed !== "") && (
            <SearchField
              label="Search locks"
              value={typed}
              onChangeText={setTyped}
              onSort={found ? undefined : () => setSorting(true)}
            />
          )}
          <OfflineBanner />
        </>
      }
      footer={selection.active && <SelectionActions selection={selection} />}
      floating={
        !selection.active && <Fab label="Add lock" onPress={() => router.push("/add-lock")} />
      }
    >
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <View style={{ paddingBottom: item.type === "group" ? space.xs : space.md }}>
            {drawRow(item)}
          </View>
        )}
        ListHeaderComponent={<Column style={{ paddingBottom: space.sm }}>{listHeader}</Column>}
        ListFooterComponent={found ? null : <RecoveryKeyOffer />}
        ListEmptyComponent={<NoLocks searching={found !== null} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: size.fabClearance }}
      />
      <OptionPicker
        visible={sorting}
        title="Sort locks"
        options={LOCK_SORTS}
        value={sort}
        onChange={setSort}
        onClose={() => setSorting(false)}
      />
    </Screen>
  );
}
