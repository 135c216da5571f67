/** An account that uses every feature, for the stories about what happens to a whole account. */
import { HubOnSite } from "../hub/hubOnSite";
import { PAIRING_CODE, ScriptedLock } from "../hub/scriptedLock";
import { ALWAYS } from "../support/phone";
import { restorableScene } from "../support/restorableScene";
import { importer, ownFile } from "./importSteps";
import { addTag, everywhere, givePass } from "./peopleSteps";
import { DAY } from "./steps";

export async function giveInstantCode(phone, name, lock, times = {}) {
  const schedule = { ...ALWAYS, ...times };
  const { offer, reason } = phone.client.instant.offer(lock.id, schedule);
  if (!offer) throw new Error(reason);
  const seeds = await phone.act(({ instant }) => instant.reserve([offer]));
  return givePass(phone, { name }, [lock], { schedule, seeds });
}

/** Hall has a gateway, Hut is out of range, Lab is locked down and Flat is a Matter lock. */
export async function messyAccount() {
  const setting = await restorableScene("sqlite");
  const { world, owner, lock: hall } = setting;
  async function sync(...phones) {
    for (const phone of [...phones, ...phones]) {
      await phone.act((client) => client.sync());
      await world.settle(35_000);
    }
    for (const phone of phones) await phone.act((client) => client.sync());
  }
  const hut = await owner.pair("Hut", { group: "North" });
  const lab = await owner.pair("Lab");
  await owner.linkGateway([hall]);
  const door = new ScriptedLock(world.clock);
  door.commandMs = door.commissioningMs = 0;
  const hub = await new HubOnSite(world, door.network).start();
  hub.id = await owner.act(({ hubs }) => hubs.link(hub.running.hub.setupCode));
  await sync(owner);
  const flat = { ...(await hub.pair(owner, PAIRING_CODE)), door };
  const locks = [hall, hut, lab, flat];

  const people = {
    ada: await givePass(owner, { name: "Ada", pin: "482915" }, locks),
    namesake: await givePass(owner, { name: "Ada", pin: "591837" }, [hall, hut]),
    paused: await givePass(owner, { name: "Pia", pin: "602719" }, locks),
    expired: await givePass(owner, { name: "Eve", pin: "730164" }, locks, {
      schedule: { to: "2027-03-01T20:00" },
    }),
  };
  await addTag(owner, people.ada, hall, "04A1");
  await everywhere(owner, "pause", people.paused);
  await importer(owner).apply(ownFile("Hut,North,Ines,,846203,2027-03-08,2027-03-12,"));
  await owner.act(({ lockdown }) => lockdown.start([lab.id], [people.ada]));
  const helper = await setting.device("sam@example.com");
  await owner.act(({ helpers }) => helpers.ask(owner.lock(hut).group_id, helper.email));
  await sync(owner);
  hut.door.set({ in_range: false });
  await world.clock.jump(DAY);
  await sync(owner);
  const stay = { from: "2027-03-08T15:00", to: "2027-03-12T11:00" };
  people.guest = await giveInstantCode(owner, "Dana", hut, stay);
  await sync(owner);
  return { ...setting, sync, hall, hut, lab, flat, locks, hub, helper, people };
}
