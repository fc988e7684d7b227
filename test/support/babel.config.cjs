/** Jest's Babel configuration. Each test file loads the whole App again, so a module is loaded only when it is used. */
module.exports = {
  presets: [
    [
      'babel-preset-expo',
      {
        // The profile that Metro selects for the phone.
        unstable_transformProfile: 'hermes-stable',
        // Testing Library registers its hooks when it is loaded, which must precede the first test.
        lazyImports: (specifier) => !specifier.includes('testing'),
      },
    ],
  ],
};
