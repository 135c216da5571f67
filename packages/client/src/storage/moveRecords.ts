import type { Account } from "@smartlock/domain";
import { randomId } from "@smartlock/protocol";
import type { ClientPorts } from "../platform/ports";
import { Database } from "./database";
import { blankProfile, TABLE_NAMES } from "./tables";

/** No server has this epoch, so the next sync offers every record, as after a restore. */
const UNKNOWN_EPOCH = "moved";

/** For an account that a restore lost, and that was then made again under another id. */
export async function moveRecords(
  ports: Pick<ClientPorts, "storage" | "clock" | "random">,
  fromId: string,
  account: Account
): Promise<void> {
  const newId = (): string => randomId(ports.random);
  const from = new Database(ports, fromId, newId);
  const to = new Database(ports, account.id, newId);
  await Promise.all([from.load(TABLE_NAMES), to.load(TABLE_NAMES)]);
  await to.transact((tx) => {
    tx.put("profile", { ...blankProfile(account), epoch: UNKNOWN_EPOCH });
    for (const name of TABLE_NAMES) {
      const table = from.tables[name];
      for (const record of table.all()) {
        if (!tx.get(name, record.id)) tx.put(name, record, table.entry(record.id)!.op);
      }
    }
  });
  await from.erase([]);
}
