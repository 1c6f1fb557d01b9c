const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** A dev entry is an Expo project of its own, whose sources are in the repository's root. */
exports.createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [ROOT_DIRECTORY];
  config.resolver.blockList = [config.resolver.blockList, /[/\\]server[/\\]\.[^/\\]+[/\\]/].flat();
  return config;
};
