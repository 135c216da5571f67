import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GrantEditor } from "@/components/grants/GrantEditor";

export default function GrantRoute(): ReactElement {
  const { id, grant, person } = useLocalSearchParams<{
    id: string;
    grant?: string;
    person?: string;
  }>();
  return <GrantEditor lockId={id} grantId={grant} personId={person} />;
}
