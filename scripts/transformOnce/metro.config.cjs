// Expo's own settings, for a check that exports both phone bundles with an empty cache.
const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = {
  ...getDefaultConfig(join(__dirname, "../../mobile")),
  transformerPath: require.resolve("./metroTransformer.cjs"),
  // Workers would each keep their own results.
  maxWorkers: 1,
};
