import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useClientState } from "@/hooks/useClient";
import { useWideLayout } from "@/hooks/useLayout";
import { useTheme } from "@/themes";
import { LockList } from "./LockList";
import { LockPane } from "./LockPane";
import { RenameLockDialog } from "./RenameLock";
import { useLockRemoved } from "./useLockRemoved";

const LIST_WIDTH = 380;

/** The list of locks; on a tablet, with the chosen lock beside it. */
export function LocksHome(): ReactElement {
  const { colors } = useTheme();
  const router = useRouter();
  const [openId, setOpenId] = useState<string>();
  // The dialog is held here, since turning a tablet upright takes the pane away.
  const [renaming, setRenaming] = useState(false);
  useLockRemoved(openId ?? "");
  const ownsLocks = useClientState(({ locks }) => locks.size > 0);
  const split = useWideLayout() && ownsLocks;
  const push = (id: string): void => router.push({ pathname: "/lock/[id]", params: { id } });

  return (
    <View style={{ flex: 1, flexDirection: "row" }}>
      <View style={split ? { width: LIST_WIDTH } : { flex: 1 }}>
        <LockList openId={split ? openId : undefined} onOpen={split ? setOpenId : push} />
      </View>
      {split && (
        <View style={{ flex: 1, borderLeftWidth: 1, borderColor: colors.border }}>
          <LockPane lockId={openId} onRename={() => setRenaming(true)} />
        </View>
      )}
      {renaming && openId ? (
        <RenameLockDialog lockId={openId} onClose={() => setRenaming(false)} />
      ) : null}
    </View>
  );
}
