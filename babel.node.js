// For scripts and tests that load the app's modules in plain Node, where only the module syntax needs changing.
module.exports = {
  babelrc: false,
  configFile: false,
  plugins: ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs'],
};
