import pLimit from "p-limit";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Look } from "@/themes";
import { openDatabase } from "./database";

/** The account that a demo server offers. */
export interface Demo {
  email?: string;
  password?: string;
}

/** Choices that belong to this device and outlast a sign-out. Nothing here is secret. */
interface Preferences {
  look: Look;
  appLock: boolean;
  appLockAfterSeconds: number;
  screenshotsPermitted: boolean;
  serverAddress: string | null;
  /** The chosen order of each list, by the list's name. */
  sorts: Record<string, string>;
  collapsedGroupIds: string[];
  /** Ids of one-time offers and hints that the user has put away. */
  dismissed: string[];
  bluetoothAsked: boolean;
  notificationsAsked: boolean;
  /** What the server last said of being a demo, for a start with no network. */
  demo: Demo | null;
  demoBluetoothOn: boolean;
  /** Null until the demo's prompt is answered. */
  demoBluetoothAllowed: boolean | null;
}

const defaults: Preferences = {
  look: "system",
  appLock: false,
  appLockAfterSeconds: 60,
  screenshotsPermitted: false,
  serverAddress: null,
  sorts: {},
  collapsedGroupIds: [],
  dismissed: [],
  bluetoothAsked: false,
  notificationsAsked: false,
  demo: null,
  demoBluetoothOn: true,
  demoBluetoothAllowed: null,
};

/** The database may finish two writes in either order. */
const inTurn = pLimit(1);

export const usePreferences = create<Preferences>()(
  persist(() => defaults, {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => ({
      getItem: async (key) => (await openDatabase()).getItem(key),
      setItem: (key, value) => inTurn(async () => (await openDatabase()).setItem(key, value)),
      removeItem: async (key) => (await openDatabase()).removeItem(key),
    })),
    skipHydration: true,
  })
);

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}

/** Rejects when the saved choices cannot be read: the defaults would switch the app lock off. */
export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  if (!usePreferences.persist.hasHydrated()) throw new Error("The saved settings are unreadable");
}
