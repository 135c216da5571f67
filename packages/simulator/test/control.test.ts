import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { Bench, grant, HOUR, paired, pinOf, START } from "../../firmware/test/bench";
import { openDeviceStore } from "../src/sqliteStore";
import { createSimulator, openSocket, serveSimulator } from "./rigs";

async function serve(simulator = createSimulator()) {
  const { app, url } = await serveSimulator(simulator);
  onTestFinished(() => app.close());
  async function call(method, path, body, type = "application/json") {
    const text = typeof body === "string" ? body : JSON.stringify(body);
    const response = await fetch(url + path, {
      method,
      body: text,
      headers: { "content-type": type },
    });
    return { status: response.status, body: await response.json() };
  }
  return { call, url, simulator };
}

test("a lock is added with no body, or with JSON under any content type", async () => {
  const { call, url } = await serve();
  expect((await call("POST", "/locks")).body).toMatchObject({
    hardware_id: expect.stringMatching(/^SL-/),
    paired: false,
    open: false,
    battery_pct: 100,
    slots_used: 0,
    counters: { round_trips: 0, bytes: 0, flash_writes: 0 },
  });
  await fetch(`${url}/locks`, { method: "POST" });
  const wish = { hardware_id: "AA:BB:01", capacity: 2 };
  await call("POST", "/locks", wish, "application/x-www-form-urlencoded");
  expect((await call("GET", "/locks/AA:BB:01")).body).toMatchObject(wish);
  expect((await call("GET", "/locks")).body).toHaveLength(3);
});

test("the calls work the door, the clock and the battery", async () => {
  const bench = paired();
  const { call } = await serve(bench.simulator);
  const post = async (action, body) => (await call("POST", `/locks/SL-TEST/${action}`, body)).body;
  bench.send(grant(1, { to: START + HOUR }));
  expect(await post("keypad", { code: `${pinOf(1)}#` })).toEqual({ granted: true });
  expect(await post("tag", { uid: "04:a2" })).toEqual({ granted: false });
  expect(await post("finger", { id: "thumb" })).toEqual({ granted: false });
  const changes = { clock: "2027-03-01T14:00:00+01:00", battery_pct: 15, in_range: false };
  expect((await call("PATCH", "/locks/SL-TEST", changes)).body).toMatchObject({
    open: true,
    now: START + HOUR,
    battery_pct: 15,
    in_range: false,
    gateway_range: true,
    counters: { flash_writes: 2 },
  });
  expect(await post("keypad", { code: pinOf(1) })).toEqual({ granted: false });
  expect(await post("battery-swap")).toMatchObject({ paired: true, clock_lost: true });
  expect(await post("factory-reset")).toMatchObject({ paired: false, setup: true, slots_used: 0 });
});

test("gateways are added and changed, and mail is read newest first", async () => {
  const { call, simulator } = await serve();
  const { hardware_id } = (await call("POST", "/gateways")).body;
  await call("PATCH", `/gateways/${hardware_id}`, { online: false, delay_ms: 50 });
  expect((await call("GET", "/gateways")).body).toMatchObject([
    { hardware_id, setup: true, online: false, delay_ms: 50 },
  ]);
  const mails = ["ann", "bob", "ann"].map((name, n) => ({
    to: `${name}@example.com`,
    subject: `Mail ${n}`,
    text: "Hello",
  }));
  for (const mail of mails) await simulator.mail.send(mail);
  expect((await call("GET", "/mail?to=Ann@example.com")).body).toEqual([mails[2], mails[0]]);
});

test.each([
  ["GET", "/locks/SL-2", undefined, 404, /no lock with the hardware ID SL-2/],
  ["PATCH", "/gateways/SL-1", {}, 404, /no gateway/],
  ["POST", "/locks/SL-1/kick", {}, 404, /has no POST/],
  ["POST", "/gateways", { hardware_id: "SL-1" }, 400, /already a device/],
  ["POST", "/locks", { hardware_id: "<b>" }, 400, /hardware_id: A hardware ID is/],
  ["POST", "/locks", "{", 400, /not valid JSON/],
  ["POST", "/locks", { capacity: 0 }, 400, /^capacity/],
  ["PATCH", "/locks/SL-1", { in_range: false, battery_pct: 101 }, 400, /^battery_pct/],
  ["PATCH", "/locks/SL-1", { inRange: false }, 400, /inRange/],
  ["PATCH", "/locks/SL-1", { clock: "2027-03-13T15:00" }, 400, /with its zone/],
  ["POST", "/locks/SL-1/keypad", { code: 482915 }, 400, /as text/],
  ["POST", "/locks/SL-1/tag", undefined, 400, /^uid/],
  ["POST", "/locks/SL-1/tag", { uid: "a".repeat(5000) }, 413, /too large/],
])(
  "%s %s with a bad request says why and changes nothing",
  async (method, path, body, status, why) => {
    const { call, simulator } = await serve();
    const { now, ...before } = simulator.addLock({ hardware_id: "SL-1" }).snapshot();
    expect(await call(method, path, body)).toMatchObject({
      status,
      body: { message: expect.stringMatching(why) },
    });
    expect((await call("GET", "/locks")).body).toMatchObject([before]);
  }
);

test("a page from another site is refused, and one on this machine is not", async () => {
  const { url, simulator } = await serve();
  const from = (origin) => fetch(`${url}/locks`, { method: "POST", headers: { origin } });
  expect((await from("https://example.com")).status).toBe(403);
  expect((await from("null")).status).toBe(403);
  expect((await from("http://localhost:8081")).status).toBe(200);
  expect(simulator.locks()).toHaveLength(1);
});

test("a change leaves the door's sign as it was", async () => {
  const { call } = await serve();
  await call("POST", "/locks", { hardware_id: "SL-1", label: "Storage A" });
  expect((await call("PATCH", "/locks/SL-1", { rssi: -60 })).body.label).toBe("Storage A");
});

test("a malformed message ends only its own radio socket", async () => {
  const { call, url } = await serve();
  const socket = openSocket(`${url.replace("http", "ws")}/radio`);
  await once(socket, "open");
  socket.send("{");
  expect((await once(socket, "close"))[0]).toBe(1008);
  expect((await call("GET", "/locks")).status).toBe(200);
});

test("the page and every file that it names are served, with nothing inline", async () => {
  const { url } = await serve();
  for (const address of [url, `${url}/`]) {
    const html = await (await fetch(address)).text();
    expect(html).not.toMatch(/<script(?![^>]*src=)|<style|\sstyle=|\son\w+=/);
    const files = [...html.matchAll(/(?:src|href)="(\/sim\/[^"]+)"/g)];
    expect(files.length).toBeGreaterThan(1);
    for (const [, path] of files) expect((await fetch(new URL(path, url))).status).toBe(200);
  }
});

test("devices outlast the process, and their clocks run on meanwhile", () => {
  const folder = mkdtempSync(join(tmpdir(), "simulator-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const before = paired({ store: openDeviceStore(folder), capacity: 7 });
  before.send(grant(1, { to: START + HOUR }), grant(2, { to: START + 3 * HOUR }));
  before.lock.set({ battery_pct: 15 });
  before.simulator.addGateway({ hardware_id: "GW-1" }).set({ delay_ms: 50 });
  before.simulator.close();

  const after = new Bench({ store: openDeviceStore(folder), start: START + 2 * HOUR, seed: 2 });
  expect([after.lock.keypad(pinOf(1)), after.lock.keypad(pinOf(2))]).toEqual([false, true]);
  expect(after.lock.snapshot()).toMatchObject({ battery_pct: 15, capacity: 7, clock_lost: false });
  expect(after.simulator.gateway("GW-1").snapshot().delay_ms).toBe(50);
  after.simulator.close();
});
