import type { GrantView } from "@smartlock/client";
import { groupBy, sortBy } from "es-toolkit";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { CardList } from "@/components/lists/CardList";
import { DoorProgress } from "@/components/people/DoorProgress";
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

/** The people whom an import reached, those who arrive first on top, each with their code to send. */
export function SendCodes({ made, changed, header }: Props): ReactElement {
  const client = useClient();
  const { space } = useTheme();
  const fleet = usePacedFleet();
  const [onlyUnsent, setOnlyUnsent] = useState(false);
  const [instantCodes, setInstantCodes] = useState<string[]>([]);
  const { grantIds, people } = useMemo(() => {
    const saved = made
      .concat(changed ?? [], instantCodes)
      .flatMap((id) => client.grants.find(id) ?? []);
    const start = ({ revoked, valid_from }: GrantView): number =>
      revoked ? Infinity : (valid_from ?? 0);
    return {
      grantIds: new Set(saved.map(({ id }) => id)),
      people: Object.values(
        groupBy(sortBy(saved, [start, "holder_name"]), ({ person_id }) => person_id)
      ),
    };
  }, [client, made, changed, instantCodes]);
  const { grants, withCode, unsent } = useMemo(() => {
    const all = [...fleet.grants.values()].flatMap((atLock) =>
      atLock.filter(({ id }) => grantIds.has(id))
    );
    const standing = all.filter(({ revoked }) => !revoked);
    const peopleOf = (some: GrantView[]): Set<string> =>
      new Set(some.map(({ person_id }) => person_id));
    return {
      grants: all,
      withCode: peopleOf(standing),
      unsent: peopleOf(standing.filter(({ shared_at }) => !shared_at)),
    };
  }, [fleet, grantIds]);

  const summary = (
    <Column style={{ paddingBottom: space.md }}>
      {header}
      <DoorProgress grants={grants} locks={fleet.locks} />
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
      data={onlyUnsent ? people.filter((own) => unsent.has(own[0]!.person_id)) : people}
      keyExtractor={(own) => own[0]!.person_id}
      drawRow={(own) => (
        <RecipientCard
          grantIds={own.map(({ id }) => id)}
          onReplaced={(ids) => setInstantCodes((before) => [...before, ...ids])}
        />
      )}
    />
  );
}
