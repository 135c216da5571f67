/** The server passes on what a lock never said. The owner is far away, and a gateway carries. */
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { alterReplies, DAY, goOnline, problemsOf, remotePhone, revoke } from "./steps";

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
])("the owner is warned when the server confirms a revocation %s", async (_, alter) => {
  const { owner, lock, door, ada } = await farDoor();
  alterReplies(owner, alter);
  await revoke(owner, ada);
  expect(door.keypad(PIN)).toBe(true);
  expect(problemsOf(owner, lock)).toContain("unverified");
  owner.setOnline(false);
  await owner.launch();
  expect(problemsOf(owner, lock)).toContain("unverified");
});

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
  const tablet = await world.phone(undefined, { radio: { state: "off" }, signedOut: true });
  alterReplies(tablet, (reply) => reply.grants?.splice(0) && reply.people.splice(0));
  await tablet.signIn();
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
