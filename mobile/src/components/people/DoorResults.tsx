import { awaitsLock, narrowed, statusRank, type GrantView } from "@smartlock/client";
import { compareNames } from "@smartlock/domain";
import { groupBy, partition, uniqBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";
import { GrantStatusBadge } from "@/components/grants/GrantStatusBadge";
import { Column, Divider, Row, Text, Touchable } from "@/components/ui";
import { useTheme } from "@/themes";
import { DoorProgress } from "./DoorProgress";
import { listNames } from "./peopleWords";
import { usePacedFleet } from "./usePacedFleet";

const NAMED_HOLDERS = 2;
const EXPLAINED = ["still_opens", "refused", "unconfirmed"];

const doorKey = ({ lock_id, pass_id }: GrantView): string => `${lock_id} ${pass_id}`;

interface Props {
  grantIds: string[];
  /** Grants that were there before, and were left as they are. */
  untouchedIds?: string[];
  /** Names the holders on each line, when there are several. */
  withHolders?: boolean;
  header?: ReactNode;
  /** Replaces going to the lock when a line is tapped. */
  onOpen?: (grant: GrantView) => void;
}

/** How far a change to many grants has got, live, with the doors that still wait on top. */
export function DoorResults(props: Props): ReactElement {
  const { grantIds, untouchedIds = [], withHolders, header } = props;
  const { onOpen = (grant) => router.push(`/lock/${grant.lock_id}`) } = props;
  const { space } = useTheme();
  const { locks, grants: all } = usePacedFleet();
  const wanted = new Set(grantIds);
  const untouched = new Set(untouchedIds);
  const nameOf = (grant: GrantView): string => locks.get(grant.lock_id)?.name ?? "";
  const byName = [...locks.values()].sort((a, b) => compareNames(a.name, b.name));
  const among = (lists: typeof all): GrantView[] =>
    byName.flatMap((lock) => lists.get(lock.id)?.filter(({ id }) => wanted.has(id)) ?? []);
  const current = among(narrowed(all, "current"));
  const named = current.length === wanted.size ? current : among(all);
  const withCode = new Set(
    named.filter(({ instant, revoked }) => instant && !revoked).map(doorKey)
  );
  const isReplaced = (grant: GrantView): boolean => grant.revoked && withCode.has(doorKey(grant));
  const [waiting, settled] = partition(
    named.filter((grant) => grant.still_opens || !isReplaced(grant)),
    awaitsLock
  );
  const grants = [...waiting.sort((a, b) => statusRank(a) - statusRank(b)), ...settled];
  const lines = Object.values(
    groupBy(grants, ({ id, lock_id, status }) =>
      [lock_id, status.kind, status.label, untouched.has(id)].join()
    )
  );

  const summary = (
    <Column style={{ paddingBottom: space.sm }}>
      {header}
      <DoorProgress grants={grants} locks={locks} />
    </Column>
  );

  return (
    <FlatList
      data={lines}
      keyExtractor={([first]) => first!.id}
      ListHeaderComponent={summary}
      ItemSeparatorComponent={Divider}
      initialNumToRender={15}
      windowSize={5}
      renderItem={({ item: alike }) => {
        const grant = alike[0]!;
        const { status } = grant;
        const isExplained =
          EXPLAINED.includes(status.kind) &&
          alike.every((one) => one.status.detail === status.detail);
        const detail = [
          locks.get(grant.lock_id)?.group,
          withHolders &&
            listNames(
              uniqBy(alike, (one) => one.person_id).map((one) => one.holder_name),
              NAMED_HOLDERS
            ),
          isReplaced(grant) && "Their old code",
          untouched.has(grant.id) && "Already had access, left as it is",
        ]
          .filter(Boolean)
          .join(" · ");
        return (
          <Touchable onPress={() => onOpen(grant)} style={{ paddingVertical: space.md }}>
            <Row wrap justify="space-between">
              <Column gap="none" style={{ flexGrow: 1, flexBasis: "45%" }}>
                <Text variant="strong">{nameOf(grant)}</Text>
                {detail !== "" && (
                  <Text variant="small" tone="muted">
                    {detail}
                  </Text>
                )}
              </Column>
              <Row style={{ maxWidth: "100%" }}>
                <GrantStatusBadge
                  status={
                    status.kind === "still_opens" ? { ...status, label: "Still opens" } : status
                  }
                />
              </Row>
            </Row>
            {isExplained && (
              <Text variant="small" tone="secondary">
                {status.detail}
              </Text>
            )}
          </Touchable>
        );
      }}
    />
  );
}
