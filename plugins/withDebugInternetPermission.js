const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath) {
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const { manifest } = androidManifest;
  manifest['uses-permission'] = [
    ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION),
    { $: { 'android:name': PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, androidManifest);
}

/**
 * The main manifest blocks INTERNET, which debug builds need to reach Metro. A build type's manifest
 * takes priority over the main one in the merge.
 */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
