const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as` and hpke uses static blocks; the preset transforms neither.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    [
      'module-resolver',
      { alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] },
    ],
  ],
};
