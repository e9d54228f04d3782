const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const {withFinalizedMod} = require('expo/config-plugins');

const STAMP = '.generated-with';

/** The platform whose app this process is making `Constants.expoConfig` for, if any. */
function servedPlatform() {
  const [, script = '', ...args] = process.argv;
  // expo-constants runs this script in every Gradle and Xcode build.
  if (path.basename(script) === 'getAppConfig.js') {
    return process.env.PODS_ROOT ? 'ios' : 'android';
  }
  // A development build takes its config from Metro instead.
  return args[0] === 'start' && !args.includes('--web') ? 'android' : undefined;
}

function requireStamp(folder, stamp) {
  if (!fs.existsSync(folder)) return;
  const file = path.join(folder, STAMP);
  if (fs.existsSync(file) && fs.readFileSync(file, 'utf8') === stamp) return;
  throw new Error(
    `${path.basename(folder)}/ was not generated with the present APP_VARIANT and GOOGLE_MAPS_API_KEY. ` +
      'Put your settings in .env.local, then run: npx expo prebuild --clean',
  );
}

/**
 * A native project is generated once, but the app's copy of the config is made
 * at every build. An app that believes in a Maps key which its manifest lacks
 * crashes, so a build stops if the settings have changed in between.
 */
module.exports = function withSettingsCheck(config, {mapsKey}) {
  const stamp = createHash('sha256')
    .update(`${config.android.package} ${mapsKey ?? ''}`)
    .digest('hex');
  const served = servedPlatform();
  if (served) {
    requireStamp(path.join(config._internal.projectRoot, served), stamp);
  }

  // Written last, so that a project whose generation failed has no stamp.
  function writeStamp(mod) {
    const {platformProjectRoot} = mod.modRequest;
    fs.writeFileSync(path.join(platformProjectRoot, STAMP), stamp);
    return mod;
  }
  const withAndroid = withFinalizedMod(config, ['android', writeStamp]);
  return withFinalizedMod(withAndroid, ['ios', writeStamp]);
};
