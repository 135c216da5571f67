import type { ExpoConfig } from "expo/config";
import {
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from "expo/config-plugins";
import firebaseFiles from "./firebaseFiles";
import { version } from "./package.json";

const appId = process.env.SMARTLOCK_APP_ID || "app.smartlock.manager";
const server = process.env.SMARTLOCK_APP_SERVER ? new URL(process.env.SMARTLOCK_APP_SERVER) : null;
if (server && server.protocol !== "https:") {
  throw new Error("SMARTLOCK_APP_SERVER must start with https://");
}
const crashReports = Boolean(firebaseFiles.android ?? firebaseFiles.ios);

/** Android caps AsyncStorage at 6 MB, which a large fleet's cache passes. */
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const key = "AsyncStorage_db_size_in_MB";
    mod.modResults = mod.modResults.filter((item) => !("key" in item) || item.key !== key);
    mod.modResults.push({ type: "property", key, value: "512" });
    return mod;
  });

/** Notifications are local, so the app needs no push entitlement. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

const firebasePlugins: NonNullable<ExpoConfig["plugins"]> = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

const config: ExpoConfig = {
  name: "Smart Lock Manager",
  slug: "smart-lock-manager",
  scheme: "smartlock",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
  },
  android: {
    package: appId,
    // A backup would bring the cache back without the keys that go with it.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      backgroundColor: "#3b63d9",
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
    },
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: "#f8f9fa",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#0b1020" },
      },
    ],
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: "Bluetooth is used to pair, update and open your locks.",
      },
    ],
    ["expo-local-authentication", { faceIDPermission: "Face ID opens the app when it is locked." }],
    ["expo-notifications", { icon: "./assets/notification.png", color: "#3b63d9" }],
    "react-native-quick-crypto",
    ...(crashReports ? firebasePlugins : []),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { server: server?.origin, crashReports },
};

export default withoutPush(withLargerStorage(config));
