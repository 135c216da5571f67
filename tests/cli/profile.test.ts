import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { host, setUpCommand, smartlock, terminal } from "./terminal";

vi.setConfig({ testTimeout: 180_000 });
setUpCommand();

async function ownerWithLock() {
  const demo = await host(["demo", "--empty"]);
  const owner = await terminal(demo.url).signIn("owner@example.com");
  const hw = await demo.sim.addLock();
  await owner.text("locks pair", hw, "--name", "Gate");
  return { demo, owner, hw, folder: owner.settings.SMARTLOCK_PROFILE };
}

test("a change made with the server down is kept, and delivered after its restart", async () => {
  const { demo, owner, hw } = await ownerWithLock();
  await owner.text("grants add Gate --name Dana --pin 482915");
  await demo.stop("SIGKILL");

  const offline = await owner.run("grants add Gate --name Kim --pin 591837 --json");
  expect(offline.code).toBe(0);
  expect(offline.stderr).toContain("Offline – showing last sync");
  expect(JSON.parse(offline.stdout)).toMatchObject({ state: "pending_sync", synced: false });
  expect((await owner.run("grants share", JSON.parse(offline.stdout).id)).stderr).toMatch(/yet/);
  expect(await owner.json("sync")).toMatchObject({ online: false });

  await demo.again();
  await owner.text("sync");
  expect([await demo.sim.keypad(hw, "482915"), await demo.sim.keypad(hw, "591837")]).toEqual([
    true,
    true,
  ]);
  const tablet = await terminal(demo.url).signIn("owner@example.com");
  expect(await tablet.json("grants list Gate")).toMatchObject([
    { pin: "482915", state: "active" },
    { pin: "591837", state: "active" },
  ]);
});

test("commands that share a profile take turns, and none loses another's change", async () => {
  const { owner } = await ownerWithLock();
  const names = ["A", "B", "C", "D"];
  await Promise.all(names.map((name) => owner.text("grants add Gate --pin auto --name", name)));
  expect(await owner.json("grants list Gate")).toMatchObject(
    names.map((holder_name) => ({ holder_name, state: "active" }))
  );
});

test("a profile is private, holds no PIN or password, and is left alone if damaged", async () => {
  const { owner, folder } = await ownerWithLock();
  await owner.text("grants add Gate --name Dana --pin 48291573");
  for (const name of [".", "secrets.db", "cache.db"]) {
    expect(statSync(join(folder, name)).mode & 0o077, name).toBe(0);
  }
  const stored = readdirSync(folder).map((name) => readFileSync(join(folder, name), "latin1"));
  expect(stored.join()).not.toMatch(/48291573|correct horse/);

  const damaged = "not a database ".repeat(100);
  writeFileSync(join(folder, "cache.db"), damaged);
  expect(await owner.refusal("locks list")).toMatch(/cache\.db cannot be read/);
  expect(readFileSync(join(folder, "cache.db"), "utf8")).toBe(damaged);
});

test("a missing session, password or radio is named, with what to do", async () => {
  const { owner } = await ownerWithLock();
  const refusal = (changes, words) => owner.with(changes).refusal(words);
  const signIn = "signin owner@example.com";
  expect(await refusal({ SMARTLOCK_RADIO: "" }, "locks scan")).toContain("SMARTLOCK_RADIO");
  expect(await refusal({ SMARTLOCK_SERVER: "nonsense" }, "sync")).toContain("SMARTLOCK_SERVER");
  await owner.text("signout");
  expect(await owner.refusal("locks list")).toContain("smartlock signin");
  expect(await refusal({ SMARTLOCK_PASSWORD: undefined }, signIn)).toContain("SMARTLOCK_PASSWORD");
  expect(await refusal({ SMARTLOCK_PASSWORD: "not the password" }, signIn)).toMatch(/password/i);
});

test("every command has help, and the manual lists it", async () => {
  const manual = readFileSync(new URL("../../docs/cli.md", import.meta.url), "utf8");
  async function commandsOf(...words: string[]) {
    const { code, stdout } = await smartlock([...words, "--help"]);
    expect(code).toBe(0);
    const listing = stdout.slice(stdout.search(/^(Commands|Running a server):/m));
    return Array.from(listing.matchAll(/^ {2}(?!help)([a-z][a-z-]+)/gm), ([, name]) => name);
  }
  const names = await commandsOf();
  expect(names).toEqual(expect.arrayContaining(["demo", "locks", "logs"]));
  for (const name of names) {
    const parts = await commandsOf(name);
    for (const words of [name, ...parts.map((part) => `${name} ${part}`)]) {
      expect(manual).toContain(`\`${words}`);
    }
  }
});
