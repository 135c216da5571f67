import type { FastifyInstance } from "fastify";
import { diskFull } from "../common/errors";
import { tryRead, tryWrite } from "../queries/health";
import type { Context } from "../rules/context";
import { isDiskFull } from "../storage/diskFull";

/** Anyone may ask, so a check that passed is not written again for this long. */
const WRITE_CHECK_MS = 5000;
/** A nearly full disk can take the check's small write and still refuse real ones. */
const FULL_DISK_REMEMBERED_MS = 60_000;

export function serveHealth(
  app: FastifyInstance,
  { store, clock }: Context,
  demo: object | undefined
): void {
  let writtenAt = -Infinity;
  let refusedAt = -Infinity;
  const url = "/api/health";

  app.addHook("onError", async (request, _reply, error) => {
    if (isDiskFull(error) && request.routeOptions.url !== url) refusedAt = clock.uptime();
  });
  app.get(
    url,
    { schema: { summary: "Answers 200 while the database reads and writes" } },
    async () => {
      const now = clock.uptime();
      if (now - refusedAt < FULL_DISK_REMEMBERED_MS) throw diskFull();
      await tryRead(store.db);
      if (now - writtenAt >= WRITE_CHECK_MS) {
        await tryWrite(store.db);
        writtenAt = now;
      }
      return { status: "ok", demo };
    }
  );
}
