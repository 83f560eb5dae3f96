const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // server/trading-rules must resolve big.js from the app's node_modules, not the server's.
  resolver: { blockList: [/[/\\]server[/\\]node_modules[/\\].*/] },
});
