import type { LowBatteryNotice } from "@smartlock/client";
import { usePageSurfaces } from "./pageSurfaces";

export async function notify(notice: LowBatteryNotice): Promise<boolean> {
  usePageSurfaces.setState(({ notices }) => ({
    notices: [...notices.filter(({ lock_id }) => lock_id !== notice.lock_id), notice],
  }));
  return true;
}

export async function clearNotices(): Promise<void> {
  usePageSurfaces.setState({ notices: [] });
}
