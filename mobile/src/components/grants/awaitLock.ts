import type { Client, GrantView } from "@smartlock/client";

const PATIENCE_MS = 4000;

/**
 * The grant once its lock has answered the latest change. If the lock cannot be reached, or is
 * slow, it is the grant as it stands, and delivery goes on in the background.
 */
export function awaitLock(client: Client, grantId: string): Promise<GrantView | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, PATIENCE_MS);
    const unsubscribe = client.store.subscribe(check);
    check();

    function check(): void {
      const { locks, connection } = client.store.getState();
      const grant = client.grants.find(grantId);
      const lock = grant && locks.get(grant.lock_id);
      const reachable = lock?.in_range || (lock?.online && connection === "online");
      // The server's answer can show that the lock was never sent this access.
      const uploading = connection === "online" && grant?.reach && grant.still_opens;
      if (!(reachable || uploading) || grant?.synced || grant?.sync_error) finish();
    }

    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(client.grants.find(grantId));
    }
  });
}
