import type { GrantView } from "@smartlock/client";
import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { MaskedPin } from "@/components/grants/MaskedPin";
import { useClient, useClientState } from "@/hooks/useClient";
import { nameLocks } from "./peopleWords";

interface Props {
  grants: GrantView[];
  /** For where the person's own PIN is shown already. */
  withoutOwn?: boolean;
}

/** Each PIN of one person's grants. Doors differ by an instant code, or a PIN from a transfer. */
export function PinsAtDoors({ grants, withoutOwn }: Props): ReactElement[] {
  // The compiler would keep a PIN for as long as the id is the same, even once it is replaced.
  "use no memo";
  const client = useClient();
  const locks = useClientState((state) => state.locks);
  const own = withoutOwn && grants[0] && client.people.pinOf(grants[0].person_id);
  const doors = grants.flatMap(({ id, lock_id, revoked }) => {
    const pin = revoked ? null : client.grants.pinOf(id);
    return pin && pin !== own ? [{ lock_id, pin }] : [];
  });
  const pins = uniq(doors.map(({ pin }) => pin));
  return pins.map((pin) => {
    const lockIds = doors.flatMap((door) => (door.pin === pin ? door.lock_id : []));
    const label = withoutOwn || pins.length > 1 ? `PIN at ${nameLocks(lockIds, locks)}` : undefined;
    return <MaskedPin key={pin} pin={pin} label={label} />;
  });
}
