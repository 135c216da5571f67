import type { LockView } from "@smartlock/client";
import { UNGROUPED } from "@smartlock/domain";
import { xor } from "es-toolkit";
import { useDeferredValue, useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { Checkbox, Column, EmptyState, IconButton, Row, SearchField } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import { choiceRows, type ChoiceRow } from "./lockChoices";

// With more locks than this, groups start closed, so that whole sites are in view.
const MOST_SHOWN_OPEN = 24;

interface Props {
  chosen: ReadonlySet<string>;
  onChange: (chosen: ReadonlySet<string>) => void;
  /** A whole group was ticked or unticked, which `onChange` cannot tell from each of its locks. */
  onChooseGroup?: (groupId: string, on: boolean) => void;
  /** Shown under a lock's name. */
  noteOf?: (lock: LockView) => string | undefined;
}

/** Picks locks one by one or by the group. It scrolls itself and fills its parent. */
export function LockChooser({ chosen, onChange, onChooseGroup, noteOf }: Props): ReactElement {
  const { colors, radius, space } = useTheme();
  const owned = useClientState((state) => state.locks);
  const groups = useClientState((state) => state.groups);
  const [query, setQuery] = useState("");
  const [flipped, setFlipped] = useState<string[]>([]);
  // eslint-disable-next-line no-restricted-syntax -- it is the list's subject
  const wanted = useDeferredValue(query);
  const locks = [...owned.values()].filter((lock) => !lock.removing);
  const startOpen = locks.length <= MOST_SHOWN_OPEN || groups.length === 0;
  const rows = choiceRows(locks, groups, wanted, (id) => flipped.includes(id) !== startOpen);

  function choose(lockIds: string[], on: boolean): void {
    const next = new Set(chosen);
    for (const id of lockIds) next[on ? "add" : "delete"](id);
    onChange(next);
  }

  function drawRow(row: ChoiceRow): ReactElement {
    if (row.kind === "lock") {
      return (
        <Column style={{ paddingLeft: space.xxl + space.lg }}>
          <Checkbox
            label={row.lock.name}
            detail={noteOf?.(row.lock)}
            checked={chosen.has(row.id)}
            onChange={(on) => choose([row.id], on)}
          />
        </Column>
      );
    }
    const total = countOf(row.lockIds.length, wanted.trim() ? "listed lock" : "lock");
    const picked = row.lockIds.filter((id) => chosen.has(id)).length;
    return (
      <Row
        style={{
          paddingVertical: space.xs,
          paddingLeft: space.md,
          paddingRight: space.xs,
          borderRadius: radius.card,
          borderWidth: 1,
          borderColor: picked > 0 ? colors.accent : colors.border,
          backgroundColor: colors.card,
        }}
      >
        <Column grow>
          <Checkbox
            label={row.name}
            detail={picked > 0 ? `${picked} of ${total} chosen` : total}
            checked={picked === row.lockIds.length}
            onChange={(on) => {
              choose(row.lockIds, on);
              if (wanted.trim() === "" && row.id !== UNGROUPED) onChooseGroup?.(row.id, on);
            }}
          />
        </Column>
        {wanted.trim() === "" && (
          <IconButton
            icon={row.open ? "chevron-up" : "chevron-down"}
            label={`${row.open ? "Hide" : "Show"} the locks of ${row.name}`}
            onPress={() => setFlipped(xor(flipped, [row.id]))}
          />
        )}
      </Row>
    );
  }

  return (
    <Column grow>
      <SearchField label="Search locks" value={query} onChangeText={setQuery} />
      <CardList
        subject={wanted}
        data={rows}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        drawRow={drawRow}
        gapAfter={({ kind }) => (kind === "group" ? "sm" : "xs")}
        ListEmptyComponent={
          <EmptyState icon="search" title="No locks match" message="Try fewer letters." />
        }
      />
    </Column>
  );
}
