import type { PeopleFilter, PeopleOrder } from "@smartlock/client";
import { omit, partition } from "es-toolkit";
import type { ReactElement } from "react";
import { Chip, Dialog, Row, Section } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

const STATES: Record<Required<PeopleFilter>["state"], string> = {
  active: "Active",
  upcoming: "Starts later",
  paused: "Paused",
  waiting: "Waiting for a door",
  expired: "Expired",
  revoked: "Revoked",
};

export const PEOPLE_ORDERS: [PeopleOrder, string][] = [
  ["name", "Name"],
  ["attention", "Needs attention first"],
  ["ending", "Ending soonest"],
  ["doors", "Most locks"],
  ["newest", "Newest access"],
];

interface Choice {
  part: keyof PeopleFilter;
  value: string | true;
  label: string;
}

function useChoices(): Choice[] {
  const groups = useClientState((state) => state.groups);
  return [
    ...Object.entries(STATES).map(([value, label]): Choice => ({ part: "state", value, label })),
    { part: "code_not_sent", value: true, label: "Code not sent" },
    ...groups.map(({ id, name }): Choice => ({ part: "group_id", value: id, label: name })),
  ];
}

interface Props {
  filter: PeopleFilter;
  onFilter: (filter: PeopleFilter) => void;
}

export function ActiveFilters({ filter, onFilter }: Props): ReactElement | null {
  const choices = useChoices();
  const parts = Object.keys(filter) as Choice["part"][];
  if (parts.length === 0) return null;
  const labelOf = (part: Choice["part"]): string =>
    choices.find(({ value }) => value === filter[part])?.label ?? "Deleted group";
  return (
    <Row wrap>
      {parts.map((part) => (
        <Chip
          key={part}
          label={labelOf(part)}
          spokenLabel={`Only ${labelOf(part)}`}
          icon="close"
          selected
          onPress={() => onFilter(omit(filter, [part]))}
        />
      ))}
    </Row>
  );
}

interface DialogProps extends Props {
  order: PeopleOrder;
  onOrder: (order: PeopleOrder) => void;
  onClose: () => void;
}

export function FilterDialog({
  filter,
  onFilter,
  order,
  onOrder,
  onClose,
}: DialogProps): ReactElement {
  const [groups, states] = partition(useChoices(), ({ part }) => part === "group_id");

  function chip(label: string, selected: boolean, choose: () => void): ReactElement {
    return (
      <Chip
        key={label}
        label={label}
        selected={selected}
        onPress={() => {
          choose();
          onClose();
        }}
      />
    );
  }

  function filterChip({ part, value, label }: Choice): ReactElement {
    const on = filter[part] === value;
    return chip(label, on, () =>
      onFilter(on ? omit(filter, [part]) : { ...filter, [part]: value })
    );
  }

  return (
    <Dialog title="Filter and sort" onClose={onClose}>
      <Section title="Show only">
        <Row wrap>{states.map(filterChip)}</Row>
      </Section>
      {groups.length > 0 && (
        <Section title="With access in">
          <Row wrap>{groups.map(filterChip)}</Row>
        </Section>
      )}
      <Section title="Sort by">
        <Row wrap>
          {PEOPLE_ORDERS.map(([value, label]) =>
            chip(label, value === order, () => onOrder(value))
          )}
        </Row>
      </Section>
    </Dialog>
  );
}
