import Constants from "expo-constants";

export const APP_NAME = "Smart Lock Manager";
export const APP_VERSION = Constants.expoConfig?.version ?? "unknown";

/** What app.config.ts settled when the app was built. */
export const BUILD: { server?: string; crashReports?: boolean } = Constants.expoConfig?.extra ?? {};
