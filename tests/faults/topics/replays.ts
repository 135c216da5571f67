import assert from "node:assert/strict";
import { UNLOCK_TIMEOUT_MS } from "@smartlock/domain";

/** A request no longer than this carries no envelope, so replaying it tests nothing. */
const BARE_REQUEST_BYTES = 60;

/** Someone who has listened all along plays some of it back, in any order and to any lock. */
export function replays({ dice, phones, world, start }) {
  const frames = [];
  const requests = [];
  for (const { network } of phones) {
    const { adapter } = network;
    network.adapter = (config) => {
      const repeatable = config.method !== "get" && !/auth|transfers/.test(config.url);
      if (repeatable) requests.push(config);
      return adapter(config);
    };
  }

  function replayFrames({ door, flash }) {
    for (const { message, at } of dice.sample(frames, 16)) {
      const logged = flash.events.length;
      door.handle(message);
      const opened = flash.events.slice(logged).some(({ result }) => result === "granted");
      assert.ok(
        !opened || world.clock.now() - at <= UNLOCK_TIMEOUT_MS,
        "An old frame opened the door"
      );
    }
  }

  function replayRequests() {
    for (const config of dice.sample(requests, 4))
      start(world.api.adapter(config).catch(() => null));
  }

  return {
    overheard({ message }) {
      if (message.length > BARE_REQUEST_BYTES) frames.push({ message, at: world.clock.now() });
    },

    steps: {
      replayFrames: [5, (_, lock) => replayFrames(lock)],
      replayRequests: [4, replayRequests],
    },

    disturb(lock) {
      replayFrames(lock);
      replayRequests();
    },
  };
}
