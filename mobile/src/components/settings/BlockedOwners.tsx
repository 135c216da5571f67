import type { BlockedOwner } from "@smartlock/domain";
import { useEffect, useState, type ReactElement } from "react";
import { Banner, Button, ListRow, Spinner, Text, useToast } from "@/components/ui";
import { asRefusal, useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export function BlockedOwners(): ReactElement {
  const { blocks } = useClient();
  const toast = useToast();
  const [owners, setOwners] = useState<BlockedOwner[] | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    if (!problem) blocks.list().then(setOwners, (error) => setProblem(asRefusal(error).message));
  }, [blocks, problem]);

  const unblock = useAction(async ({ id, name }: BlockedOwner) => {
    await blocks.unblock(id);
    setOwners((listed) => listed && listed.filter((owner) => owner.id !== id));
    toast(`${name} is unblocked`);
  });

  if (problem) {
    const retry = { label: "Try again", onPress: () => setProblem(null) };
    return <Banner tone="danger" message={problem} action={retry} />;
  }
  if (!owners) return <Spinner label="Loading blocked owners" />;
  if (owners.length === 0) {
    return (
      <Text tone="secondary">
        Nobody is blocked. To block someone, open the menu of their door in My access.
      </Text>
    );
  }
  return (
    <>
      {owners.map((owner) => (
        <ListRow
          key={owner.id}
          label={owner.name}
          trailing={
            <Button
              label="Unblock"
              spokenLabel={`Unblock ${owner.name}`}
              variant="outline"
              compact
              disabled={unblock.busy}
              onPress={() => unblock.run(owner)}
            />
          }
        />
      ))}
    </>
  );
}
