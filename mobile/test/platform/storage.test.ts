import olderStorage, { database, disk } from "@react-native-async-storage/async-storage";
import { keychain } from "expo-secure-store";
import { openSecrets } from "@/platform/secrets";
import { openStorage } from "@/platform/storage";
import { loadPreferences } from "@/stores/preferences";

beforeEach(() => {
  eraseDisk();
  keychain.clear();
});

function eraseDisk() {
  for (const part of [disk.manifest, disk.files, disk.rows]) part.clear();
  disk.writesLeft = Infinity;
}

/** Starts the app's storage anew, to be killed after so many writes. */
function restart(writesLeft = Infinity) {
  disk.writesLeft = writesLeft;
  let opening;
  jest.isolateModules(() => (opening = require("@/platform/storage").openStorage("one")));
  return opening;
}

const LONG = "x".repeat(1025);

test.each([0, 1, 2])("a record that shrinks outlasts a kill after %i writes", async (writes) => {
  await (await restart()).write([["grant", LONG]]);
  await (await restart(writes)).write([["grant", "short"]]).catch(() => {});
  const [[, value]] = await (await restart()).read("grant");
  expect([LONG, "short"]).toContain(value);
});

test.each([0, 1, 2, 3, 4, 5])(
  "0.1.0's entries outlast a kill at write %i of their move",
  async (writes) => {
    const grants = Array.from({ length: 300 }, (_, at) => [
      `grant/${100 + at}`,
      at % 2 ? LONG : "s",
    ]);
    await olderStorage.setMany({
      ...Object.fromEntries(grants.map(([key, value]) => [`one/${key}`, value])),
      installed: "yes",
      preferences: "the choices",
    });
    keychain.set("index", "one.token").set("one.token", "t");

    await restart(writes).catch(() => {});
    expect(await (await restart()).read("")).toEqual(grants);
    expect(await (await openSecrets("one")).get("token")).toBe("t");
    expect(await database.getItem("preferences")).toBe("the choices");
    expect(disk.manifest.size + disk.files.size).toBe(0);
  }
);

test("a read gives every entry under its prefix, and none of another server's", async () => {
  const [ours, theirs] = [await openStorage("one"), await openStorage("two")];
  const grants = Array.from({ length: 1200 }, (_, at) => [`grant/${1000 + at}`, `value ${at}`]);
  await ours.write([...grants, ["lock/1", "a lock"]]);
  await theirs.write([["grant/0", "foreign"]]);
  expect(await ours.read("grant/")).toEqual(grants);

  const listing = jest.spyOn(database, "getAllKeys");
  expect(await ours.read("grant/1007")).toEqual([grants[7]]);
  expect(listing).not.toHaveBeenCalled();
  await ours.write(grants.map(([key]) => [key, null]));
  expect(await ours.read("")).toEqual([["lock/1", "a lock"]]);
});

test("the last change to a key in one write wins", async () => {
  const storage = await openStorage("one");
  await storage.write([
    ["a", null],
    ["a", "kept"],
    ["b", "dropped"],
    ["b", null],
  ]);
  expect(await storage.read("")).toEqual([["a", "kept"]]);
});

test("an entry that cannot be read is a failure, not an empty store", async () => {
  const storage = await openStorage("one");
  await storage.write([["a", "waiting work"]]);
  jest.spyOn(database, "getMany").mockRejectedValueOnce(new Error("disk I/O error"));
  await expect(storage.read("")).rejects.toThrow("disk I/O error");
});

test("keys outlast a restart but not a reinstall", async () => {
  const secrets = await openSecrets("one");
  await Promise.all([secrets.set("token", "t"), secrets.set("account.key", "k")]);
  expect(await (await openSecrets("one")).get("token")).toBe("t");
  expect(await (await openSecrets("two")).get("token")).toBeNull();

  eraseDisk();
  await openSecrets("one");
  expect([...keychain.keys()]).toEqual([]);
});

test("damaged settings are reported and left as they are", async () => {
  await database.setItem("preferences", '{"state":{"appLock":tr');
  await expect(loadPreferences()).rejects.toThrow("unreadable");
  expect(await database.getItem("preferences")).toBe('{"state":{"appLock":tr');
});
