const fs = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAppBuildGradle,
  withGradleProperties,
} = require('expo/config-plugins');

/** The setting behind each field of Gradle's signing config. */
const SETTINGS = {
  storeFile: 'ANDROID_KEYSTORE_FILE',
  storePassword: 'ANDROID_KEYSTORE_PASSWORD',
  keyAlias: 'ANDROID_KEY_ALIAS',
  keyPassword: 'ANDROID_KEY_PASSWORD',
};
const DEBUG_KEY = /debug \{\s*storeFile file\('debug\.keystore'\)[^}]*\}/;
const OWNER_KEY = `owner {
            storeFile file(findProperty('ownerKey.storeFile'))
            storePassword findProperty('ownerKey.storePassword')
            keyAlias findProperty('ownerKey.keyAlias')
            keyPassword findProperty('ownerKey.keyPassword')
        }`;

function stop(reason) {
  throw new Error(
    `A production build for Android is signed with your own key, but ${reason}. ` +
      'See docs/building.md, or add --platform ios to build for iOS alone.',
  );
}

function readKey(projectRoot) {
  const missing = Object.values(SETTINGS).filter(name => !process.env[name]);
  if (missing.length > 0) stop(`.env.local lacks ${missing.join(', ')}`);
  const key = Object.fromEntries(
    Object.entries(SETTINGS).map(([field, name]) => [field, process.env[name]]),
  );
  const storeFile = path.resolve(projectRoot, key.storeFile);
  if (!fs.existsSync(storeFile)) stop(`there is no file ${storeFile}`);
  if (key.keyAlias === 'androiddebugkey') stop('this is a debug key');
  return {...key, storeFile};
}

/** A properties file is Latin-1, and gives backslashes and spaces a meaning. */
function escapeProperty(value) {
  return value.replace(
    /[^\w./-]/g,
    letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * Puts the owner's key in place of the template's, which is public. The key is
 * read here and not passed in, because a plugin's options ship inside the app.
 */
module.exports = function withOwnerKey(config) {
  const withKey = withGradleProperties(config, mod => {
    const key = readKey(mod.modRequest.projectRoot);
    for (const [field, value] of Object.entries(key)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        mod.modResults,
        `ownerKey.${field}`,
        escapeProperty(value),
      );
    }
    return mod;
  });
  return withAppBuildGradle(withKey, mod => {
    const script = mod.modResults.contents
      .replace(DEBUG_KEY, OWNER_KEY)
      .replaceAll('signingConfigs.debug', 'signingConfigs.owner');
    if (!script.includes(OWNER_KEY)) {
      stop('plugins/withOwnerKey.js does not know this build.gradle');
    }
    mod.modResults.contents = script;
    return mod;
  });
};
