import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { Button, EmptyState, Screen, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useLoaded } from "@/hooks/useLoaded";
import { useTheme } from "@/themes";
import { AskHelperDialog } from "./AskHelperDialog";
import { HelperCard } from "./HelperCard";

const WHAT_A_HELPER_DOES =
  "A helper’s phone updates a group’s locks as they walk past. They open no door, and see no people or PINs.";

export function HelpersScreen(): ReactElement {
  const { space } = useTheme();
  const router = useRouter();
  const helpers = useClientState((state) => state.helpers);
  const hasGroups = useClientState((state) => state.groups.length > 0);
  const loaded = useLoaded();
  const [asking, setAsking] = useState(false);

  return (
    <Screen
      back
      title="Helpers"
      footer={
        hasGroups ? (
          <Button label="Ask a helper" icon="walk" onPress={() => setAsking(true)} />
        ) : (
          loaded && <Button label="Make a group first" onPress={() => router.navigate("/groups")} />
        )
      }
    >
      <OfflineBanner />
      {helpers.length > 0 ? (
        <CardList
          data={helpers}
          keyExtractor={({ id }) => id}
          drawRow={(helper) => <HelperCard helper={helper} />}
          ListHeaderComponent={
            <Text variant="small" tone="secondary" style={{ paddingBottom: space.md }}>
              {WHAT_A_HELPER_DOES}
            </Text>
          }
        />
      ) : (
        <OnceLoaded what="your helpers">
          <EmptyState icon="walk-outline" title="No helpers yet" message={WHAT_A_HELPER_DOES} />
        </OnceLoaded>
      )}
      {asking && <AskHelperDialog onClose={() => setAsking(false)} />}
    </Screen>
  );
}
