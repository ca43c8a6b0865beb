const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // shpjs imports but-unzip, which exports only the `node` and `browser` conditions.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === 'but-unzip'
          ? {...context, unstable_conditionNames: ['browser']}
          : context,
        moduleName,
        platform,
      ),
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
