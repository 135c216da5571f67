// babel-jest, run once for a file that is the same on Android and iOS.
const babelJest = require("babel-jest");
const namesPlatform = require("./namesPlatform.cjs");

const results = new Map();

function createTransformer(settings) {
  const babel = babelJest.createTransformer(settings);
  function process(source, file, options) {
    const work = () => babel.process(source, file, options);
    if (namesPlatform(source)) return work();
    const key = JSON.stringify([file, source, options.instrument]);
    if (!results.has(key)) results.set(key, work());
    return results.get(key);
  }
  return { ...babel, process };
}

module.exports = { createTransformer };
