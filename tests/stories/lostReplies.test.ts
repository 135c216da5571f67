/** A change arrives but its reply does not, and the line stays bad for a week. */
import { groupDifferences } from "@smartlock/client";
import { decodeMessage, requestSchema } from "@smartlock/protocol";
import { describe, expect, it } from "vitest";
import { messyAccount } from "./messyAccount";
import { addTag, editPerson, givePass, grantAt, idsOf, personOf } from "./peopleSteps";
import { DAY, problemsOf } from "./steps";

const PIN = "264817";
/** A week on, this has passed in Tokyo but not in Berlin. */
const schedule = { to: "2027-03-09T14:00" };

async function give(site, locks = site.locks, pass = {}) {
  site.ben = await givePass(site.owner, { name: "Ben", pin: PIN }, locks, { schedule, ...pass });
}
const lockDown = ({ owner, locks }) =>
  owner.act(({ lockdown }) => lockdown.start(idsOf(locks), []));

/** `wanted` is whether Ben's first PIN, or `tries`, opens in the end. */
const CASES = {
  "giving access": { before() {}, change: (site) => give(site), wanted: true },
  "a new PIN": {
    change: ({ owner, ben }) => editPerson(owner, ben, { pin: "917355" }),
    wanted: false,
    replaced: true,
  },
  "a lost tag": {
    before: (site) => give(site).then(() => addTag(site.owner, site.ben, site.hall, "04B2")),
    change: ({ owner, ben, hall }) =>
      editPerson(owner, ben, { remove_credentials: idsOf(grantAt(owner, ben, hall).credentials) }),
    tries: (door) => door.tag?.("04B2") ?? false,
    wanted: false,
    replaced: true,
  },
  "a group's confirmation": {
    async before(site) {
      const group = site.owner.lock(site.hut).group_id;
      await give(site, [site.hut], { group_ids: [group] });
      await site.owner.act(({ locks }) => locks.move(idsOf(site.locks), group));
    },
    change: ({ owner }) =>
      owner.act(({ groups }) =>
        groups.settleAccess(groupDifferences(owner.state).map((each) => ({ ...each, apply: true })))
      ),
    wanted: true,
  },
  "a lockdown": { change: lockDown, wanted: false },
  "a lockdown's end": {
    before: (site) => give(site).then(() => lockDown(site)),
    change: ({ owner, locks }) => owner.act(({ lockdown }) => lockdown.end(idsOf(locks))),
    wanted: true,
  },
  "replacing a lock": {
    async change({ world, owner, gate }, lose) {
      const [old, fresh] = [gate.door, world.sim.addLock()];
      const hardware_id = fresh.hardwareId;
      // The owner fits the new lock once the phone says that it has taken over.
      const get = () => (owner.lock(gate).hardware_id === hardware_id ? fresh : old);
      Object.defineProperty(gate, "door", { get });
      // A replacement does not start without the server.
      owner.setOnline(true);
      await owner
        .act(({ pairing }) => pairing.replace(gate.id, { hardware_id, onStep: lose }))
        .catch((error) => expect(error.code).toBe("interrupted"));
    },
    wanted: true,
  },
  "a zone correction": {
    change: (site) =>
      site.owner.act(({ locks }) =>
        locks.changeSettings(idsOf(site.locks), { time_zone: "Asia/Tokyo" })
      ),
    wanted: false,
  },
};

const LOSSES = {
  server: ({ network }) => (network.switches.fail = "lose_reply"),
  lock({ radio }) {
    const cut = new Set();
    radio.fault = ({ hardware_id, message }) => {
      if (cut.has(hardware_id)) return "disconnect";
      if (!decodeMessage(message, requestSchema).envelopes?.length) return;
      cut.add(hardware_id);
      return "disconnect_after";
    };
  },
};

const DOUBTS = [
  "still_opens",
  "unconfirmed",
  "waiting",
  "failed",
  "lockdown_starting",
  "lockdown_ending",
  "replacing",
];

describe.each(Object.keys(LOSSES))("with the %s's reply lost", (loss) => {
  it.each(Object.keys(CASES))("both devices say what the keypads do after %s", async (name) => {
    const {
      before = give,
      change,
      tries = (door) => door.keypad(PIN),
      wanted,
      replaced,
    } = CASES[name];
    const site = await messyAccount();
    const { world, owner, sync, locks, hut } = site;
    locks.push((site.gate = await owner.pair("Gate")));
    const tablet = await site.device(owner.email, { radio: { state: "off" } });
    hut.door.set({ in_range: true });
    await owner.act(({ lockdown }) => lockdown.end([site.lab.id]));
    await before(site);
    await sync(owner, tablet);
    hut.door.set({ in_range: false });

    /** Each device either shows its doubt about a door, or is right. */
    async function compare(when) {
      await sync(tablet);
      return locks.map((lock) => {
        const opens = tries(lock.door);
        const sure = [owner, tablet].filter(
          (phone) => !problemsOf(phone, lock).some((kind) => DOUBTS.includes(kind))
        );
        for (const phone of sure) {
          const status = personOf(phone, site.ben) && grantAt(phone, site.ben, lock)?.status;
          const where = `${phone === owner ? "phone" : "tablet"}, ${phone.lock(lock).name}, ${when}`;
          expect
            .soft(opens, `${where}: ${status?.label}`)
            .toBe(status?.kind === "active" && !replaced);
        }
        return { opens, sure: sure.length };
      });
    }

    const lose = () => LOSSES[loss](owner);
    lose();
    await change(site, lose);
    await owner.act((client) => client.sync());
    await compare("at once");
    await world.clock.jump(7 * DAY);
    await owner.launch();
    await compare("a week on");

    owner.network.switches.fail = owner.radio.fault = null;
    hut.door.set({ in_range: true });
    await sync(owner);
    expect(await compare("mended")).toEqual(locks.map(() => ({ opens: wanted, sure: 2 })));
    expect([owner.state.unsent, personOf(tablet, site.ben).grants.length]).toEqual([0, 5]);
  });
});
