import AsyncStorage from "@react-native-async-storage/async-storage";
import { keychain } from "expo-secure-store";
import { openSecrets } from "@/platform/secrets";
import { openStorage } from "@/platform/storage";
import { loadPreferences } from "@/stores/preferences";

beforeEach(async () => {
  await AsyncStorage.clear();
  keychain.clear();
});

test("a read gives every entry under its prefix, and none of another server's", async () => {
  const [ours, theirs] = [await openStorage("one"), await openStorage("two")];
  const grants = Array.from({ length: 450 }, (_, at) => [`grant/${at}`, `value ${at}`]);
  await ours.write([...grants, ["lock/1", "a lock"]]);
  await theirs.write([["grant/0", "foreign"]]);
  expect(await ours.read("grant/")).toEqual(grants);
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
  AsyncStorage.multiGet.mockResolvedValueOnce([["one/a", null]]);
  await expect(storage.read("")).rejects.toThrow("cannot be read");
});

test("keys outlast a restart but not a reinstall", async () => {
  const secrets = await openSecrets("one");
  await Promise.all([secrets.set("token", "t"), secrets.set("account.key", "k")]);
  expect(await (await openSecrets("one")).get("token")).toBe("t");
  expect(await (await openSecrets("two")).get("token")).toBeNull();

  await AsyncStorage.clear();
  await openSecrets("one");
  expect([...keychain.keys()]).toEqual([]);
});

test("damaged settings are reported and left as they are", async () => {
  await AsyncStorage.setItem("preferences", '{"state":{"appLock":tr');
  await expect(loadPreferences()).rejects.toThrow("unreadable");
  expect(await AsyncStorage.getItem("preferences")).toBe('{"state":{"appLock":tr');
});
