import { describeLockLimits } from "@smartlock/client";
import type { Method } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { toDraft, type ScheduleValues } from "./scheduleValues";

interface Props {
  lockIds: string[];
  methods: Method[];
  schedule: ScheduleValues;
  personId: string | undefined;
}

/** What the chosen locks will not do with the form as it stands. */
export function LockLimits({ lockIds, methods, schedule, personId }: Props): ReactElement | null {
  const client = useClient();
  const access = { lock_ids: lockIds, methods, schedule: toDraft(schedule), person_id: personId };
  const message = useClientState((state) =>
    describeLockLimits(state, access, client.now()).join(" ")
  );
  return message ? <Banner tone="warning" message={message} /> : null;
}
