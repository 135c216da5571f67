import { getDocumentAsync } from "expo-document-picker";
import { refuseIfTooLarge, type PickedFile } from "./pickedFile";

const DOWNLOAD_START_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  refuseIfTooLarge(file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export async function saveTextFile(name: string, text: string, mimeType: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
