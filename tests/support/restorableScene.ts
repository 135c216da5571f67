import { join } from "node:path";
import { backupDatabase } from "@smartlock/server";
import { onTestFinished } from "vitest";
import { freshDatabase, tempFolder } from "../../packages/server/test/support/backend";
import { restoredDatabase } from "../../packages/server/test/support/restore";
import { VirtualClock } from "./virtualClock";
import { World } from "./world";

/** PostgreSQL answers in real time, so virtual time stands still while a request is under way. */
class RequestAwaitingClock extends VirtualClock {
  requests = new Set();

  track(request) {
    this.requests.add(request);
    return request.finally(() => this.requests.delete(request));
  }

  async drain() {
    do {
      await Promise.allSettled(this.requests);
      await super.drain();
    } while (this.requests.size > 0);
  }
}

/** As `scene`, on either engine. Its devices sync only when told to, so a story sets their order. */
export async function restorableScene(engine) {
  const database = await freshDatabase(engine);
  const clock = new RequestAwaitingClock(Date.parse("2027-03-01T09:00:00Z"));
  const world = await World.create({ clock, server: { database } });
  const { connect } = world.api;
  world.api.connect = () => {
    const network = connect();
    return { ...network, adapter: (config) => clock.track(network.adapter(config)) };
  };
  onTestFinished(() => world.close());

  async function serve(next) {
    await world.api.restart(next);
    // Hooks run last first, and the server must stop before its database is dropped.
    onTestFinished(() => world.api.server.close());
  }
  onTestFinished(() => world.api.server.close());

  /** Returns the function that restores it. */
  async function backUp() {
    const file = join(tempFolder(), "backup");
    await backupDatabase(database, file);
    return async () => serve(await restoredDatabase(engine, file));
  }

  const device = (email, options) => world.phone(email, { background: false, ...options });
  const owner = await device();
  const lock = await owner.pair();
  return { world, database, serve, backUp, device, owner, lock, door: lock.door };
}
