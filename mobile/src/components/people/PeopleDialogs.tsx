import type { ReactElement } from "react";
import { useClientState } from "@/hooks/useClient";
import { OutcomeDialog } from "./actions/OutcomeDialog";
import { GroupAccessDialog } from "./groupAccess/GroupAccessDialog";

/** The dialogs that open over any screen. Each forgets its subject at sign-out. */
export function PeopleDialogs(): ReactElement | null {
  const signedIn = useClientState(({ phase }) => phase === "ready");
  if (!signedIn) return null;
  return (
    <>
      <GroupAccessDialog />
      <OutcomeDialog />
    </>
  );
}
