import { awaitsLock, statusRank, type GrantView } from "@smartlock/client";
import { compareNames } from "@smartlock/domain";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";
import { GrantStatusBadge } from "@/components/grants/GrantStatusBadge";
import { Column, Divider, Row, Text, Touchable } from "@/components/ui";
import { useTheme } from "@/themes";
import { DoorProgress } from "./DoorProgress";
import { usePacedFleet } from "./usePacedFleet";

interface Props {
  grantIds: string[];
  /** Grants that were there before, and were left as they are. */
  untouchedIds?: string[];
  /** Names the holder on each line, when there are several. */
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
  const [waiting, settled] = partition(
    [...locks.values()]
      .sort((a, b) => compareNames(a.name, b.name))
      .flatMap((lock) => all.get(lock.id)?.filter(({ id }) => wanted.has(id)) ?? []),
    awaitsLock
  );
  const grants = [...waiting.sort((a, b) => statusRank(a) - statusRank(b)), ...settled];

  const summary = (
    <Column style={{ paddingBottom: space.sm }}>
      {header}
      <DoorProgress grants={grants} locks={locks} />
    </Column>
  );

  return (
    <FlatList
      data={grants}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={summary}
      ItemSeparatorComponent={Divider}
      initialNumToRender={15}
      windowSize={5}
      renderItem={({ item: grant }) => {
        const { status } = grant;
        const detail = [
          withHolders && grant.holder_name,
          locks.get(grant.lock_id)?.group,
          untouched.has(grant.id) && "Already had access, left as it is",
          ["refused", "unconfirmed"].includes(status.kind) && status.detail,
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
          </Touchable>
        );
      }}
    />
  );
}
