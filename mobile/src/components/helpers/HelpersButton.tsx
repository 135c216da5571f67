import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";

export function HelpersButton(): ReactElement {
  const router = useRouter();
  return (
    <IconButton icon="walk" label="Helpers" outlined onPress={() => router.push("/helpers")} />
  );
}
