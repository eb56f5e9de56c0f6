const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { register } = require('tsx/cjs/api');

/**
 * Lets a test load a module of dev/ with Node's own loader. Jest's loader cannot run their
 * ESM-only dependencies, and the React Native preset replaces globals that they need.
 */
module.exports = class StackEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.requireDevModule = (modulePath) => {
      const unregister = register();
      try {
        return require(`../../dev/${modulePath}`);
      } finally {
        unregister();
      }
    };
  }
};
