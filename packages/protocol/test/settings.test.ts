import { lockCan, settingsOutstanding, ZERO_STAMP } from "@smartlock/domain";
import { expect, test } from "vitest";
import { FROM_START, paired, settings, stamp } from "../../firmware/test/bench";
import { blankStatus, withStatus } from "../src";

test("a frame from a sender that does not know a setting leaves that setting alone", () => {
  const bench = paired();
  bench.send(settings(2, true));
  const reply = bench.send({ op: "set_settings", zone: [[0, 0]], stamps: { time_zone: stamp(3) } });
  expect(reply.settings).toMatchObject({ toggle_mode: stamp(2), time_zone: stamp(3) });
  expect(bench.lock.snapshot().toggle_mode).toBe(true);
});

test("a lock has the features and settings that it reports, and no other setting waits for it", () => {
  const report = paired().sync();
  const stamps = { toggle_mode: stamp(9), time_zone: stamp(1) };
  const lockThatSays = (changes) =>
    withStatus(
      { ...blankStatus(1, ""), stamps },
      { ...report, body: { ...report.body, ...changes } },
      report.now,
      FROM_START
    );
  const abilities = (lock) => ["pin", "ble", "toggle_mode"].filter((name) => lockCan(lock, name));

  expect(abilities(lockThatSays({ features: undefined }))).toEqual(["pin", "ble", "toggle_mode"]);
  const plain = lockThatSays({ features: ["pin"], settings: { time_zone: stamp(1) } });
  expect([abilities(plain), settingsOutstanding(plain)]).toEqual([["pin"], false]);
  const updated = lockThatSays({ settings: { time_zone: stamp(1), toggle_mode: ZERO_STAMP } });
  expect(settingsOutstanding(updated)).toBe(true);
});
