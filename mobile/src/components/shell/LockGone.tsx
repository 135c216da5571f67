import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { OnceLoaded } from "./OnceLoaded";

export function LockGone({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title} back>
      <OnceLoaded what="this lock">
        <EmptyState
          icon="lock-closed-outline"
          title="This lock is not in your account"
          action={{ label: "Go to Locks", onPress: () => router.dismissTo("/") }}
        />
      </OnceLoaded>
    </Screen>
  );
}
