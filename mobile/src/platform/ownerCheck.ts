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

/** One prompt covers a run of sensitive steps, such as sharing the PINs of several people. */
const CONFIRMED_FOR_MS = 60_000;
let confirmedAt = -Infinity;

/** Goes before anything sensitive. A device with no screen lock has nothing to ask for. */
export async function ownerAllows(promptMessage: string): Promise<boolean> {
  const isRecent = Math.abs(Date.now() - confirmedAt) < CONFIRMED_FOR_MS;
  if (isRecent || !(await canCheckOwner())) return true;
  if (!(await checkOwner(promptMessage))) return false;
  confirmedAt = Date.now();
  return true;
}
