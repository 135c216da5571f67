import type { FlashListRef } from "@shopify/flash-list";
import { narrowed, type GrantView } from "@smartlock/client";
import { takesPeople } from "@smartlock/domain";
import { useRouter } from "expo-router";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { CardList } from "@/components/lists/CardList";
import { PastToggle } from "@/components/lists/PastToggle";
import {
  Button,
  Card,
  Column,
  Fab,
  ListRow,
  Loading,
  Screen,
  SearchField,
  Section,
  Text,
} from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTightLayout } from "@/hooks/useLayout";
import { useTheme } from "@/themes";
import { accessRows, cardKey, type AccessRow } from "./accessRows";
import { editorRoute } from "./editorRoute";
import { HolderCard } from "./HolderCard";
import { useSavedGrant } from "./savedGrant";
import { UnknownEntries } from "./UnknownEntries";
import { useRevealRow } from "./useRevealRow";
import { describeSlots, whatToGive } from "./wording";

const LONGEST_WITHOUT_SEARCH = 8;
const NO_GRANTS: readonly GrantView[] = [];

interface Props {
  lockId: string;
  /** The lock's summary, which scrolls with the list. */
  header?: ReactNode;
  footer?: ReactElement;
}

export function AccessTab({ lockId, header, footer }: Props): ReactElement {
  const { radius, shadow, size, space } = useTheme();
  const router = useRouter();
  const tight = useTightLayout();
  const list = useRef<FlashListRef<AccessRow>>(null);
  const lock = useClientState(({ locks }) => locks.get(lockId));
  const loaded = useClientState((state) => state.grantsLoaded);
  const lastSave = useSavedGrant();
  const [openId, setOpenId] = useState<string | null>(null);
  const [shownSave, setShownSave] = useState(lastSave);
  const [query, setQuery] = useState("");
  const [showPast, setShowPast] = useState(false);
  const needsPast = showPast || query !== "";
  const grants = useClientState(
    ({ grants: all }) => (needsPast ? all : narrowed(all, "current")).get(lockId) ?? NO_GRANTS
  );
  const { everyone } = useClient();
  const total = useClientState(() => everyone.countAt(lockId));
  const rows = loaded ? accessRows(grants, query, showPast, total) : [];
  const reveal = useRevealRow(list, rows);

  if (lastSave !== shownSave) {
    setShownSave(lastSave);
    const saved = grants.find(({ id }) => id === lastSave.grantId);
    if (saved) {
      setOpenId(cardKey(saved));
      reveal({ key: cardKey(saved), returning: true });
      setQuery("");
      setShowPast(showPast || saved.past);
    }
  }

  function toggle(key: string, open: boolean): void {
    setOpenId(open ? key : null);
    reveal(open ? { key, returning: false } : null);
  }

  function drawRow(row: AccessRow): ReactElement {
    switch (row.kind) {
      case "grant":
        return (
          // The key keeps a half-swiped card or a busy button from being recycled for another person.
          <HolderCard
            key={row.key}
            stays={row.stays}
            open={row.key === openId}
            onToggle={(open) => toggle(row.key, open)}
          />
        );
      case "past":
        return (
          <PastToggle label={`Past access · ${row.count}`} open={row.open} onToggle={setShowPast} />
        );
      case "no_match":
        return <Text tone="muted">Nobody here matches. Try fewer letters.</Text>;
      case "nobody":
        return (
          <Card>
            <ListRow
              icon="people-outline"
              label="No people added"
              detail={lock && whatToGive(lock)}
            />
          </Card>
        );
    }
  }

  const addPerson = (): void => router.push(editorRoute(lockId));
  // The floating button, at full width, would cover an open card's buttons.
  const add = rows.some(({ key }) => key === openId) ? (
    <Fab label="Add person" icon="person-add" onPress={addPerson} />
  ) : (
    <View style={{ borderRadius: radius.control, boxShadow: shadow.raised }}>
      <Button label="Add person" icon="add" onPress={addPerson} />
    </View>
  );
  // On a small screen it would cover the first person, so there it heads the list.
  const addInHeading = (
    <Button label="Add person" icon="add" variant="tinted" compact onPress={addPerson} />
  );
  const canAdd = loaded && lock && !lock.removing && takesPeople(lock);
  const slots = lock && lock.capacity > 0 && (
    <Text variant="caption" tone={lock.slots_used >= lock.capacity ? "warning" : "muted"}>
      {describeSlots(lock)}
    </Text>
  );

  return (
    <Screen floating={canAdd && !tight && add}>
      {/* The list scrolls up to the header, not only to the margin under it. */}
      <View style={{ flex: 1, marginTop: -space.lg }}>
        <CardList
          ref={list}
          data={rows}
          extraData={openId}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          drawRow={drawRow}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom: size.fabClearance }}
          ListEmptyComponent={<Loading label="Loading people…" />}
          ListFooterComponent={footer}
          ListHeaderComponent={
            <Column style={{ paddingTop: space.lg, paddingBottom: space.md }}>
              {header}
              <Section title="People" action={canAdd && tight ? addInHeading : slots}>
                {(total > LONGEST_WITHOUT_SEARCH || query !== "") && (
                  <SearchField label="Search people" value={query} onChangeText={setQuery} />
                )}
                {lock && <UnknownEntries lock={lock} />}
              </Section>
            </Column>
          }
        />
      </View>
    </Screen>
  );
}
