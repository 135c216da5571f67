import { countCharacters, foldName, NAME_LIMITS, UNGROUPED } from "@smartlock/domain";
import type { ComponentProps, ReactElement } from "react";
import { TextField } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

interface Props extends Omit<ComponentProps<typeof TextField>, "label"> {
  value: string;
  /** The lock being named, if it is in the account already. */
  lockId?: string;
}

const folded = new WeakMap<object, string>();

function foldedName(lock: { name: string }): string {
  const name = folded.get(lock) ?? foldName(lock.name);
  folded.set(lock, name);
  return name;
}

/** Two locks may share a name, as two sites' front doors do, so that is a hint and no error. */
export function LockNameField({ lockId, hint, ...input }: Props): ReactElement {
  const typed = foldName(input.value);
  const twinGroup = useClientState(({ locks }) => {
    const twin = [...locks.values()].find((it) => it.id !== lockId && foldedName(it) === typed);
    return twin && (twin.group ?? UNGROUPED);
  });
  return (
    <TextField
      label="Name"
      counter={{ count: countCharacters(input.value.trim()), max: NAME_LIMITS.lock }}
      hint={twinGroup ? `Another lock in “${twinGroup}” already has this name.` : hint}
      autoCapitalize="sentences"
      autoCorrect={false}
      enterKeyHint="done"
      {...input}
    />
  );
}
