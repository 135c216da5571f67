import { randomBytes } from "node:crypto";
import { systemClock } from "@smartlock/protocol";
import { Simulator } from "@smartlock/simulator/core";
import { describe, expect, test } from "vitest";
import { radioContract } from "../support/linkContract";
import { createPhoneRadio } from "./fakeBleManager";
import { hurriedClock } from "./hurriedClock";

describe.each([
  ["android", 23],
  ["android", 185],
  ["ios", 23],
  ["ios", 185],
])("the Bluetooth adapter on %s at MTU %i", (os, mtu) => {
  radioContract(test, async () => {
    const simulator = new Simulator({ clock: systemClock, random: randomBytes });
    const clock = hurriedClock();
    const air = simulator.createRadio({ packetBytes: mtu - 3 });
    const { radio, manager } = await createPhoneRadio({ os, air, clock });
    await radio.requestPermission();
    function close() {
      clock.stop();
      simulator.close();
      expect(manager.misuse).toEqual([]);
    }
    return { simulator, radio, close };
  });
});
