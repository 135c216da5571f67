module.exports = (api) => {
  api.cache(true);
  // zustand's middleware reads import.meta, which blanks the web page unless it is transformed.
  return { presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]] };
};
