/** The built command as the hub, over real UDP on loopback. Neither side sends any multicast. */
import { UnicastNetwork } from "@smartlock/hub/matter";
import { chmodSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { SimulatedMatterLock } from "../../packages/hub/src/simulated/lock";
import { OWNER, startTestDemo } from "../acceptance/harnessDemo";
import { launch, newFolder, quickTerminal, setUpCommand, smartlock } from "../cli/terminal";
import { flashAreas } from "./hubOnSite";

const LOOPBACK = "127.0.0.1";

setUpCommand();

test(
  "a hub is linked, pairs a lock by its address, goes on after a kill, and gets a new code",
  { timeout: 180_000 },
  async () => {
    const demo = await startTestDemo();
    const network = new UnicastNetwork(LOOPBACK);
    const door = await SimulatedMatterLock.start({
      number: 1,
      shape: "basic",
      network,
      flash: flashAreas()("lock"),
      port: 0,
    });
    onTestFinished(() => door.stop().then(demo.close));
    const address = `${LOOPBACK}:${door.node.state.network.operationalPort}`;
    const pair = `locks pair-matter ${door.pairingCode} --name Flat --group Harbour --address ${address}`;
    const owner = await quickTerminal(demo.url).signIn(OWNER);
    expect(await owner.refusal(pair)).toContain("needs a hub");

    const data = newFolder();
    chmodSync(data, 0o755);
    const command = [
      ["hub", "--data", data, "--unicast", LOOPBACK],
      { SMARTLOCK_SERVER: demo.url },
    ];
    const first = launch(...command);
    const setupCode = await first.printed(/\S+(?=\n)/);
    expect(await owner.json("gateways link-hub", setupCode)).toMatchObject({ hub: true });
    await expect.poll(() => owner.json("gateways list")).toMatchObject([{ online: true }]);
    expect((await smartlock(...command)).stderr).toContain("Another smartlock is using");
    expect(await owner.refusal(`${pair}:1`)).toContain("Write the lock's address as");
    expect(await owner.json(pair)).toMatchObject({
      group: "Harbour",
      battery_pct: 90,
      hub: { certified: false },
    });

    const grant = await owner.json("grants add Flat --name Ana --pin 482915");
    await expect.poll(() => owner.json("grants list Flat")).toMatchObject([{ state: "active" }]);
    for (const file of ["", ...readdirSync(data)])
      expect(statSync(join(data, file)).mode & 0o077).toBe(0);

    await first.stop("SIGKILL");
    expect(await owner.json("grants revoke", grant.id)).toMatchObject({ still_opens: true });
    expect(await door.keypad("482915")).toBe(true);
    const second = launch(...command);
    expect(await second.printed(/\S+(?=\n)/)).toBe(setupCode);
    await expect
      .poll(() => owner.json("locks list"))
      .toMatchObject([{ online: true, problems: [] }]);
    expect(await owner.json("logs")).toMatchObject([{ holder_name: "Ana", time_unsure: false }]);
    expect(await door.keypad("482915")).toBe(false);
    await owner.text("unlock Flat");
    expect(door.readout().open).toBe(true);
    expect((await second.stop()).code).toBe(0);

    const third = launch([...command[0], "--retire-code", setupCode], command[1]);
    const newCode = await third.printed(/\S+(?=\n)/);
    expect(newCode).not.toBe(setupCode);
    await owner.text("gateways link-hub", newCode);
    await expect.poll(() => owner.json("locks list")).toMatchObject([{ online: true }]);
    await third.stop();
  }
);
