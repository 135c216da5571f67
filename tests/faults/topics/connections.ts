import { onPhone } from "../actors";

const RADIO_FAULTS = ["drop_request", "drop_reply", "disconnect", "disconnect_after", "repeat"];

const network = onPhone(({ dice }, _, { network: { switches } }) => {
  switches.fail = dice.pick([null, null, "offline", "offline", "server_error", "lose_reply"]);
  switches.delayMs = dice.pick([0, 0, 300]);
});

/** The server forgets what it held in memory, and what it was answering. */
function cutServer({ world, phones }) {
  for (const { switches } of [world.api, ...phones.map(({ network }) => network)]) {
    const before = switches.fail;
    switches.fail = "offline";
    switches.fail = before;
  }
}

/** Radios, networks and the gateway fail, and come right again. */
export function connections(history) {
  const { dice, gateway } = history;
  let noise = 0;
  for (const { radio } of [...history.phones, gateway].filter(Boolean)) {
    radio.fault = (request) => {
      history.tell("overheard", request);
      if (!dice.chance(noise)) return null;
      return dice.chance(0.25)
        ? { delay_ms: dice.pick([200, 4000, 12_000]) }
        : dice.pick(RADIO_FAULTS);
    };
  }

  return {
    begin() {
      for (const phone of history.phones) {
        if (dice.chance(0.5)) phone.radio.setState("off");
        if (dice.chance(0.3)) phone.setOnline(false);
      }
      noise = dice.pick([0, 0.15, 0.4]);
    },

    steps: {
      range: [8, onPhone((_, __, { radio }) => radio.setState(dice.chance(0.5) ? "on" : "off"))],
      network: [8, network],
      noise: [3, () => (noise = dice.pick([0, 0.2, 0.7]))],
      gateway: [
        3,
        () => gateway?.set({ online: dice.chance(0.5), delay_ms: dice.pick([0, 0, 900, 17_000]) }),
      ],
      restartGateway: [1, () => gateway?.restart()],
      cutServer: [1, cutServer],
      unauthorised: [1, onPhone((_, __, phone) => (phone.network.switches.unauthorised = true))],
    },

    quietAir: () => (noise = 0),

    calm() {
      noise = 0;
      gateway?.set({ online: true, delay_ms: 0 });
      for (const phone of history.phones) {
        Object.assign(phone.network.switches, { fail: null, delayMs: 0, unauthorised: false });
        phone.radio.setState(phone === history.guest ? "on" : "off");
      }
    },
  };
}
