const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  transformer: {
    // Inline requires would evaluate a store's module at its first use, after `hydrateStores`.
    // The store would then start empty and overwrite its file.
    getTransformOptions: async () => ({ transform: { inlineRequires: false } }),
  },
});
