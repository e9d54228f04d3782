const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Hands tests two things that Jest's sandbox hides: the real time zone setting and Node's `fetch`. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Europe/Rome');
  }
};
