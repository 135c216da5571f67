import { useEffect, useState, type ComponentProps, type ReactNode } from "react";
import { Loading, Screen } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { reportError } from "@/platform/crashReports";

type Props = Pick<ComponentProps<typeof Screen>, "title" | "back" | "children">;

/** Wraps a screen that goes through all people, past guests included, and stands in while they load. */
export function WithEveryone({ children, ...heading }: Props): ReactNode {
  const { everyone } = useClient();
  const canLoad = useClientState((state) => state.grantsLoaded);
  const [isLoaded, setLoaded] = useState(everyone.isLoaded);

  useEffect(() => {
    if (isLoaded || !canLoad) return;
    void everyone
      .load()
      .catch(reportError)
      .then(() => setLoaded(true));
  }, [everyone, isLoaded, canLoad]);

  if (isLoaded) return children;
  return (
    <Screen {...heading}>
      <Loading label="Loading people…" />
    </Screen>
  );
}
