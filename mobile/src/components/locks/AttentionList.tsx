import { walkingList, type Concern, type LockView, type WalkingRound } from "@smartlock/client";
import { UNGROUPED } from "@smartlock/domain";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { WalkingAdvice } from "@/components/helpers/WalkingAdvice";
import { CardList } from "@/components/lists/CardList";
import { GroupAccessNotice } from "@/components/people/groupAccess/GroupAccessNotice";
import { useGroupDifferences } from "@/components/people/groupAccess/useGroupDifferences";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import {
  Button,
  Chip,
  Column,
  EmptyState,
  OptionPicker,
  Row,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import { AttentionCard } from "./AttentionCard";

const EVERY_GROUP = "all";

const TITLES: Record<Concern, string> = {
  exposed: "Access not ended yet",
  open: "Left open",
  behind: "Changes not on the lock",
  upkeep: "Upkeep",
};

type Line = { key: string } & (
  | { type: "concern"; title: string; count: number }
  | { type: "group"; name: string }
  | { type: "lock"; lock: LockView }
);

function toLines(rounds: WalkingRound[], groupId: string | null): Line[] {
  return rounds.flatMap(({ concern, stops: all }): Line[] => {
    const stops = all.filter((stop) => groupId === EVERY_GROUP || stop.groupId === groupId);
    if (stops.length === 0) return [];
    const count = sumBy(stops, ({ locks }) => locks.length);
    return [
      { type: "concern", key: concern, title: TITLES[concern], count },
      ...stops.flatMap(({ groupId, name, locks }): Line[] => [
        { type: "group", key: `${concern} ${groupId}`, name },
        ...locks.map((lock): Line => ({ type: "lock", key: lock.id, lock })),
      ]),
    ];
  });
}

function AttentionLine({ line }: { line: Line }): ReactElement {
  const { space } = useTheme();
  if (line.type === "lock") return <AttentionCard lock={line.lock} />;
  if (line.type === "group") return <Section title={line.name} />;
  return (
    <Row justify="space-between" align="baseline" style={{ paddingTop: space.lg }}>
      <Text variant="subheading" role="heading" aria-level={2}>
        {line.title}
      </Text>
      <Text variant="small" tone="muted" style={{ flexShrink: 0 }}>
        {countOf(line.count, "lock")}
      </Text>
    </Row>
  );
}

export function AttentionList(): ReactElement {
  const { space } = useTheme();
  const router = useRouter();
  const client = useClient();
  const fleet = useClientState(({ locks, groups }) => ({ locks, groups }));

  const [chosenId, setChosenId] = useState<string | null>(EVERY_GROUP);
  const [choosing, setChoosing] = useState(false);
  const refresh = useAction(() => client.sync());

  const everywhere = { value: EVERY_GROUP, label: "All groups" };
  const options = [
    everywhere,
    ...fleet.groups.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: UNGROUPED },
  ];
  const chosen = options.find(({ value }) => value === chosenId) ?? everywhere;
  const filtered = chosen.value !== EVERY_GROUP;
  const lines = useMemo(() => toLines(walkingList(fleet), chosen.value), [fleet, chosen.value]);
  const differences = useGroupDifferences().filter(
    ({ lock_id }) => !filtered || fleet.locks.get(lock_id)?.group_id === chosen.value
  );

  return (
    <Screen back title="Needs attention">
      <CardList
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        drawRow={(line) => <AttentionLine line={line} />}
        gapAfter={({ type }) => (type === "concern" ? "xs" : "sm")}
        ListHeaderComponent={
          <Column>
            <OfflineBanner />
            <GroupAccessNotice differences={differences} />
            {lines.length > 0 && <WalkingAdvice />}
            {fleet.groups.length > 0 && (lines.length > 0 || filtered) && (
              <Row wrap justify="space-between">
                <Chip
                  menu
                  icon="folder-outline"
                  label={chosen.label}
                  selected={filtered}
                  onPress={() => setChoosing(true)}
                />
                <Button
                  label="Ask a helper"
                  icon="walk"
                  variant="quiet"
                  compact
                  onPress={() => router.push("/helpers")}
                />
              </Row>
            )}
          </Column>
        }
        ListEmptyComponent={
          differences.length > 0 ? null : (
            <OnceLoaded what="your locks">
              <EmptyState
                icon="checkmark-circle-outline"
                tone="success"
                title={
                  filtered
                    ? `Nothing needs attention in ${chosen.label}`
                    : "Nothing needs attention"
                }
                message="Unconfirmed changes, doors left open, offline locks and low batteries are listed here."
              />
            </OnceLoaded>
          )
        }
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: space.xl }}
      />
      <OptionPicker
        visible={choosing}
        title="Show group"
        options={options}
        value={chosen.value}
        onChange={setChosenId}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}
