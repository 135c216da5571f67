import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { edit, goOnline, remotePhone, revoke } from "./steps";

async function twoDevices(prepare = async () => {}) {
  const setting = await scene();
  const prepared = await prepare(setting);
  const tablet = await remotePhone(setting.world);
  tablet.setOnline(false);
  return { ...setting, prepared, tablet, both: [setting.owner, tablet] };
}

it("loses nothing when two devices are offline in turn", async () => {
  const { world, owner, lock, door, tablet, both, prepared } = await twoDevices(
    async ({ owner, lock }) => [
      await owner.give(lock, "Ada", { pin: "482915" }),
      await owner.give(lock, "Ben", { pin: "591837" }),
    ]
  );
  const [ada, ben] = prepared;
  await edit(tablet, ada, { pin: "606061" });
  await tablet.give(lock, "Cy", { pin: "707071" });
  await tablet.act(({ locks }) => locks.rename(lock.id, "Cellar"));
  owner.setOnline(false);
  await goOnline(world, tablet);
  await edit(owner, ada, { holder_name: "Ada L." });
  await revoke(owner, ben);
  await owner.act(({ locks }) => locks.changeSettings([lock.id], { toggle_mode: true }));
  await goOnline(world, owner);

  for (const phone of both) {
    const grants = phone.state.grants.get(lock.id);
    expect(grants.map(({ holder_name, status }) => `${holder_name} ${status.kind}`)).toEqual([
      "Ada L. active",
      "Ben removed",
      "Cy active",
    ]);
    expect(phone.lock(lock)).toMatchObject({ name: "Cellar", toggle_mode: true, problems: [] });
  }
  const pins = ["482915", "591837", "606061", "707071"];
  expect(pins.map((pin) => door.keypad(pin))).toEqual([false, false, true, true]);
});

it("keeps both grants when each device picked the same PIN, even if the later one got to the lock", async () => {
  const { world, owner, lock, tablet } = await twoDevices();
  owner.radio.setState("off");
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  tablet.radio.setState("on");
  const ben = await tablet.give(lock, "Ben", { pin: "482915" });
  await goOnline(world, tablet);
  expect(owner.grant(ben).state).toBe("active");
  expect(owner.grant(ada).sync_error).toBe("duplicate");
  expect(owner.lock(lock).unknown_entries).toEqual([]);
});

it("lets an edit win over one that it has seen, though its clock is behind", async () => {
  const { world, owner, lock, door, tablet } = await twoDevices();
  tablet.clockSkewMs = 86_400_000;
  const id = await tablet.give(lock, "Ada", { pin: "482915" });
  await goOnline(world, tablet);
  await edit(owner, id, { pin: "591837" });
  expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, true]);
});

it.each(["first", "last"])(
  "ungroups a lock that was moved into a group whose deletion arrives %s",
  async (order) => {
    const { world, owner, lock, tablet, both, prepared } = await twoDevices(({ owner }) =>
      owner.act(({ groups }) => groups.create("Site 1"))
    );
    owner.setOnline(false);
    await owner.act(({ groups }) => groups.remove(prepared));
    await tablet.act(({ locks }) => locks.move([lock.id], prepared));
    await goOnline(world, ...(order === "first" ? both : [tablet, owner]));
    for (const phone of both) {
      expect(phone.lock(lock)).toMatchObject({ group: null, group_id: null });
      expect(phone.state).toMatchObject({ groups: [], unsent: 0 });
    }
  }
);

it("shows a group that both devices made as one, and renames and deletes it as one", async () => {
  const { world, owner, lock, tablet, both } = await twoDevices();
  const second = await owner.pair("Storage B", { group: "Site 1" });
  const twin = await tablet.act(({ groups }) => groups.create("SITE 1"));
  await tablet.act(({ locks }) => locks.move([lock.id], twin));
  await goOnline(world, tablet);
  expect(owner.state.groups).toHaveLength(1);
  expect(tablet.state.groups).toEqual(owner.state.groups);

  const groupsSeen = () => both.flatMap((phone) => [lock, second].map((l) => phone.lock(l).group));
  await owner.act(({ groups }) => groups.rename(owner.state.groups[0].id, "North"));
  expect(groupsSeen()).toEqual(Array(4).fill("North"));
  await tablet.act(({ groups }) => groups.remove(twin));
  expect(groupsSeen()).toEqual(Array(4).fill(null));
});

it("keeps apart two groups that were renamed alike, and says so until one is renamed", async () => {
  const { world, owner, tablet, both, prepared } = await twoDevices(async ({ owner }) => [
    await owner.pair("Unit 1", { group: "Site 1" }),
    await owner.pair("Unit 2", { group: "Site 2" }),
  ]);
  const [first, second] = owner.state.groups;
  await owner.act(({ groups }) => groups.rename(first.id, "North"));
  await world.settle(5000);
  await tablet.act(({ groups }) => groups.rename(second.id, "North"));
  await goOnline(world, tablet);
  for (const phone of both) {
    expect(prepared.map((lock) => phone.lock(lock).group)).toEqual(["North", "North (2)"]);
    expect(phone.state.groups[1].contested_name).toBe("North");
  }
  await owner.act(({ groups }) => groups.rename(second.id, "South"));
  await goOnline(world, tablet);
  expect(prepared.map((lock) => tablet.lock(lock).group)).toEqual(["North", "South"]);
  expect(tablet.state.groups[1].contested_name).toBeUndefined();
});
