// Stand-ins for the native modules that jest-expo does not cover, or covers with empty functions.

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// expo-router's test helpers switch to this mock, which lacks the hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-quick-crypto", () => require("../../tests/support/quickCrypto"));
jest.mock("react-native-safe-area-context", () => ({
  __esModule: true,
  ...require("react-native-safe-area-context/jest/mock").default,
}));
jest.mock("@react-native-async-storage/async-storage", () => require("./asyncStorage"));

jest.mock("expo-crypto", () => ({
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  };
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void keychain.set(checked(key), value),
    deleteItemAsync: async (key) => void keychain.delete(checked(key)),
  };
});

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => "id"),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
}));

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

// Only the native half: the library's own bookkeeping of keys decides whether it is called.
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => {
  const window = { isSecure: false };
  return {
    window,
    preventScreenCapture: async () => void (window.isSecure = true),
    allowScreenCapture: async () => void (window.isSecure = false),
    enableAppSwitcherProtection: async () => {},
    disableAppSwitcherProtection: async () => {},
  };
});

for (const picker of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  const spec = `@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`;
  jest.doMock(spec, () => ({ open: jest.fn(), dismiss: jest.fn() }));
}
