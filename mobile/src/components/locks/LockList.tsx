import type { FlashListRef } from "@shopify/flash-list";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { SelectingButtons } from "@/components/lists/SelectingButtons";
import { RecoveryKeyOffer } from "@/components/settings/RecoveryKeyOffer";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import {
  Button,
  Column,
  Fab,
  IconButton,
  Row,
  Screen,
  SearchField,
  Section,
  Text,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import { ArrangeDialog } from "./ArrangeDialog";
import { FleetNotices } from "./FleetNotices";
import { GroupHeading } from "./GroupHeading";
import { FleetButtons } from "./HeaderButtons";
import { LockCard } from "./LockCard";
import { NoLocks } from "./NoLocks";
import { SelectionActions } from "./SelectionActions";
import { SharedLockCard } from "./SharedLockCard";
import { LOCK_FILTERS, useLockRows, type LockRow } from "./useLockRows";
import { useLockSelection } from "./useLockSelection";

interface Props {
  /** The lock shown beside the list, on a tablet. */
  openId?: string;
  onOpen: (lockId: string) => void;
}

export function LockList({ openId, onOpen }: Props): ReactElement {
  const { size, space } = useTheme();
  const router = useRouter();

  const client = useClient();
  const list = useRef<FlashListRef<LockRow>>(null);
  const [query, setQuery] = useState("");
  const [arranging, setArranging] = useState(false);
  const listed = useLockRows(query);
  const { rows, sections, found, sort, filter } = listed;
  const ownsLocks = useClientState(({ locks }) => locks.size > 0);
  const selection = useLockSelection();
  const refresh = useAction(() => client.sync());

  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [query, sort, filter]
  );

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
            onToggle={() => listed.toggleGroup(row.key)}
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

  const actions = selection.active ? (
    <SelectingButtons selection={selection} listedIds={listedIds()} />
  ) : (
    <FleetButtons />
  );

  const listHeader = found ? (
    found.matches.length > 0 && (
      <Text variant="small" tone="muted" role="status">
        {found.approximate
          ? `No exact match. ${countOf(found.matches.length, "lock")} with a similar spelling:`
          : `${countOf(found.matches.length, "lock")} found`}
      </Text>
    )
  ) : (
    <FleetNotices />
  );

  return (
    <Screen
      title={selection.active ? `${selection.ids.length} selected` : "Locks"}
      actions={actions}
      toolbar={
        <>
          {(ownsLocks || query !== "") && (
            <Row>
              <Column grow>
                <SearchField label="Search locks" value={query} onChangeText={setQuery} />
              </Column>
              <IconButton
                icon={filter === "all" ? "funnel-outline" : "funnel"}
                tone={filter === "all" ? "text" : "accent"}
                label="Filter and sort"
                outlined
                onPress={() => setArranging(true)}
              />
              <IconButton
                icon={selection.active ? "checkbox" : "checkbox-outline"}
                tone={selection.active ? "accent" : "text"}
                label="Select"
                checked={selection.active}
                outlined
                onPress={selection.active ? selection.end : () => selection.toggle([])}
              />
            </Row>
          )}
          {filter !== "all" && (
            <Row justify="space-between">
              <Text
                variant="label"
                role="status"
              >{`${LOCK_FILTERS[filter]}: ${countOf(total, "lock")}`}</Text>
              <Button
                label="Show all"
                variant="quiet"
                compact
                onPress={() => listed.setFilter("all")}
              />
            </Row>
          )}
          <OfflineBanner />
        </>
      }
      footer={selection.active && <SelectionActions selection={selection} />}
      floating={
        !selection.active && <Fab label="Add lock" onPress={() => router.push("/add-lock")} />
      }
    >
      <CardList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        drawRow={drawRow}
        gapAfter={({ type }) => (type === "group" ? "xs" : "sm")}
        ListHeaderComponent={<Column style={{ paddingBottom: space.sm }}>{listHeader}</Column>}
        ListFooterComponent={found ? null : <RecoveryKeyOffer />}
        ListEmptyComponent={<NoLocks searching={found !== null} filtering={filter !== "all"} />}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: size.fabClearance }}
      />
      {arranging && <ArrangeDialog list={listed} onClose={() => setArranging(false)} />}
    </Screen>
  );
}
