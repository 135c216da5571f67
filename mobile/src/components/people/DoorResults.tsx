import { awaitsLock, statusRank, type GrantView } from "@smartlock/client";
import { compareNames } from "@smartlock/domain";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";
import { GrantStatusBadge } from "@/components/grants/GrantStatusBadge";
import {
  Banner,
  Button,
  Column,
  Divider,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from "@/components/ui";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import { doorProgress, waitingNotes } from "./peopleWords";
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
  const client = useClient();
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
  const { confirmed, total } = doorProgress(grants);
  const failed = new Set(grants.filter(({ status }) => status.canRetry).map((g) => g.lock_id));
  const retry = useAction(() => Promise.all([...failed].map((id) => client.locks.retry(id))));

  const summary = (
    <Column style={{ paddingBottom: space.sm }}>
      {header}
      <Column gap="sm" role="status">
        <Text variant="strong">{`Confirmed by ${confirmed.toLocaleString("en-US")} of ${countOf(total, "lock")}`}</Text>
        <ProgressBar
          label="Locks that have confirmed"
          value={confirmed}
          max={total}
          tone={confirmed === total ? "success" : "accent"}
        />
      </Column>
      {waiting.some(({ lock_id }) => locks.get(lock_id)?.unlock.via === null) && (
        <BluetoothOffer purpose="to send this to the locks near you" />
      )}
      {waitingNotes(grants, locks).map((note) => (
        <Banner key={note.title} {...note} />
      ))}
      {failed.size > 0 && (
        <Button
          label={`Retry ${countOf(failed.size, "lock")}`}
          variant="tinted"
          compact
          busy={retry.busy}
          onPress={retry.run}
        />
      )}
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
