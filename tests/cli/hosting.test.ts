import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { host, newFolder, printedCode, setUpCommand, smartlock, terminal } from "./terminal";

vi.setConfig({ testTimeout: 180_000 });
setUpCommand();

const health = async (url: string) => (await fetch(`${url}/api/health`)).json();

test("the sample site is made once, and its gateway finds the demo on a new port", async () => {
  const first = await host(["demo"]);
  const { email, password } = (await health(first.url)).demo;
  const owner = await terminal(first.url, { SMARTLOCK_PASSWORD: password }).signIn(email);
  const locks = await owner.json("locks list");
  expect(new Set(locks.map(({ group }) => group)).size).toBe(2);
  expect(locks.flatMap(({ problems }) => problems.map(({ kind }) => kind)).sort()).toEqual([
    "battery",
    "still_opens",
  ]);
  expect(await owner.json("locks scan")).toHaveLength(1);
  const events = await owner.json("logs");
  expect(new Set(events.map(({ result }) => result)).size).toBe(2);
  expect((await first.stop()).code).toBe(0);

  const second = await host(["demo"], {}, "0", first.data);
  const away = owner.with({ SMARTLOCK_SERVER: second.url, SMARTLOCK_RADIO: "" });
  await expect.poll(() => away.json("gateways list")).toMatchObject([{ online: true }]);
  expect(await away.json("locks list")).toHaveLength(locks.length);
  expect(await away.json("logs")).toEqual(events);
  expect(await away.json("unlock", "Front door")).toMatchObject({ via: "remote", open: true });

  const opens = async (door, name) => {
    const { pin } = (await away.json("grants list", door)).find((one) => one.holder_name === name);
    return second.sim.keypad(locks.find((lock) => lock.name === door).hardware_id, pin);
  };
  expect(await opens("Front door", "Sample guest")).toBe(true);
  expect(await opens("Room 2", "Sample plumber")).toBe(true);
  expect(await opens("Unit 2", "New tenant")).toBe(true);
  expect(await opens("Gate", "Late payer")).toBe(false);
});

test("an empty demo offers no sign-in and has no devices", async () => {
  const demo = await host(["demo", "--empty"]);
  expect((await health(demo.url)).demo).toEqual({});
  expect(await demo.sim.call("GET", "/locks")).toEqual([]);
});

test("serve has no simulator, and a backup taken while it runs can be served", async () => {
  const server = await host(["serve"]);
  expect(await health(server.url)).toEqual({ status: "ok" });
  expect((await fetch(`${server.url}/sim/locks`)).status).toBe(404);
  const email = "owner@example.com";
  const noRadio = { SMARTLOCK_RADIO: "" };
  const owner = await terminal(server.url, noRadio).signIn(email, () => printedCode(server, email));
  await owner.text("groups add North");

  const file = join(newFolder(), "backup.sqlite");
  expect((await smartlock(["backup", file, "--data", server.data])).code).toBe(0);
  expect((await smartlock(["backup", file, "--data", server.data])).stderr).toMatch(/exists/);
  expect((await server.stop("SIGINT")).code).toBe(0);

  const folder = newFolder();
  copyFileSync(file, join(folder, "smartlock.sqlite"));
  const restored = await host(["serve"], {}, "0", folder);
  const fresh = await terminal(restored.url, noRadio).signIn(email, () =>
    printedCode(restored, email)
  );
  expect(await fresh.json("groups list")).toMatchObject([{ name: "North" }]);
  expect(server.output.stderr).toContain(`Created an empty database in ${server.data}.`);
  expect(restored.output.stderr).not.toContain("Created");
});

test("a wrong setting stops the start with its name, and shows no password", async () => {
  const running = await host(["serve"]);
  const { port } = new URL(running.url);
  async function refusal(settings: object, ...args: string[]) {
    const line = ["serve", "--port", "0", "--data", newFolder(), ...args];
    const { code, stderr } = await smartlock(line, settings);
    expect(code).toBe(1);
    expect(stderr).not.toMatch(/hunter2|\n\s+at /);
    return stderr;
  }
  for (const [name, value] of Object.entries({
    DATABASE_URL: "mysql://me:hunter2@127.0.0.1/locks",
    SMTP_URL: "me:hunter2@127.0.0.1",
    MAIL_FROM: "Locks",
    TRUST_PROXY: "true",
    LOG_LEVEL: "loud",
  })) {
    expect(await refusal({ [name]: value })).toContain(name);
  }
  expect(await refusal({}, "--port", port)).toMatch(/in use/);
  expect(await refusal({}, "--port", "http")).toMatch(/whole number/);
  expect(await refusal({}, "--data", running.data)).toMatch(/Another smartlock/);

  await running.stop();
  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${port}/locks`;
  expect(await refusal({ DATABASE_URL })).toMatch(/DATABASE_URL cannot be used.*ECONNREFUSED/);
});
