import type { Client } from "@smartlock/client";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { AppState, Platform } from "react-native";
import { ChooseServer } from "@/components/shell/ChooseServer";
import { StartFailure } from "@/components/shell/StartFailure";
import { Loading, Screen } from "@/components/ui";
import { ClientContext, useClient, useClientState } from "@/hooks/useClient";
import { useServerAddress } from "@/hooks/useServerAddress";
import { reportError, setCrashAccount } from "@/platform/crashReports";
import { clearNotices } from "@/platform/notifications";
import { openClient } from "@/platform/openClient";
import { useOverlays } from "@/stores/overlayStore";

/** One client stops writing before the next one reads. */
let previousStopped: Promise<unknown> = Promise.resolve();

export function DataProvider({ children }: PropsWithChildren): ReactElement {
  const { address } = useServerAddress();
  const [attempt, setAttempt] = useState(0);
  if (!address) return <ChooseServer />;
  return (
    <Connected
      key={`${address} ${attempt}`}
      server={address}
      onRetry={() => setAttempt(attempt + 1)}
    >
      {children}
    </Connected>
  );
}

type Props = PropsWithChildren<{ server: string; onRetry: () => void }>;

function Connected({ server, onRetry, children }: Props): ReactElement {
  const [client, setClient] = useState<Client | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    const opening = previousStopped.then(() => openClient(server));
    opening
      .then((opened) => {
        setClient(opened);
        return opened.start();
      })
      .catch((error: unknown) => {
        reportError(error);
        setFailure({ error });
      });
    return () => {
      previousStopped = opening.then((opened) => opened.stop()).catch(reportError);
    };
  }, [server]);

  if (failure) return <StartFailure error={failure.error} onRetry={onRetry} />;
  if (!client) return <Starting />;
  return (
    <ClientContext value={client}>
      <SessionGate onRetry={onRetry}>{children}</SessionGate>
    </ClientContext>
  );
}

function SessionGate({ onRetry, children }: Omit<Props, "server">): ReactNode {
  const client = useClient();
  const phase = useClientState((state) => state.phase);
  const storageProblem = useClientState((state) => state.storageProblem);
  const accountId = useClientState((state) => state.account?.id ?? null);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      // A hidden tab goes on working: in the demo, its user is at the simulator's tab.
      if (state === "background" && Platform.OS !== "web") client.setForeground(false);
      if (state === "active") client.setForeground(true);
    });
    return () => subscription.remove();
  }, [client]);

  useEffect(() => setCrashAccount(accountId), [accountId]);

  useEffect(() => {
    if (phase !== "signed_out") return;
    useOverlays.getState().question?.answer(false);
    clearNotices().catch(reportError);
  }, [phase]);

  if (phase === "loading") return <Starting />;
  if (phase !== "unreadable") return children;
  return <StartFailure storageProblem={storageProblem} onRetry={onRetry} />;
}

function Starting(): ReactElement {
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
