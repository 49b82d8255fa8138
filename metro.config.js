const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Without "require", rxjs is bundled twice: as CommonJS for WatermelonDB and as ES modules for the app.
const config = {resolver: {unstable_conditionNames: ['react-native', 'require']}};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
