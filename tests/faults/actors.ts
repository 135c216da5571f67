/** Who takes a step. Each of these makes a step, which is called with the history and one lock. */

export const DAY = 86_400_000;

export const grantsOn = (phone, lock) =>
  phone.isDead ? [] : (phone.state.grants.get(lock.id) ?? []);

/** Until it hears of a replacement, what an owner's device says is about the old lock. */
export const knowsFittedLock = (lock) => (phone) =>
  !phone.isDead && phone.lock(lock)?.hardware_id === lock.door.hardwareId;

export const onPhone = (act) => (history, lock) =>
  act(history, lock, history.dice.pick(history.phones));

/** One of the devices that believe they own the lock. The history goes on while it acts. */
export const byOwner = (act) => (history, lock) => {
  const phone = history.dice.pick(history.phones.filter((p) => !p.isDead && p.lock(lock)));
  if (phone) history.start(act(history, lock, phone));
};

/** An owner, on one grant that is not revoked. What the app accepts must be kept. */
export const onGrant = (act) =>
  byOwner(async (history, lock, phone) => {
    const grant = history.dice.pick(grantsOn(phone, lock).filter(({ revoked }) => !revoked));
    if (!grant) return;
    await act(history, lock, phone, grant);
    history.tell("saved", lock, phone, grant.id);
  });
