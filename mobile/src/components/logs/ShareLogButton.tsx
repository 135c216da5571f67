import { logCsv } from "@smartlock/client";
import type { LogFilter } from "@smartlock/domain";
import { format } from "date-fns";
import type { ReactElement } from "react";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { saveTextFile } from "@/platform/files";

/** The file is built in memory. Its last row says when it was cut short. */
const MOST_EVENTS = 100_000;

async function joined(parts: AsyncIterable<string>): Promise<string> {
  let text = "";
  for await (const lines of parts) text += `${lines}\n`;
  return text;
}

interface Props {
  filter: LogFilter;
  /** The lock or group that the log is of, for the file's name. */
  subject: string;
}

export function ShareLogButton({ filter, subject }: Props): ReactElement {
  const client = useClient();
  const share = useAction(async () => {
    const name = `Log of ${subject} ${format(client.now(), "yyyy-MM-dd")}.csv`;
    await saveTextFile(name, await joined(logCsv(client, filter, MOST_EVENTS)), "text/csv");
  });
  return (
    <Button
      label="Share as CSV"
      icon="share-outline"
      variant="quiet"
      compact
      busy={share.busy}
      onPress={share.run}
    />
  );
}
