module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    // Icons are imported from pixelarticons as text.
    ['inline-import', { extensions: ['.svg'] }],
    // Bundles only the Paper components that we use.
    'react-native-paper/babel',
  ],
  // Jest cannot run import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
