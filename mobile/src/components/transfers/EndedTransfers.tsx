import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";

export function EndedTransfers(): ReactElement {
  const news = useClientState((state) => state.transferNews);
  const dismiss = useAction(useClient().transfers.dismissNews);
  return (
    <>
      {news.map(({ ids, tone, text, lock_id }) => (
        <Banner
          key={ids[0]}
          icon="swap-horizontal"
          tone={tone}
          message={text}
          action={
            lock_id
              ? { label: "Show lock", onPress: () => router.push(`/lock/${lock_id}`) }
              : undefined
          }
          onDismiss={() => dismiss.run(ids)}
        />
      ))}
    </>
  );
}
