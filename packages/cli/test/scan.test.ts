import { expect, onTestFinished, test } from "vitest";
import { host, quickTerminal, setUpCommand } from "../../../tests/cli/terminal";

setUpCommand();

test("a new device's hardware ID is found in any letter case", async () => {
  const demo = await host(["demo", "--empty"]);
  onTestFinished(() => demo.stop());
  const owner = await quickTerminal(demo.url).signIn("owner@example.com");
  const [lock, gateway] = [await demo.sim.addLock(), await demo.sim.addGateway()];

  const paired = await owner.json("locks pair", lock.toLowerCase(), "--name", "Front");
  const linked = await owner.json(
    "gateways link",
    gateway.toLowerCase(),
    "--ssid",
    "Home",
    "--lock",
    "Front"
  );

  expect([paired.hardware_id, linked.hardware_id]).toEqual([lock, gateway]);
}, 180_000);
