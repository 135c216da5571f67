import type { Client, ClientState, GrantView } from "@smartlock/client";
import { compact } from "es-toolkit";
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { CardList } from "@/components/lists/CardList";
import { DoorProgress } from "@/components/people/DoorProgress";
import { withoutRepeats } from "@/components/people/peopleWords";
import { usePacedFleet } from "@/components/people/usePacedFleet";
import { Chip, Column, Row, Text } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import { RecipientCard } from "./RecipientCard";

/** Grant ids. */
interface Props {
  made: string[];
  changed?: string[];
  header?: ReactNode;
}

/** Grant ids by person. Those whose access was only cancelled come last. */
async function inOrderOfArrival(
  client: Client,
  grantIds: string[]
): Promise<Map<string, string[]>> {
  const found = await client.imports.mapInSlices(grantIds, (id) => {
    const grant = client.grants.find(id);
    const at = grant?.revoked ? Number.MAX_VALUE : (grant?.valid_from ?? 0);
    return grant && { id, person_id: grant.person_id, at };
  });
  const arrivals = compact(found).sort((a, b) => a.at - b.at);
  const byPerson = new Map<string, string[]>();
  for (const { id, person_id } of arrivals)
    byPerson.set(person_id, [...(byPerson.get(person_id) ?? []), id]);
  return byPerson;
}

interface Tally {
  /** Enough to tell how far each door has got. */
  grants: GrantView[];
  /** Person ids. */
  withCode: Set<string>;
  unsent: Set<string>;
}

const emptyTally = (): Tally => ({ grants: [], withCode: new Set(), unsent: new Set() });

function useTally(all: ClientState["grants"], idsByPerson: Map<string, string[]>): Tally {
  const client = useClient();
  const [shown, setShown] = useState(emptyTally);
  useEffect(() => {
    if (idsByPerson.size === 0) return;
    const tally = emptyTally();
    function count(atLock: readonly GrantView[]): void {
      const own = atLock.filter(({ id, person_id }) => idsByPerson.get(person_id)?.includes(id));
      tally.grants.push(...withoutRepeats(own));
      for (const { person_id, revoked, shared_at } of own) {
        if (!revoked) tally.withCode.add(person_id);
        if (!revoked && !shared_at) tally.unsent.add(person_id);
      }
    }
    let isLatest = true;
    void client.imports.mapInSlices(all.values(), count).then(() => isLatest && setShown(tally));
    return () => {
      isLatest = false;
    };
  }, [client, all, idsByPerson]);
  return shown;
}

/** The people whom an import reached, those who arrive first on top, each with their code to send. */
export function SendCodes({ made, changed, header }: Props): ReactElement {
  const client = useClient();
  const { space } = useTheme();
  const fleet = usePacedFleet();
  const [onlyUnsent, setOnlyUnsent] = useState(false);
  const [idsByPerson, setIdsByPerson] = useState(new Map<string, string[]>());
  useEffect(() => {
    void inOrderOfArrival(client, made.concat(changed ?? [])).then(setIdsByPerson);
  }, [client, made, changed]);
  const { grants, withCode, unsent } = useTally(fleet.grants, idsByPerson);
  const personIds = useMemo(() => [...idsByPerson.keys()], [idsByPerson]);
  const addGrants = (personId: string, ids: string[]): void =>
    setIdsByPerson((before) => new Map(before).set(personId, before.get(personId)!.concat(ids)));

  const summary = (
    <Column style={{ paddingBottom: space.md }}>
      {header}
      {grants.length > 0 && <DoorProgress grants={grants} locks={fleet.locks} />}
      {withCode.size > 0 && (
        <Row wrap justify="space-between">
          <Text variant="strong">
            {`Code sent to ${(withCode.size - unsent.size).toLocaleString("en-US")} of ${countOf(withCode.size, "person", "people")}`}
          </Text>
          <Chip
            label={`Not sent · ${unsent.size.toLocaleString("en-US")}`}
            selected={onlyUnsent}
            onPress={() => setOnlyUnsent(!onlyUnsent)}
          />
        </Row>
      )}
    </Column>
  );
  return (
    <CardList
      ListHeaderComponent={summary}
      data={onlyUnsent ? personIds.filter((id) => unsent.has(id)) : personIds}
      keyExtractor={(id) => id}
      drawRow={(id) => (
        <RecipientCard grantIds={idsByPerson.get(id)!} onReplaced={(ids) => addGrants(id, ids)} />
      )}
    />
  );
}
