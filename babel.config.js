module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements import(), and Jest does not.
  overrides: [
    {
      test: (fileName) => Boolean(fileName?.endsWith('createWidgetSink.ts')),
      env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
    },
  ],
};
