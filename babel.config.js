module.exports = api => {
  // webpack needs ES modules to split the preview's bundle; Metro and Jest need CommonJS.
  const isWebpack = api.caller(caller => caller?.name === 'babel-loader');
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        {disableImportExportTransform: isWebpack},
      ],
      'nativewind/babel',
    ],
    plugins: [
      ['module-resolver', {cwd: 'packagejson', alias: {'@': './src'}}],
      '@babel/plugin-transform-export-namespace-from',
    ],
  };
};
