import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useLostPhone } from "./useLostPhone";

export function LostPhoneNotice(): ReactElement | null {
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
