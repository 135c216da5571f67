import { expect, test } from "vitest";
import { edit, problemsOf, revoke } from "../stories/steps";
import { pairedHubScene } from "./scriptedLock";

const stay = (from, to) => ({ from: `2027-03-${from}T15:00`, to: `2027-03-${to}T11:00` });
const labelOf = (owner, id) => owner.grant(id).status.label;

test("a stay starts and ends with the server away, and shows as ended only once it is cleared", async () => {
  const { world, owner, door, hub, lock } = await pairedHubScene();
  const first = await owner.give(lock, "Ana", { pin: "482915", schedule: stay("02", "04") });
  const second = await owner.give(lock, "Ben", { pin: "731046", schedule: stay("04", "06") });
  expect([labelOf(owner, first), door.writes]).toEqual(["Starts later", []]);

  hub.setOnline(false);
  await world.jumpTo("2027-03-02T15:00:00Z");
  expect([door.keypad("482915"), door.keypad("731046")]).toEqual([true, false]);
  expect(labelOf(owner, first)).toBe("May not have started");
  await world.jumpTo("2027-03-04T15:00:00Z");
  expect([door.keypad("482915"), door.keypad("731046")]).toEqual([false, true]);

  await hub.kill();
  await world.jumpTo("2027-03-07T09:00:00Z");
  expect(door.keypad("731046")).toBe(true);
  expect(owner.grant(second)).toMatchObject({
    still_opens: true,
    status: { label: "May still open" },
  });
  expect(problemsOf(owner, lock)).toEqual(["still_opens", "gateway_offline"]);
  expect(owner.lock(lock).problems[0].text).toMatch("Ana, Ben may still open the door");

  hub.setOnline(true);
  await hub.start();
  await world.settle(5000);
  expect(door.users.size).toBe(0);
  expect([first, second].map((id) => labelOf(owner, id))).toEqual(["Expired", "Expired"]);
  expect(problemsOf(owner, lock)).toEqual([]);
  const entries = (await owner.logs({ result: "granted" })).map(({ holder_name }) => holder_name);
  expect(entries).toEqual(["Ben", "Ben", "Ana"]);

  // A computer with no clock battery starts up in the middle of the last stay.
  hub.setOnline(false);
  hub.clockSkewMs = -48 * 3_600_000;
  await hub.start();
  await world.settle(120_000);
  expect(door.users.size).toBe(0);
});

test("weekly hours follow door time, and a lock in sync is sent nothing", async () => {
  const { world, owner, door, hub, lock } = await pairedHubScene();
  await owner.act(({ locks }) => locks.changeSettings([lock.id], { time_zone: "Asia/Tokyo" }));
  const weekly = [{ day: 1, start: "22:00", end: "02:00" }];
  const id = await owner.give(lock, "Cleaner", { pin: "482915", schedule: { weekly } });
  await world.jumpTo("2027-03-01T12:59:00Z");
  expect(door.users.size).toBe(0);
  await world.settle(58_000);
  expect(door.keypad("482915")).toBe(true);

  door.commands = [];
  await owner.act(({ locks }) => locks.changeKey(lock.id));
  await world.jumpTo("2027-03-01T16:55:00Z");
  await world.settle(180_000);
  expect([door.commands, labelOf(owner, id), problemsOf(owner, lock)]).toEqual([[], "Active", []]);
  await hub.kill();
  await world.settle();
  expect(labelOf(owner, id)).toBe("Hours unconfirmed");
  await hub.start();
  await world.settle(120_000);
  expect(door.writes).toEqual(["clear"]);
});

test("a slow lock uses up no retry, and a revocation passes the PINs that wait", async () => {
  const { world, owner, door, lock } = await pairedHubScene();
  const leaver = await owner.give(lock, "Leaver", { pin: "482915" });
  door.commandMs = 9000;
  const ids = [];
  for (let n = 0; n < 8; n++) ids.push(await owner.give(lock, `Guest ${n}`, { pin: `73104${n}` }));
  door.commands = [];
  await revoke(owner, leaver);
  for (let second = 0; second < 90; second++) {
    await world.settle(1000);
    expect(problemsOf(owner, lock)).not.toContain("failed");
    if (door.opensFor("482915")) expect(owner.grant(leaver).still_opens).toBe(true);
  }
  expect(door.writes.indexOf("clear")).toBeLessThan(2);
  expect(new Set(ids.map((id) => labelOf(owner, id)))).toEqual(new Set(["Active"]));
  expect(labelOf(owner, leaver)).toBe("Removed");
});

test("a full lock warns ahead, refuses the last to start, and takes them once there is room", async () => {
  const { world, owner, door, lock } = await pairedHubScene({ slots: 3 });
  door.changeUnasked(() => door.add("650218", "other_app", "Grandma"));
  const clash = await owner.give(lock, "Clash", { pin: "650218" });
  expect(owner.grant(clash).status.detail).toMatch(/Another app may have put the same one there/);
  await edit(owner, clash, { pin: "650219" });
  await owner.give(lock, "Ana", { pin: "482915", schedule: stay("02", "04") });
  expect(problemsOf(owner, lock)).toEqual([]);
  const last = await owner.give(lock, "Ben", { pin: "731046", schedule: stay("03", "06") });
  expect(owner.lock(lock).problems).toMatchObject([
    { kind: "crowded", text: expect.stringMatching(/3 Mar.*2 PINs/) },
  ]);

  await world.jumpTo("2027-03-02T15:00:00Z");
  await world.jumpTo("2027-03-03T15:00:00Z");
  await world.settle(40_000);
  expect([labelOf(owner, last), door.keypad("731046")]).toEqual(["Lock storage full", false]);
  await world.jumpTo("2027-03-04T11:00:00Z");
  expect([labelOf(owner, last), door.keypad("731046")]).toEqual(["Active", true]);
  expect([door.keypad("650218"), problemsOf(owner, lock)]).toEqual([true, []]);
});

test("a clear that the lock refuses shows as failed, and holds up no other", async () => {
  const { world, owner, door, lock } = await pairedHubScene();
  const stuck = await owner.give(lock, "Ana", { pin: "482915" });
  door.fault = (command) => (command === "clear" ? "refused" : undefined);
  await revoke(owner, stuck);
  const other = await owner.give(lock, "Ben", { pin: "731046" });
  await world.settle(40_000);
  expect(owner.grant(stuck)).toMatchObject({ still_opens: true, status: { canRetry: true } });
  expect(labelOf(owner, other)).toBe("Active");
  door.fault = () => undefined;
  await world.settle(61_000);
  expect([labelOf(owner, stuck), door.keypad("482915")]).toEqual(["Removed", false]);
});

test("weekly hours are unconfirmed while the lock refuses to clear the PIN", async () => {
  const { world, owner, door, lock } = await pairedHubScene();
  const weekly = [{ day: 1, start: "08:00", end: "09:02" }];
  const id = await owner.give(lock, "Cleaner", { pin: "482915", schedule: { weekly } });
  door.fault = (command) => (command === "clear" ? "refused" : undefined);
  await world.settle(125_000);
  expect([labelOf(owner, id), door.keypad("482915")]).toEqual(["Hours unconfirmed", true]);
  door.fault = () => undefined;
  await world.settle(61_000);
  expect([labelOf(owner, id), door.keypad("482915")]).toEqual(["Active", false]);
});

test("a PIN that lands after it was given up on and revoked is taken off again", async () => {
  const { world, owner, door, lock } = await pairedHubScene();
  door.fault = (command) => (command === "add" ? "late" : undefined);
  const id = await owner.give(lock, "Ana", { pin: "482915" });
  await revoke(owner, id);
  await world.settle(30_000);
  expect([door.writes, door.users.size, labelOf(owner, id)]).toEqual([
    ["add", "clear"],
    0,
    "Removed",
  ]);
});

test("a lockdown is confirmed once the PINs are off and the bolt has moved", async () => {
  const { world, owner, door, lock } = await pairedHubScene();
  const guard = await owner.give(lock, "Guard", { pin: "482915" });
  const tenant = await owner.give(lock, "Tenant", { pin: "731046" });
  await owner.act(({ locks }) => locks.unlock(lock.id));
  door.fault = (command) => (command === "lock" ? "refused" : undefined);
  await owner.act(({ lockdown }) => lockdown.start([lock.id], [owner.grant(guard).person_id]));
  expect([door.keypad("482915"), door.keypad("731046")]).toEqual([true, false]);
  expect(problemsOf(owner, lock)).toEqual(["lockdown_starting"]);

  door.fault = () => undefined;
  await world.settle(61_000);
  expect([door.open, labelOf(owner, tenant)]).toEqual([false, "Locked down"]);
  expect(owner.lock(lock).problems[0].text).toMatch(/Other apps .* still open it/);
  await owner.act(({ lockdown }) => lockdown.end([lock.id]));
  expect([door.keypad("731046"), problemsOf(owner, lock)]).toEqual([true, []]);
});

test("what the lock cannot do is refused before anything is saved", async () => {
  const { world, owner, door, hub, lock } = await pairedHubScene({ maxDigits: 6 });
  await world.phone("buyer@example.com");
  const give = (draft) => owner.give(lock, "Ana", draft);
  await expect(give({ invite_email: "ana@example.com" })).rejects.toThrow(
    "does not take Bluetooth users"
  );
  const refusals = [
    [({ locks }) => locks.changeSettings([lock.id], { toggle_mode: true }), "Flat 1"],
    [({ transfers }) => transfers.send(lock.id, "buyer@example.com"), "cannot be transferred"],
    [({ gateways }) => gateways.unlink(hub.id, [lock.id]), "only its own hub"],
    [({ gateways }) => gateways.remove(hub.id), "still runs 1 lock"],
  ];
  for (const [action, message] of refusals)
    await expect(owner.act(action)).rejects.toThrow(message);
  expect([owner.lock(lock).people, door.writes]).toEqual([0, []]);
});
