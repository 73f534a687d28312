const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a transform cached with another value must not be reused.
  cacheVersion: `server-url:${process.env.SNUGPOINT_SERVER_URL}`,
  resolver: {
    // Thousands of files that no bundle imports, which Metro would otherwise crawl and watch.
    blockList: [/[\\/]\.(output|venv)[\\/]/],
  },
});
