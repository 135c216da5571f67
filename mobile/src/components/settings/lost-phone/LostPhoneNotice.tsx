import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useLostPhone } from "./useLostPhone";

export function LostPhoneNotice(): ReactElement | null {
  const hasLostPhone = useClientState(({ account }) => !!account?.key_replaced_at);
  return hasLostPhone ? <WhatRemains /> : null;
}

function WhatRemains(): ReactElement | null {
  const remaining = useLostPhone()?.remaining;
  if (!remaining) return null;
  return (
    <Banner
      tone="warning"
      title="Lost phone"
      message={remaining}
      action={{ label: "Continue", onPress: () => router.push("/lost-phone?resume=1") }}
    />
  );
}
