import { toDoorTime } from "@smartlock/domain";
import { byOwner, DAY, onGrant } from "../actors";

/** Few, so that two devices often pick the same one. */
export const PINS = ["482915", "591837", "730164", "8264019", "90417352"];
export const TAGS = ["A1", "B2"];

export function someSchedule({ dice, world }) {
  const at = (ms) => toDoorTime(world.clock.now() + ms, "Europe/Berlin");
  return dice.pick([
    { from: null, to: null, weekly: [] },
    { from: null, to: at(dice.pick([-DAY, 90_000, 3 * DAY])), weekly: [] },
    { from: at(dice.pick([-DAY, DAY])), to: null, weekly: [] },
    { from: null, to: null, weekly: [{ day: dice.below(7), start: "22:00", end: "06:00" }] },
  ]);
}

const edit = (changes) =>
  onGrant((history, _, { client }, grant) =>
    client.grants.edit([grant.id], changes(history, grant))
  );

const give = byOwner(async (history, lock, phone) => {
  const { dice, guest } = history;
  const draft = {
    holder_name: "Someone",
    contact: null,
    pin: dice.pick(PINS),
    invite_email: dice.chance(0.25) ? guest.email : null,
    schedule: someSchedule(history),
  };
  const [id] = await phone.client.grants.create([{ lock_id: lock.id, draft }]);
  history.tell("saved", lock, phone, id);
});

const addTag = onGrant(async ({ dice }, lock, { client: { grants } }, { id }) => {
  const onReady = () => lock.door.tag(dice.pick(TAGS));
  await grants.edit([id], {
    add_credentials: [await grants.enrol(lock.id, "nfc", "Tag", { onReady })],
  });
});

/** Giving, changing and ending access. */
export const access = () => ({
  steps: {
    give: [9, give],
    revoke: [8, onGrant((_, __, { client }, { id }) => client.grants.revoke([id]))],
    replacePin: [6, edit(({ dice }) => ({ pin: dice.pick([...PINS, null]) }))],
    reschedule: [6, edit((history) => ({ schedule: someSchedule(history) }))],
    pauseOrResume: [4, edit((_, { paused }) => ({ paused: !paused }))],
    switchBluetooth: [
      2,
      edit(({ guest }, { invite_email }) => ({ invite_email: invite_email ? null : guest.email })),
    ],
    addTag: [2, addTag],
    dropTags: [
      1,
      edit((_, { credentials }) => ({ remove_credentials: credentials.map(({ id }) => id) })),
    ],
    retry: [1, byOwner((_, lock, { client }) => client.locks.retry(lock.id))],
  },
});
