/** Seeded histories of edits and faults at the driver's interface. HUB_HISTORIES runs more. */
import { checkSchedule } from "@smartlock/domain";
import { expect, test } from "vitest";
import { Dice } from "../faults/dice";
import { edit, problemsOf, revoke } from "../stories/steps";
import { seededRandom } from "../support/world";
import { pairedHubScene } from "./scriptedLock";

const HISTORIES = Number(process.env.HUB_HISTORIES ?? 12);
const STEPS = 30;
const SLOTS = 4;
const HOUR = 3_600_000;

async function history(seed) {
  const { world, owner, door, hub, lock } = await pairedHubScene({ seed, slots: SLOTS });
  const dice = new Dice(seededRandom(seed + 1000));
  /** Every PIN ever given, with its grant. */
  const pins = new Map();
  const otherPins = new Set();
  let made = 0;
  const newPin = () => String(482_000 + 7 * ++made);
  const inHours = (hours) => new Date(world.clock.now() + hours * HOUR).toISOString().slice(0, 16);
  const liveGrant = () => dice.pick([...pins.values()].filter((id) => !owner.grant(id).revoked));
  const ownUser = () =>
    dice.pick([...door.users.values()].filter(({ origin }) => origin === "hub"));
  const withGrant = (step) => async () => {
    const id = liveGrant();
    if (id) await step(id);
  };
  const faultOnce = (fault) => () => (door.fault = () => ((door.fault = () => undefined), fault));

  async function give() {
    const start = dice.below(3);
    const weekly = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, start: "11:00", end: "14:00" }));
    const schedule = dice.pick([{}, { from: inHours(start), to: inHours(start + 2) }, { weekly }]);
    const pin = newPin();
    pins.set(pin, await owner.give(lock, `Guest ${made}`, { pin, schedule }));
  }
  async function changePin(id) {
    const pin = newPin();
    pins.set(pin, id);
    await edit(owner, id, { pin });
  }
  function meddle() {
    const [user, pin] = [ownUser(), newPin()];
    door.changeUnasked(() => {
      if (user && dice.chance(0.4)) door.users.delete(user.slot);
      else if (user && dice.chance(0.5)) user.origin = "altered";
      if (otherPins.size < 2 && dice.chance(0.5) && door.add(pin)) otherPins.add(pin);
    });
  }
  const steps = {
    give: [6, give],
    revoke: [3, withGrant((id) => revoke(owner, id))],
    pause: [3, withGrant((id) => edit(owner, id, { paused: !owner.grant(id).paused }))],
    changePin: [2, withGrant(changePin)],
    changeKey: [1, () => owner.act(({ locks }) => locks.changeKey(lock.id))],
    wait: [3, () => world.settle(dice.below(20_000))],
    nextHour: [3, () => world.clock.jump(HOUR).then(() => world.settle(dice.below(4000)))],
    meddle: [2, meddle],
    lockLink: [3, () => door.setLink(dice.chance(0.7))],
    internet: [2, () => hub.setOnline(dice.chance(0.7))],
    slow: [1, () => (door.commandMs = dice.pick([20, 400, 5000]))],
    lost: [1, faultOnce("lost")],
    replyLost: [3, faultOnce("reply_lost")],
    refused: [1, faultOnce("refused")],
    killSoon: [2, () => (hub.diesAtWrite = 1 + dice.below(4))],
    restart: [4, () => hub.kill().then(() => hub.start())],
  };

  const isCurrent = (pin, id) => !owner.grant(id).revoked && owner.client.grants.pinOf(id) === pin;
  const isInHours = (grant) => !checkSchedule(grant, world.clock.now(), [[0, 0]]);
  const taken = [];
  for (let step = 0; step < STEPS; step++) {
    const [name, run] = dice.weighted(steps);
    taken.push(name);
    await run();
    await world.settle(100);
    for (const [pin, id] of pins) {
      const grant = owner.grant(id);
      const isEnded = !isCurrent(pin, id) || grant.paused || grant.state === "expired";
      if (isEnded && door.opensFor(pin))
        expect(grant.still_opens, `${pin} after ${taken}`).toBe(true);
    }
  }

  Object.assign(door, { fault: () => undefined, commandMs: 20 });
  door.setLink(true);
  hub.setOnline(true);
  hub.diesAtWrite = Infinity;
  if (!hub.running) await hub.start();
  await world.settle(20_000);
  // Past the wait after a refusal, and to the middle of a minute, when no schedule changes.
  await world.clock.jump(HOUR + 120_000 - (world.clock.now() % 60_000));
  await world.settle(90_000);

  for (const [pin, id] of pins) {
    const grant = owner.grant(id);
    const isFull = grant.sync_error === "slot_full";
    const shouldOpen = isCurrent(pin, id) && !grant.paused && isInHours(grant) && !isFull;
    expect(!!door.opensFor(pin), `${pin} after ${taken}`).toBe(shouldOpen);
    expect(isFull ? door.users.size === SLOTS : grant.synced, `${pin} after ${taken}`).toBe(true);
  }
  expect([...otherPins].every((pin) => door.opensFor(pin))).toBe(true);
  expect(owner.lock(lock).unknown_entries).toHaveLength(otherPins.size);
  expect(problemsOf(owner, lock).filter((kind) => !["refused", "crowded"].includes(kind))).toEqual(
    []
  );
}

test.for(Array.from({ length: HISTORIES }, (_, n) => n + 1))(
  "history %i: ended access never hides that it opens, and the lock ends as wanted",
  history
);
