import type { PeopleFilter } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { Chip, OptionPicker, Row, type Option } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

const STATES: Option<PeopleFilter["state"]>[] = [
  { value: "active", label: "Active" },
  { value: "upcoming", label: "Starts later" },
  { value: "paused", label: "Paused" },
  { value: "waiting", label: "Waiting", detail: "A door has yet to confirm a change" },
  { value: "expired", label: "Expired" },
  { value: "revoked", label: "Revoked" },
];

interface MenuProps<Value> {
  name: string;
  any: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Menu<Value>({ name, any, options, value, onChange }: MenuProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        menu
        label={chosen?.label ?? name}
        spokenLabel={`${name}: ${chosen?.label ?? any}`}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <OptionPicker<Value | null>
        visible={open}
        title={name}
        options={[{ value: null, label: any }, ...options]}
        value={value ?? null}
        onChange={(picked) => onChange(picked ?? undefined)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

interface Props {
  filter: PeopleFilter;
  onChange: (filter: PeopleFilter) => void;
}

export function PeopleFilters({ filter, onChange }: Props): ReactElement {
  const groups = useClientState((state) => state.groups);
  return (
    <Row wrap>
      <Menu
        name="State"
        any="Any state"
        options={STATES}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
      />
      {(groups.length > 0 || filter.group_id !== undefined) && (
        <Menu
          name="Group"
          any="All groups"
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.group_id}
          onChange={(group_id) => onChange({ ...filter, group_id })}
        />
      )}
      <Chip
        label="Code not sent"
        selected={filter.code_not_sent ?? false}
        onPress={() => onChange({ ...filter, code_not_sent: !filter.code_not_sent })}
      />
    </Row>
  );
}
