import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";
import firebaseFiles from "./firebaseFiles";
import { version } from "./package.json";

const appId = process.env.SMARTLOCK_APP_ID || "app.smartlock.manager";
const server = process.env.SMARTLOCK_APP_SERVER ? new URL(process.env.SMARTLOCK_APP_SERVER) : null;
if (server && server.protocol !== "https:") {
  throw new Error("SMARTLOCK_APP_SERVER must start with https://");
}
const crashReports = Boolean(firebaseFiles.android ?? firebaseFiles.ios);

const EXCLUDE_FROM_BACKUP = `if var folder = try? FileManager.default.url(
      for: .applicationSupportDirectory, in: .userDomainMask, appropriateFor: nil, create: true) {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }
    `;

/** AsyncStorage's own iCloud exclusion has no effect, because it is not set on a file URL. */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_FROM_BACKUP)) return mod;
    mod.modResults.contents = contents.replace("let delegate =", `${EXCLUDE_FROM_BACKUP}$&`);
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

/** What the server is given, in the App Store's words. Keep the privacy page in step. */
const COLLECTED_DATA = [
  "Name",
  "EmailAddress",
  "PhoneNumber",
  "UserID",
  "OtherUserContent",
  "OtherUsageData",
  ...(crashReports ? ["CrashData", "DeviceID"] : []),
];

/** Repeats the libraries' API reasons, since Apple may miss the manifests of static pods. */
const API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  DiskSpace: ["E174.1"],
  SystemBootTime: ["35F9.1"],
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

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
    privacyManifests,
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

export default withoutPush(withoutIosBackup(config));
