import { beforeAll, expect, test, vi } from "vitest";
import { host, quickTerminal, setUpCommand, terminal, type Host, type Terminal } from "./terminal";

vi.setConfig({ testTimeout: 180_000 });
setUpCommand();

const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
let demo: Host;
let accounts = 0;

beforeAll(async () => {
  demo = await host(["demo", "--empty"]);
});

async function newAccount() {
  const email = `person${++accounts}@example.com`;
  return Object.assign(await quickTerminal(demo.url).signIn(email), { email });
}

async function pair(owner: Terminal, name: string, ...options: string[]) {
  return owner.json("locks pair", await demo.sim.addLock(), "--name", name, ...options);
}

test("a PIN opens the door from the lock's receipt of it until its receipt of the revocation", async () => {
  const owner = terminal(demo.url);
  expect((await owner.run("signin owner@example.com")).code).toBe(3);
  const code = await demo.sim.mailedCode("owner@example.com");
  expect(await owner.json("signin owner@example.com --code", code)).toMatchObject({
    email: "owner@example.com",
  });
  const hw = await demo.sim.addLock();
  expect(await owner.json("locks scan")).toMatchObject([{ hardware_id: hw }]);

  const lock = await owner.json("locks pair", hw, "--name", "Storage A", "--group", "Site 1");
  expect(lock).toMatchObject({ name: "Storage A", group: "Site 1", battery_pct: 100 });
  expect(lock.created_at).toMatch(INSTANT);

  const grant = await owner.json("grants add", "storage a", "--name", "Dana", "--pin", "048291");
  expect(grant).toMatchObject({ pin: "048291", state: "active", synced: true, sync_error: null });
  expect(JSON.stringify([lock, grant])).not.toMatch(/_enc|key(?!pad)|proof|stamp/);
  expect(await demo.sim.keypad(hw, "048291")).toBe(true);
  expect(await owner.text("grants share", grant.id)).toBe(
    "Your access code for Storage A: 048291. Valid always.\nAt the door, type the code and press #.\n"
  );

  await demo.sim.setLock(hw, { in_range: false });
  expect(await owner.json("grants revoke", grant.id)).toMatchObject({
    state: "revoked",
    synced: false,
    still_opens: true,
  });
  expect(await owner.text("grants list", lock.id)).toMatch(/still opens/i);
  await demo.sim.setLock(hw, { in_range: true });
  expect(await owner.json("sync")).toEqual({ online: true, unsent: 0, problems: [] });
  expect(await demo.sim.keypad(hw, "048291")).toBe(false);

  const before = (await demo.sim.lock(hw)).counters;
  await owner.text("--json sync");
  expect(await owner.json("logs")).toMatchObject([
    { result: "denied" },
    { method: "pin", result: "granted", holder_name: "Dana", reason: null },
  ]);
  expect((await demo.sim.lock(hw)).counters).toMatchObject({
    round_trips: before.round_trips + 1,
    flash_writes: before.flash_writes,
  });
  expect(await owner.json("logs --result granted --person dana --lock", hw)).toHaveLength(1);
  expect(await owner.json("logs --limit 1")).toMatchObject([{ result: "denied" }]);
  expect(await owner.json("logs --to 2020-01-01")).toEqual([]);
});

test("an edit changes only what it names, in the door's time", async () => {
  const owner = await newAccount();
  const { hardware_id: hw } = await pair(owner, "Gate", "--tz", "Europe/Berlin");
  const dates = "--from 2090-03-13T15:00 --to 2090-07-01";
  const hours = ["--weekly", "fri 22:00-06:00", "--weekly", "mon 09:00-12:00"];
  const { id, pin, ...grant } = await owner.json(
    `grants add Gate --name Kim --pin auto ${dates}`,
    ...hours
  );
  expect(grant).toMatchObject({
    schedule_type: "weekly",
    valid_from: "2090-03-13T14:00:00.000Z",
    valid_to: "2090-07-01T22:00:00.000Z",
  });
  expect(grant.weekly_windows).toContainEqual({ day: 5, start: "22:00", end: "06:00" });
  expect(grant.weekly_windows).toHaveLength(2);
  expect(await demo.sim.keypad(hw, pin)).toBe(false);

  expect(await owner.json("grants edit", id, "--no-from", "--no-weekly")).toMatchObject({
    pin,
    valid_from: null,
    valid_to: grant.valid_to,
    weekly_windows: [],
  });
  expect(await owner.json("grants pause", id)).toMatchObject({ paused: true, synced: true });
  expect(await demo.sim.keypad(hw, pin)).toBe(false);
  await owner.text("grants resume", id);
  expect(await demo.sim.keypad(hw, pin)).toBe(true);
  await owner.text("grants edit", id, "--pin", "59183726");
  expect(await demo.sim.keypad(hw, pin)).toBe(false);
  expect(await demo.sim.keypad(hw, "59183726")).toBe(true);
});

test("groups, names and removal reach a second profile", async () => {
  const owner = await newAccount();
  const tablet = await quickTerminal(demo.url).signIn(owner.email);
  const { id, hardware_id: hw } = await pair(owner, "Unit 1");
  await owner.text("groups add North");
  expect(await tablet.json("locks move", id, "north")).toMatchObject({ group: "North" });
  await owner.text("groups rename North", "倉庫 🚪");
  await tablet.text("locks rename", id, "Unit 2");
  expect(await owner.json("locks toggle", id, "on")).toMatchObject({
    name: "Unit 2",
    group: "倉庫 🚪",
    toggle_mode: true,
    settings_waiting: false,
  });
  await owner.text("unlock", id);
  expect(await tablet.json("locks list")).toMatchObject([
    { open: true, synced_at: expect.stringMatching(/Z$/) },
  ]);
  expect(await tablet.json("lock", id)).toMatchObject({ via: "ble", open: false });
  expect(await owner.text("logs")).toMatch(/Owner .* Locked\n.* Owner .* Held open/);
  expect(await tablet.json("groups list")).toMatchObject([{ name: "倉庫 🚪", lock_count: 1 }]);
  await tablet.text("groups delete", "倉庫 🚪");
  expect(await owner.json("locks list")).toMatchObject([{ group: null, group_id: null }]);

  expect(await owner.json("locks change-key", id)).toMatchObject({ problems: [] });
  expect(await tablet.json("unlock", id)).toMatchObject({ via: "ble", open: true });
  expect(await owner.json("locks remove", id)).toMatchObject({ removed: true });
  expect(await demo.sim.lock(hw)).toMatchObject({ paired: false });
  expect(await tablet.json("locks list")).toEqual([]);
});

test("a gateway unlocks and delivers with Bluetooth off", async () => {
  const owner = await newAccount();
  const away = owner.with({ SMARTLOCK_RADIO: "" });
  const [front, back] = [await pair(owner, "Front"), await pair(owner, "Back")];
  expect(await away.refusal("unlock Front")).toMatch(/gateway/i);
  const gateway = await demo.sim.addGateway();
  expect(await owner.json("gateways scan")).toMatchObject([{ hardware_id: gateway }]);
  const linked = await owner.json(
    "gateways link",
    gateway,
    "--ssid",
    "Home",
    "--lock",
    "Front",
    "Back"
  );
  expect(linked.lock_ids.sort()).toEqual([front.id, back.id].sort());
  await expect.poll(() => away.json("gateways list")).toMatchObject([{ online: true }]);

  expect(await away.json("unlock Front")).toMatchObject({ via: "remote", open: true });
  expect(await demo.sim.lock(front.hardware_id)).toMatchObject({ open: true });
  await away.text("grants add Back --name Dana --pin 482915");
  await expect.poll(() => away.json("grants list Back")).toMatchObject([{ state: "active" }]);
  expect(await away.json("gateways unlink", gateway, "--lock", "Back")).toMatchObject({
    lock_ids: [front.id],
  });
  expect(await away.json("gateways remove", gateway)).toEqual([]);
  await expect
    .poll(() => demo.sim.call("GET", `/gateways/${gateway}`))
    .toMatchObject({ setup: true });
});

test("an app user opens the door, and cannot change it or open it once revoked", async () => {
  const [owner, user] = [await newAccount(), await newAccount()];
  await pair(owner, "Office");
  const grant = await owner.json("grants add Office --name Sam --ble", user.email);
  expect(await user.json("locks list")).toMatchObject([{ name: "Office", owned: false }]);
  expect(await user.json("grants list Office")).toMatchObject([{ id: grant.id, state: "active" }]);
  expect(await user.json("unlock Office")).toMatchObject({ via: "ble", open: true });
  expect(await user.refusal("locks rename Office Mine")).toMatch(/Only the owner/);
  await pair(owner, "Depot");
  await owner.text("grants add Depot --name Sam --from 2090-01-01 --ble", user.email);
  expect(await user.json("grants list Depot")).toMatchObject([{ status: "Not started" }]);
  expect(await user.text("grants list Depot")).toContain("Not started");
  await owner.text("grants revoke", grant.id);
  expect(await user.refusal("unlock Office")).toMatch(/revoked|ended|removed/i);
});

test("a transfer moves the lock only when it is accepted, and its PINs go on working", async () => {
  const [sender, recipient] = [await newAccount(), await newAccount()];
  const { hardware_id: hw } = await pair(sender, "Shop");
  await sender.text("grants add Shop --name Dana --pin 482915");
  const send = async () => (await sender.json("transfers send Shop", recipient.email)).id;
  expect(await sender.json("transfers cancel", await send())).toMatchObject({ state: "cancelled" });
  expect(await recipient.json("transfers decline", await send())).toMatchObject({
    state: "declined",
  });
  const { check_code } = await recipient.json("transfers check-code");
  const { id } = await sender.json(
    "transfers send Shop",
    recipient.email,
    "--check-code",
    check_code
  );
  expect(await recipient.json("transfers list")).toMatchObject([{ id, state: "pending" }]);
  expect(await recipient.json("transfers accept", id)).toMatchObject({ state: "accepted" });
  expect(await sender.json("locks list")).toEqual([]);
  expect(await recipient.json("grants list Shop")).toMatchObject([{ pin: "482915", synced: true }]);
  expect(await demo.sim.keypad(hw, "482915")).toBe(true);
});

test("a lock's refusal is named, and the waiting grant takes the slot that is freed", async () => {
  const owner = await newAccount();
  const hw = await demo.sim.addLock({ capacity: 1 });
  await owner.text("locks pair", hw, "--name", "Tiny");
  const first = await owner.json("grants add Tiny --name Dana --pin 482915");
  expect(await owner.text("grants add Tiny --name Kim --pin 591837")).toContain(
    "Lock storage full"
  );
  expect((await owner.json("grants list Tiny"))[1]).toMatchObject({
    state: "pending_sync",
    sync_error: "slot_full",
  });
  await owner.text("grants revoke", first.id);
  await owner.text("locks retry Tiny");
  expect(await demo.sim.keypad(hw, "591837")).toBe(true);
  expect(await owner.json("locks forget Tiny")).toMatchObject({ removed: true });
  expect(await demo.sim.keypad(hw, "591837")).toBe(true);
});

test("bad input is refused with its cause, and stores nothing", async () => {
  const owner = await newAccount();
  const [one, two] = [await pair(owner, "Door"), await pair(owner, "door", "--group", "Annex")];
  const add = `grants add ${one.id} --name Dana`;
  const refusals = {
    "grants list Door": new RegExp(`2 locks.*${two.hardware_id} in Annex`),
    "grants list Nowhere": /no lock called "Nowhere"/,
    [add]: /at least one method/,
    [`${add} --pin 111111`]: /all digits the same/,
    [`${add} --pin 48291`]: /6 to 8 digits/,
    [`${add} --pin auto --to 13/03/2090`]: /not a date/,
    [`${add} --pin auto --weekly fri`]: /needs hours/,
    [`${add} --ble nobody`]: /e-mail address/,
    [`grants add ${one.id} --pin auto`]: /--name/,
    "grants revoke 42": /no grant with the id/,
    "groups add annex": /already/,
    "groups delete Nowhere": /no group called/,
    "logs --result maybe": /granted, denied/,
    "transfers accept 42": /No waiting transfer/,
    "locks pair SL-NOWHERE --name X": /range|found/i,
    "lcoks list": /Did you mean locks/,
  };
  for (const [words, cause] of Object.entries(refusals)) {
    expect(await owner.refusal(words), words).toMatch(cause);
  }
  expect(await owner.refusal(`${add} --pin auto --to`, "")).toMatch(/--to.*empty/);
  expect(await owner.json("grants list", one.id)).toEqual([]);
});

test("escape sequences in users' text never reach the terminal", async () => {
  const owner = terminal(demo.url, (await newAccount()).settings);
  const sly = "\u001b]0;x\u0007\u009b2J\u202e";
  for (const args of [["unlock", sly], [sly], ["groups", "add", sly]]) {
    const printed = await owner.refusal(args[0], ...args.slice(1));
    expect(printed.replaceAll("\n", "")).not.toMatch(/[\p{Cc}\u202e]/u);
  }
});
