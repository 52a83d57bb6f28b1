const app = require('../app/babel.config');

const [reactNative, ...otherPresets] = app.presets;

// The app's own transform, except that Metro turns imports into lazy requires.
// The charts import a native gradient module, which must never load in a browser.
module.exports = {
  ...app,
  presets: [
    [reactNative, {disableImportExportTransform: true}],
    ...otherPresets,
  ],
};
