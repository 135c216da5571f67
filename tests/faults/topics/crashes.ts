import { onPhone } from "../actors";

const storage = onPhone(({ dice }, _, phone) => {
  const fault = dice.pick(["die", "die", "fail"]);
  let [sound, faulty] = [dice.below(6), dice.pick([1, 1, 8])];
  phone.storageFault = () => (sound-- <= 0 && faulty-- > 0 ? fault : null);
});

const relaunch = (history) =>
  history.revive(history.phones.find(({ isDead }) => isDead) ?? history.dice.pick(history.phones));

/** Phones and locks fail to write, and start again. */
export const crashes = (history) => ({
  steps: {
    storage: [4, storage],
    relaunch: [5, relaunch],
    restartLock: [1, (_, { door }) => door.restart()],
    flash: [2, ({ dice }, { flash }) => (flash.failingWrites = dice.pick([1, 3]))],
  },

  calm() {
    for (const { flash } of history.locks) flash.failingWrites = 0;
    for (const phone of history.phones) phone.storageFault = null;
  },
});
