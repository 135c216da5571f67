import type { AccessView } from "@smartlock/client";

export function describeOrigin({ group, owner_name }: AccessView): string {
  return group ? `${group}, from ${owner_name}` : `From ${owner_name}`;
}
