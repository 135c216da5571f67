import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../acceptance/harnessDemo";
import { host, setUpCommand } from "../cli/terminal";
import { givePin, hasPostgres, newPostgres, phoneOn } from "./servers";

const KILLS = 50;

// Most of a start is spent finding and loading the libraries' files.
setUpCommand({ withLibraries: true });

test.each(hasPostgres ? ["SQLite", "PostgreSQL"] : ["SQLite"])(
  "no acknowledged write is lost when the server is killed during writes, on %s",
  { timeout: 600_000 },
  async (engine) => {
    const world = await startTestDemo();
    onTestFinished(world.close);
    let server = await host(["serve"], engine === "SQLite" ? {} : await newPostgres());
    const writers = [await phoneOn(server, world), await phoneOn(server)];
    const reader = await phoneOn(server);
    const hardware_id = await world.sim.addLock();
    const lockId = await writers[0].pairing.pair({ hardware_id, name: "Gate" });
    for (const writer of writers) await writer.sync([]);

    const acknowledged = { saved: new Set<string>(), revoked: new Set<string>() };
    const made: string[] = [];

    /** Returns whether the server acknowledged it. */
    async function upload(writer, kind: "saved" | "revoked", id: string) {
      await writer.sync([]);
      if (writer.store.getState().unsent > 0) return false;
      acknowledged[kind].add(id);
      return true;
    }

    async function writeUntilCutOff(writer, onFirst: () => void) {
      for (;;) {
        const { id } = await givePin(writer, lockId, `Guest ${made.length}`);
        made.push(id);
        if (!(await upload(writer, "saved", id))) return;
        onFirst();
        await writer.grants.revoke([id]);
        if (!(await upload(writer, "revoked", id))) return;
      }
    }

    for (let round = 0; round < KILLS; round++) {
      let underWay;
      const started = new Promise((resolve) => (underWay = resolve));
      const writing = Promise.all(writers.map((writer) => writeUntilCutOff(writer, underWay)));
      await Promise.race([started, writing]);
      await sleep(round);
      await server.stop("SIGKILL");
      await writing;
      server = await server.again();

      // Read before the writers return, since they would send a lost write again.
      await reader.sync([]);
      const stored = (id: string) => reader.grants.find(id);
      expect([...acknowledged.saved].filter((id) => !stored(id))).toEqual([]);
      expect([...acknowledged.revoked].filter((id) => !stored(id)?.revoked)).toEqual([]);
    }
    expect(acknowledged.saved.size).toBeGreaterThanOrEqual(KILLS);

    for (const writer of writers) await writer.sync([]);
    const grants = (await phoneOn(server)).store.getState().grants.get(lockId);
    expect(grants.map(({ id }) => id).sort()).toEqual(made.sort());
    await server.stop();
  }
);
