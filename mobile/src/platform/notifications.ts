import type { LowBatteryNotice } from "@smartlock/client";
import * as Notifications from "expo-notifications";
import pLimit from "p-limit";
import { setPreferences, usePreferences } from "@/stores/preferences";

const CHANNEL = "low-battery";

// Without a handler nothing shows while the app is open, which is when it learns of a battery.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Several locks can be low at once, and must share one prompt. */
const inTurn = pLimit(1);

async function mayNotify(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists. iOS ignores this.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Low battery",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || usePreferences.getState().notificationsAsked) return granted;
  setPreferences({ notificationsAsked: true });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function notify({ lock_id, title, body }: LowBatteryNotice): Promise<boolean> {
  if (!(await inTurn(mayNotify))) return false;
  await Notifications.scheduleNotificationAsync({
    // Today's notice for a lock replaces yesterday's.
    identifier: `${CHANNEL}-${lock_id}`,
    content: { title, body },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

/** Lock names must not stay on show after a sign-out. */
export function clearNotices(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
