/* global __dirname */
// These libraries ship only ES modules or untranspiled source.
const TRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@noble",
  "@scure",
  "@shopify",
  "moti",
  "p-limit",
  "yocto-queue",
  "uuid",
];

// The file is named so that it also applies to the workspaces outside this folder.
const configFile = require.resolve("./babel.config.js");
const babel = (caller) => [
  "babel-jest",
  { configFile, caller: { name: "metro", bundler: "metro", ...caller } },
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/nativeModules.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: {
    "\\.[jt]sx?$": babel({ platform }),
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join("|")})`],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 60_000,
  // With an empty cache, workers would each transform the same files.
  maxWorkers: 1,
};
