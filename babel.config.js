const alias = require('./aliases');

// Vite bundles ES modules itself; Metro and Jest need them compiled to CommonJS.
const VITE_PRESET_OPTIONS = {disableImportExportTransform: true, enableBabelRuntime: false};

module.exports = api => {
  const isVite = api.caller(caller => caller?.name === 'vite');
  return {
    presets: [['module:@react-native/babel-preset', isVite ? VITE_PRESET_OPTIONS : {}]],
    plugins: [['module-resolver', {alias, cwd: __dirname}]],
  };
};
