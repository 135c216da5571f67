import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LastTries } from "@/components/logs/LastTries";
import { PersonScreen } from "@/components/people/person/PersonScreen";

export default function PersonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen personId={id} tries={<LastTries personId={id} />} />;
}
