// The Jest projects that run the real screens, once as iOS and once as Android.
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const ALSO_TRANSFORMED =
  'firebase/|@firebase|@shopify/flash-list|jose|ogg-opus-decoder|opus-decoder|codec-parser|@wasm-audio-decoders|simple-yenc';

function project(displayName, { watchPlugins, passWithNoTests, ...preset }) {
  const [mostPackages, ...otherIgnored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/test/app/**/*.test.tsx'],
    testEnvironment: require.resolve('./environment.js'),
    resolver: require.resolve('./resolver.js'),
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      mostPackages.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`),
      ...otherIgnored,
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: [require.resolve('./setUp.ts')],
  };
}

module.exports = [project('ios', getIOSPreset()), project('android', getAndroidPreset())];
