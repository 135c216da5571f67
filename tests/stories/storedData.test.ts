import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { remotePhone } from "./steps";

const damage =
  (part, spoil = () => '{"rec') =>
  (stored) => {
    const key = [...stored.keys()].find((key) => key.includes(part));
    stored.set(key, spoil(stored.get(key)));
  };

it.each([
  ["lock record is damaged", damage("/lock/")],
  ["grant record is damaged", damage("/grant/")],
  ["grant record is damaged", damage("/grant/", (text) => text.replace('"revoked":false,', ""))],
  ["newer version", (stored) => stored.set("device", '{"format":999,"id":"00000001"}')],
])("reports unreadable storage and writes nothing: %s", async (problem, spoil) => {
  const { world, owner, lock } = await scene();
  const id = await owner.give(lock, "Ada", { pin: "482915" });
  const sound = new Map(owner.stored);
  spoil(owner.stored);
  const spoilt = new Map(owner.stored);
  await owner.launch();
  await expect(owner.signIn()).rejects.toThrow(problem);
  await world.settle(60_000);
  expect(owner.state.phase).toBe("unreadable");
  expect(owner.stored).toEqual(spoilt);
  expect(owner.errors.splice(0)).toHaveLength(2);

  owner.stored = sound;
  await world.run(owner.client.start());
  expect(owner.client.grants.pinOf(id)).toBe("482915");
});

it("opens a saved sample of format 1 whole, with its unsent work", async () => {
  const { world } = await scene();
  const sample = JSON.parse(readFileSync(new URL("phone-format-1.json", import.meta.url), "utf8"));
  const phone = await world.phone(undefined, { signedOut: true, radio: { state: "off" } });
  phone.setOnline(false);
  phone.stored = new Map(Object.entries(sample.stored));
  phone.secrets = new Map(Object.entries(sample.secrets));
  await phone.launch();
  const [lock] = phone.state.locks.values();
  expect(lock).toMatchObject({ name: "Storage A", group: "Site 1", battery_pct: 100 });
  const shown = ({ id, status }) => [phone.client.grants.pinOf(id), status.kind];
  expect(phone.state.grants.get(lock.id).map(shown)).toEqual([
    ["482915", "active"],
    ["591837", "still_opens"],
  ]);
  expect(phone.state.unsent).toBe(1);
});

it.each([
  ["👩‍👩‍👧 🔑", "👩‍👩‍👧 🔑"],
  ["باب المخزن", "باب المخزن"],
  ["<b>x</b> $& {code}", "<b>x</b> $& {code}"],
  [`'); DROP "locks" --`, `'); DROP "locks" --`],
  ["A\r\nBcc: x@example.com", "A Bcc: x@example.com"],
])("keeps %j as text on other devices, in the log, the message and mail", async (typed, name) => {
  const { world, owner } = await scene();
  await owner.act(({ account }) => account.setDisplayName(typed));
  const lock = await owner.pair(typed, { group: typed });
  const id = await owner.give(lock, typed, { pin: "482915", invite_email: "guest@example.com" });
  lock.door.keypad("482915");
  await world.settle();
  const [{ subject, text }] = world.sim.mail.inbox("guest@example.com");
  expect(subject).toBe("You have been given access in Smart Lock Manager");
  expect(text.startsWith(`${name} (`)).toBe(!/[/:]/.test(name));
  const [tablet, guest] = [await remotePhone(world), await remotePhone(world, "guest@example.com")];
  expect(tablet.lock(lock)).toMatchObject({ name, group: name });
  expect(await tablet.logs()).toMatchObject([{ holder_name: name }]);
  expect(tablet.client.grants.shareMessage([id]).text).toBe(
    `Your access code for ${name}: 482915. Valid always.\nAt the door, type the code and press #.`
  );
  expect(guest.state.access).toMatchObject([{ owner_name: name, lock: { name } }]);
});
