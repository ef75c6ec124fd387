const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper requires this 1.3 MB icon font as an optional dependency. The app gives Paper Ionicons.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
];

// `npm run dev` sets this to add the browser preview. Release builds do not load dev/.
module.exports = process.env.GOLDPIN_PREVIEW ? require('./dev/withPreview')(config) : config;
