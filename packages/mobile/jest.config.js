process.env.TZ = 'UTC';

// These packages publish ES modules or Flow, which Jest cannot run untransformed.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@rnmapbox',
  '@sayem314',
  'cheap-ruler',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['src', 'dev'],
  setupFilesAfterEnv: ['./dev/testing/setup.ts'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  testTimeout: 60_000,
};
