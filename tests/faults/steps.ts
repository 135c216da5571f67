import assert from "node:assert/strict";
import { toDoorTime, UNLOCK_TIMEOUT_MS } from "@smartlock/domain";

const DAY = 86_400_000;
/** Few, so that two devices often pick the same one. */
const PINS = ["482915", "591837", "730164", "8264019", "90417352"];
/** A request no longer than this carries no envelope, so replaying it tests nothing. */
const BARE_REQUEST_BYTES = 60;
const RADIO_FAULTS = ["drop_request", "drop_reply", "disconnect", "disconnect_after", "repeat"];

function someSchedule({ dice, world }) {
  const at = (ms) => toDoorTime(world.clock.now() + ms, "Europe/Berlin");
  return dice.pick([
    { from: null, to: null, weekly: [] },
    { from: null, to: at(dice.pick([-DAY, 90_000, 3 * DAY])), weekly: [] },
    { from: at(dice.pick([-DAY, DAY])), to: null, weekly: [] },
    { from: null, to: null, weekly: [{ day: dice.below(7), start: "22:00", end: "06:00" }] },
  ]);
}

/** Has one of the devices that believe they own the lock do something. */
const byOwner = (act) => (history) => {
  const phone = history.dice.pick(history.phones.filter((p) => !p.isDead && p.lock(history.lock)));
  if (phone) history.start(act(history, phone));
};

const onGrant = (act) =>
  byOwner(async (history, phone) => {
    const grant = history.dice.pick(
      history.oracle.grantsOn(phone).filter(({ revoked }) => !revoked)
    );
    if (!grant) return;
    await act(history, phone.client.grants, grant);
    history.oracle.saved(phone, grant.id);
  });

const edit = (changes) =>
  onGrant((history, grants, grant) => grants.edit([grant.id], changes(history, grant)));
const onPhone = (act) => (history) => act(history, history.dice.pick(history.phones));

/** Someone who has listened to the radio all along plays some of it back, in any order. */
export function replayFrames({ dice, overheard, lock, world, oracle }) {
  for (const heard of dice.sample(overheard, 12)) {
    const logged = oracle.events.length;
    lock.door.handle(heard.message);
    const opened = oracle.events.slice(logged).some(({ result }) => result === "granted");
    assert.ok(
      !opened || world.clock.now() - heard.at <= UNLOCK_TIMEOUT_MS,
      "An old frame opened the door"
    );
  }
}

export function replayRequests({ dice, requests, world, start }) {
  for (const config of dice.sample(requests, 4)) start(world.api.adapter(config).catch(() => null));
}

/** What people do. */
const USES = {
  give: [
    9,
    byOwner(async (history, phone) => {
      const { dice, lock } = history;
      const draft = {
        holder_name: "Someone",
        contact: null,
        pin: dice.pick(PINS),
        invite_email: dice.chance(0.25) ? history.guest.email : null,
        schedule: someSchedule(history),
      };
      const [id] = await phone.client.grants.create([{ lock_id: lock.id, draft }]);
      history.oracle.saved(phone, id);
    }),
  ],
  revoke: [8, onGrant((_, grants, { id }) => grants.revoke([id]))],
  replacePin: [6, edit(({ dice }) => ({ pin: dice.pick([...PINS, null]) }))],
  reschedule: [6, edit((history) => ({ schedule: someSchedule(history) }))],
  pauseOrResume: [4, edit((_, { paused }) => ({ paused: !paused }))],
  switchBluetooth: [
    2,
    edit(({ guest }, { invite_email }) => ({ invite_email: invite_email ? null : guest.email })),
  ],
  addTag: [
    2,
    onGrant(async ({ dice, lock }, grants, { id }) => {
      const onReady = () => lock.door.tag(dice.pick(["A1", "B2"]));
      await grants.edit([id], {
        add_credentials: [await grants.enrol(lock.id, "nfc", "Tag", { onReady })],
      });
    }),
  ],
  dropTags: [
    1,
    edit((_, { credentials }) => ({ remove_credentials: credentials.map(({ id }) => id) })),
  ],
  toggleMode: [
    1,
    byOwner(({ dice, lock }, { client }) => client.locks.setToggleMode(lock.id, dice.chance(0.5))),
  ],
  retry: [1, byOwner(({ lock }, { client }) => client.locks.retry(lock.id))],
  changeKey: [2, byOwner(({ lock }, { client }) => client.locks.changeKey(lock.id))],
  transfer: [
    6,
    byOwner(async (history, phone) => {
      const { recipient, lock, oracle } = history;
      if (!recipient || phone === recipient) return;
      const { saveCount } = oracle;
      const { id } = await phone.client.transfers.send(lock.id, recipient.email);
      history.offer = { id, sender: phone, saveCount };
    }),
  ],
  accept: [
    10,
    ({ offer, recipient, start }) =>
      offer && !recipient.isDead && start(recipient.client.transfers.accept(offer.id)),
  ],
  typePin: [5, ({ dice, lock }) => lock.door.keypad(dice.pick(PINS))],
  showTag: [1, ({ dice, lock }) => lock.door.tag(dice.pick(["A1", "B2"]))],
  unlock: [
    4,
    onPhone(({ lock, start }, phone) => phone.isDead || start(phone.client.locks.unlock(lock.id))),
  ],
};

/** What goes wrong, and comes right again. */
const FAULTS = {
  range: [8, onPhone(({ dice }, { radio }) => radio.setState(dice.chance(0.5) ? "on" : "off"))],
  network: [
    8,
    onPhone(({ dice }, { network: { switches } }) => {
      switches.fail = dice.pick([null, null, "offline", "offline", "server_error", "lose_reply"]);
      switches.delayMs = dice.pick([0, 0, 300]);
    }),
  ],
  noise: [3, (history) => (history.noise = history.dice.pick([0, 0.2, 0.7]))],
  gateway: [
    3,
    ({ dice, gateway }) =>
      gateway?.set({ online: dice.chance(0.5), delay_ms: dice.pick([0, 0, 900, 17_000]) }),
  ],
  restartGateway: [1, ({ gateway }) => gateway?.restart()],
  /** The server forgets what it held in memory, and what it was answering. */
  cutServer: [
    1,
    ({ world, phones }) => {
      for (const { switches } of [world.api, ...phones.map(({ network }) => network)]) {
        const before = switches.fail;
        switches.fail = "offline";
        switches.fail = before;
      }
    },
  ],
  storage: [
    4,
    onPhone(({ dice }, phone) => {
      const fault = dice.pick(["die", "die", "fail"]);
      let [sound, faulty] = [dice.below(6), dice.pick([1, 1, 8])];
      phone.storageFault = () => (sound-- <= 0 && faulty-- > 0 ? fault : null);
    }),
  ],
  relaunch: [
    5,
    (history) =>
      history.revive(
        history.phones.find(({ isDead }) => isDead) ?? history.dice.pick(history.phones)
      ),
  ],
  unauthorised: [1, onPhone((_, phone) => (phone.network.switches.unauthorised = true))],
  phoneClock: [
    1,
    onPhone(({ dice }, phone) => (phone.clockSkewMs = dice.pick([-2 * DAY, 0, 2 * DAY]))),
  ],
  lockClock: [
    1,
    ({ dice, lock, world }) =>
      lock.door.set({ clock: world.clock.now() + dice.pick([-5, 5]) * DAY }),
  ],
  batterySwap: [1, ({ lock }) => lock.door.batterySwap()],
  restartLock: [1, ({ lock }) => lock.door.restart()],
  flash: [2, (history) => (history.failingFlashWrites = history.dice.pick([1, 3]))],
  replayFrames: [5, replayFrames],
  replayRequests: [4, replayRequests],
};

export const STEPS = { ...USES, ...FAULTS };

export function radioFault(history) {
  return ({ message }) => {
    const { dice, world } = history;
    if (message.length > BARE_REQUEST_BYTES)
      history.overheard.push({ message, at: world.clock.now() });
    if (!dice.chance(history.noise)) return null;
    return dice.chance(0.25)
      ? { delay_ms: dice.pick([200, 4000, 12_000]) }
      : dice.pick(RADIO_FAULTS);
  };
}
