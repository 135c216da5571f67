/** The server passes on what a lock never said. The owner is far away, and a gateway carries. */
import { eventNotes, UNVERIFIED_EVENT } from "@smartlock/client";
import { expect, it } from "vitest";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";
import { alterReplies, DAY, goOnline, problemsOf, remotePhone, revoke, walkUp } from "./steps";

const PIN = "482915";

async function farDoor() {
  const { world, owner, lock, door } = await scene();
  await owner.linkGateway([lock]);
  owner.radio.setState("off");
  const ada = await owner.give(lock, "Ada", { pin: PIN });
  await world.settle(3000);
  expect([owner.grant(ada).status.label, problemsOf(owner, lock)]).toEqual(["Active", []]);
  door.set({ gateway_range: false });
  return { world, owner, lock, door, ada };
}

/** In a page of changes, or as the reply to an upload. */
const grantsIn = (reply) => reply.grants ?? (reply.holder_name ? [reply] : []);

function confirmRevocations(reply) {
  for (const grant of grantsIn(reply).filter(({ revoked }) => revoked))
    grant.held = { ok: true, grant: grant.id, rev: 1000, deleted: true };
}

it.each([
  ["in every reply", confirmRevocations],
  ["only in its reply to the upload", (reply) => reply.grants || confirmRevocations(reply)],
  [
    "and passes the lock off as one that makes no tally",
    (reply) => {
      confirmRevocations(reply);
      for (const lock of reply.locks ?? [])
        Object.assign(lock, { tally: null, capabilities: ["pin"], status_serial: 2 ** 50 });
    },
  ],
])("a PIN still shows as opening when the server confirms its revocation %s", async (_, alter) => {
  const { owner, lock, door, ada } = await farDoor();
  alterReplies(owner, alter);
  await revoke(owner, ada);
  expect([door.keypad(PIN), owner.grant(ada).status.kind]).toEqual([true, "still_opens"]);
  expect(problemsOf(owner, lock)).toContain("still_opens");
});

it("an unused instant code is not removed on the server's word, and the owner's visit ends it", async () => {
  const { world, owner, lock, door } = await farDoor();
  const [{ grant_ids }] = await owner.act(async ({ instant, people }) => {
    const seeds = await instant.reserve([instant.offer(lock.id, ALWAYS).offer]);
    const passes = [{ lock_ids: [lock.id], schedule: ALWAYS, seeds }];
    return people.give([{ person: { name: "Dana" }, passes }]);
  });
  const [id] = grant_ids;
  const code = owner.client.grants.pinOf(id);
  alterReplies(owner, confirmRevocations);
  await revoke(owner, id);
  expect(owner.grant(id).status.kind).toBe("still_opens");
  await walkUp(world, owner);
  expect([owner.grant(id).status.kind, door.keypad(code)]).toEqual(["removed", false]);
});

async function newDevice(world, alter) {
  const tablet = await world.phone(undefined, { radio: { state: "off" }, signedOut: true });
  alterReplies(tablet, alter);
  await tablet.signIn();
  return tablet;
}

it("a new device is warned when the server passes a lock off as too old for a tally", async () => {
  const { world, owner, lock, ada } = await farDoor();
  await revoke(owner, ada);
  const tablet = await newDevice(world, (reply) => {
    confirmRevocations(reply);
    for (const each of reply.locks ?? [])
      Object.assign(each, { tally: null, capabilities: ["pin"] });
  });
  expect(problemsOf(tablet, lock)).toContain("unverified");
  tablet.setOnline(false);
  await tablet.launch();
  expect(problemsOf(tablet, lock)).toContain("unverified");
});

it("a new device is soon warned when the server shows a working PIN as paused", async () => {
  const { world, lock } = await farDoor();
  const tablet = await newDevice(world, (reply) => {
    for (const grant of grantsIn(reply)) grant.paused = true;
    reply.people?.splice(0);
  });
  await world.settle(40_000);
  await goOnline(world, tablet);
  expect(problemsOf(tablet, lock)).toContain("unverified");
});

/** Has the owner download the lock with these changes, as if from its latest report. */
function showLockAs(owner, lock, changes) {
  alterReplies(owner, (reply) => {
    for (const each of reply.locks ?? (reply.hardware_id ? [reply] : []))
      Object.assign(each, changes);
  });
  return owner.act(({ locks }) => locks.rename(lock.id, "Far door"));
}

it.each([
  { battery_pct: 3 },
  { open: true },
  { slots_used: 0 },
  { clock_error_minutes: 90 },
  { battery_updated_at: 2 ** 41 },
])("the owner is warned when the server makes up %j", async (changes) => {
  const { owner, lock } = await farDoor();
  await showLockAs(owner, lock, changes);
  expect(problemsOf(owner, lock)).toContain("unverified");
});

it("a lock is not shown as heard from after its last reading, or as reset without its receipt", async () => {
  const { world, owner, lock } = await farDoor();
  const { last_seen_at } = owner.lock(lock);
  const later = world.clock.now() + DAY;
  await showLockAs(owner, lock, { last_seen_at: later, synced_at: later, door_pairing: null });
  expect(owner.lock(lock)).toMatchObject({ last_seen_at, synced_at: last_seen_at });
  expect(problemsOf(owner, lock)).not.toContain("reset");
});

it("a lock that leaves without the receipt of its wipe is news, and one with it is not", async () => {
  const { world, owner, lock, door } = await farDoor();
  const tablet = await remotePhone(world);
  alterReplies(owner, ({ removed = [] }) => removed.forEach((each) => delete each.reset_report));
  await owner.act(({ locks }) => locks.remove(lock.id));
  door.set({ gateway_range: true });
  await world.settle(10_000);
  expect([tablet.state.locks.size, tablet.state.transferNews]).toEqual([0, []]);
  expect(owner.state.transferNews[0].text).toMatch(
    /^Storage A left .* without confirming the wipe/
  );
  const deletion = owner.act((client) => client.deleteAccount({ password: owner.password }));
  await expect(deletion).rejects.toMatchObject({ code: "unwiped" });
});

it.each([
  [{ result: "denied" }, null, "Ada"],
  [{ occurred_at: 1 }, null, "Ada"],
  [{ proof: null }, null, "Ada"],
  [{ holder_name: "Ben" }, expect.any(String), "Ada"],
])(
  "an event with %j is shown as the lock told it, or as not verified",
  async (changes, proof, holder_name) => {
    const { world, owner, lock, door } = await farDoor();
    door.keypad(PIN);
    await walkUp(world, owner);
    await owner.act(({ locks }) => locks.changeKey(lock.id));
    alterReplies(owner, ({ items = [] }) =>
      items.forEach((event) => Object.assign(event, changes))
    );
    const [event] = await owner.logs();
    expect(event).toMatchObject({ proof, holder_name });
    expect(eventNotes(event)).toBe(proof ? "" : UNVERIFIED_EVENT);
  }
);

it("the owner is warned when the server calls a grant active, until the lock really has it", async () => {
  const { world, owner, lock, door, ada } = await farDoor();
  const { rev } = owner.grant(ada).held;
  const mend = alterReplies(owner, (reply) => {
    for (const grant of grantsIn(reply))
      grant.held ??= { ok: true, grant: grant.id, slot: 2, rev, stamps: grant.stamps };
  });
  await owner.give(lock, "Ben", { pin: "591837" });
  expect(problemsOf(owner, lock)).toContain("unverified");
  mend();
  door.set({ gateway_range: true });
  await goOnline(world, owner);
  expect([door.keypad("591837"), problemsOf(owner, lock)]).toEqual([true, []]);
});

it("the owner is warned when the server reports a lockdown that the lock does not have", async () => {
  const { owner, lock } = await farDoor();
  alterReplies(owner, ({ locks = [] }) => {
    for (const each of locks) each.lockdown_held = { on: true, ordered_at: 1 };
  });
  await owner.act(({ locks }) => locks.changeSettings([lock.id], { toggle_mode: true }));
  expect(problemsOf(owner, lock)).toContain("unverified");
});

it("a new device is warned when the server leaves out someone whom the lock holds", async () => {
  const { world, lock } = await farDoor();
  expect(problemsOf(await remotePhone(world), lock)).not.toContain("unverified");
  const tablet = await newDevice(
    world,
    (reply) => reply.grants?.splice(0) && reply.people.splice(0)
  );
  expect(problemsOf(tablet, lock)).toContain("unverified");
});

it("no lock is paired while the server's clock and the device's disagree", async () => {
  const { world, owner } = await scene();
  const mend = alterReplies(owner, (reply) => reply.now && (reply.now += 10 * DAY));
  await goOnline(world, owner);
  const door = world.sim.addLock();
  await expect(owner.pair("Shed", { door })).rejects.toThrow("over two hours apart");
  expect(door.snapshot().paired).toBe(false);
  mend();
  await owner.pair("Shed", { door });
  expect(Math.abs(door.snapshot().now - world.clock.now())).toBeLessThan(5000);
});
