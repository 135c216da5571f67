import type { LockFilter, LockSort } from "@smartlock/client";
import type { ReactElement } from "react";
import { Button, Chip, Dialog, Row, Section } from "@/components/ui";
import { LOCK_FILTERS, LOCK_SORTS, type LockRows } from "./useLockRows";

interface Props {
  list: LockRows;
  onClose: () => void;
}

export function ArrangeDialog({ list, onClose }: Props): ReactElement {
  function chips<Value extends string>(
    labels: Record<Value, string>,
    chosen: Value,
    choose: (value: Value) => void
  ): ReactElement {
    return (
      <Row wrap>
        {(Object.keys(labels) as Value[]).map((value) => (
          <Chip
            key={value}
            label={labels[value]}
            selected={value === chosen}
            onPress={() => {
              choose(value);
              onClose();
            }}
          />
        ))}
      </Row>
    );
  }
  return (
    <Dialog title="Filter and sort" onClose={onClose}>
      <Section title="Show">{chips<LockFilter>(LOCK_FILTERS, list.filter, list.setFilter)}</Section>
      <Section title="Sort by">{chips<LockSort>(LOCK_SORTS, list.sort, list.setSort)}</Section>
      {list.sections.length > 1 && !list.found && (
        <Button
          label={list.allClosed ? "Expand all groups" : "Collapse all groups"}
          icon={list.allClosed ? "chevron-expand" : "chevron-collapse"}
          variant="quiet"
          onPress={() => {
            list.toggleAllGroups();
            onClose();
          }}
        />
      )}
    </Dialog>
  );
}
