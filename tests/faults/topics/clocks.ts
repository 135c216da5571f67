import { DAY, onPhone } from "../actors";

/** Phones and locks with the wrong time. */
export const clocks = () => ({
  steps: {
    phoneClock: [
      1,
      onPhone(({ dice }, _, phone) => (phone.clockSkewMs = dice.pick([-2 * DAY, 0, 2 * DAY]))),
    ],
    lockClock: [
      1,
      ({ dice, world }, { door }) =>
        door.set({ clock: world.clock.now() + dice.pick([-5, 5]) * DAY }),
    ],
    batterySwap: [1, (_, { door }) => door.batterySwap()],
  },
});
