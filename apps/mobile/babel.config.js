const CORE_INDEX = /notation[\\/]src[\\/](model|edit|engrave|perform)[\\/]index\.ts$/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro re-exports through getters, which every call into the core would pay for. The core has no import
      // circle and reassigns no export, so plain copies mean the same.
      test: (path = '') => CORE_INDEX.test(path),
      assumptions: { constantReexports: true },
      plugins: ['@babel/plugin-transform-modules-commonjs'],
    },
  ],
};
