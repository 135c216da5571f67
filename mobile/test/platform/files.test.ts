import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { pickFile, saveTextFile } from "@/platform/files";

const mockDisk = new Map();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-file-system", () => {
  function Entry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join("/");
    return {
      uri,
      exists: mockDisk.has(uri),
      size: mockDisk.get(uri)?.length,
      bytes: async () => mockDisk.get(uri),
      write: (text) => mockDisk.set(uri, text),
      create() {
        if (mockDisk.has(uri)) throw new Error("It already exists");
        mockDisk.set(uri, null);
      },
      delete() {
        for (const path of mockDisk.keys()) if (path.startsWith(uri)) mockDisk.delete(path);
      },
    };
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };
});

function choose(bytes) {
  const asset = { name: "people.csv", uri: "file:///cache/copy.csv" };
  mockDisk.set(asset.uri, bytes);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => mockDisk.clear());

test("a picked file is read, and its copy is not left in the cache", async () => {
  choose(Uint8Array.of(65));
  expect(await pickFile()).toEqual({ name: "people.csv", bytes: Uint8Array.of(65) });
  expect(mockDisk.size).toBe(0);
});

test("a video picked by mistake is refused, and a cancelled picker gives nothing", async () => {
  choose({ length: 2 ** 30 });
  await expect(pickFile()).rejects.toThrow("too large");
  expect(mockDisk.size).toBe(0);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test("an export reaches the share sheet under a safe name, and replaces the last", async () => {
  await saveTextFile("recovery-key.txt", "secret", "text/plain");
  await saveTextFile("Flat 1/2 #3.csv", "log", "text/csv");
  const uri = "file:///cache/exports/Flat 1-2 -3.csv";
  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: "text/csv" });
  expect([...mockDisk].filter(([, text]) => text)).toEqual([[uri, "log"]]);
});
