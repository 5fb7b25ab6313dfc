const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = [
  'android',
  'build',
  'content',
  'ios',
  'server',
  'test-results',
  'vendor',
];

// react-native-dotenv prefers the environment to its files, so it inlines the value checked here.
const envPath = path.join(__dirname, '.env');
if (fs.existsSync(envPath)) {
  process.loadEnvFile(envPath);
}
const apiUrl = process.env.API_URL ?? '';

function buildDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key does not otherwise cover inlined environment values.
  cacheVersion: `API_URL=${apiUrl}`,
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(buildDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
        throw new Error(`A release bundle requires an https API_URL, got "${apiUrl}"`);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
