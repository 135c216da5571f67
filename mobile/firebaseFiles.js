/* global __dirname */
const { existsSync } = require("node:fs");
const { join } = require("node:path");

const ifPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

/** Crash reports are built in only for a platform whose Firebase file lies beside this one. */
module.exports = {
  android: ifPresent("google-services.json"),
  ios: ifPresent("GoogleService-Info.plist"),
};
