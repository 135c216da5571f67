import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

let asking = false;

/** Android's passcode prompt sends the app to the background, which is not the user leaving. */
export function isCheckingOwner(): boolean {
  return asking;
}

/** Whether the device has a passcode, fingerprint or face to ask for. A browser has none. */
export async function canCheckOwner(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export async function checkOwner(promptMessage: string): Promise<boolean> {
  asking = true;
  try {
    return (await authenticateAsync({ promptMessage })).success;
  } finally {
    asking = false;
  }
}
