import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { refuseIfTooLarge, type PickedFile } from "./pickedFile";
import { showSystemSheet } from "./systemSheet";

export async function pickFile(): Promise<PickedFile | null> {
  // Any type: apps label CSV files in too many ways for a filter.
  const result = await showSystemSheet(() => getDocumentAsync({ copyToCacheDirectory: true }));
  const picked = result?.assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  try {
    refuseIfTooLarge(copy.size);
    return { name: picked.name, bytes: await copy.bytes() };
  } finally {
    // It may hold PINs.
    copy.delete();
  }
}

export async function saveTextFile(name: string, text: string, mimeType: string): Promise<void> {
  // The receiving app may read after the sheet has closed, so a file stays until the next export.
  const folder = new Directory(Paths.cache, "exports");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name.replace(/[\\/:*?"<>|#%]/g, "-"));
  file.write(text);
  await showSystemSheet(() => shareAsync(file.uri, { mimeType }));
}
