// Expo's transformer, run once for a file that is the same on Android and iOS.
const { unstable_transformerPath } = require("expo/metro-config");
const namesPlatform = require("./namesPlatform.cjs");

const expo = require(unstable_transformerPath);
const results = new Map();
let previous = Promise.resolve();

/** One file at a time and with no source map, or collecting garbage costs more than is saved. */
function transformLightly(...args) {
  const result = previous.then(async () => {
    const { output, dependencies } = await expo.transform(...args);
    for (const { data } of output) Object.assign(data, { map: [], functionMap: null });
    return JSON.stringify({ output, dependencies });
  });
  previous = result.catch(() => {});
  return result;
}

async function transform(config, projectRoot, file, source, options) {
  const shared = options.type !== "asset" && !namesPlatform(source);
  const key = JSON.stringify([
    file,
    String(source),
    { ...options, ...(shared && { platform: null }) },
  ]);
  if (!results.has(key))
    results.set(key, transformLightly(config, projectRoot, file, source, options));
  return JSON.parse(await results.get(key));
}

module.exports = { ...expo, transform };
