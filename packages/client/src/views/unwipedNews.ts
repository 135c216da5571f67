import { firstFew } from "@smartlock/domain";
import type { StorageContext } from "../storage/context";
import type { TransferNews } from "./state";

const NAMES_SHOWN = 10;

export function unwipedNews({ db }: StorageContext): TransferNews[] {
  const locks = db.tables.unwiped.all().filter(({ id }) => !db.tables.dismissedNews.get(id));
  if (locks.length === 0) return [];
  const names = firstFew(
    locks.map(({ name }) => name),
    NAMES_SHOWN
  );
  const text = `${names} left this account without confirming the wipe, as after "Forget anyway" on another device. Such a lock keeps its codes until it is reset.`;
  return [{ ids: locks.map(({ id }) => id), tone: "danger", text, lock_id: null }];
}
