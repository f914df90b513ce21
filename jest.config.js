// Packages that ship untranspiled code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@flyerhq',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  'p-limit',
  'yocto-queue',
  'yaml',
];

function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    // The preset transforms only .js and .ts files.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Restarts a worker that has grown beyond this size.
  workerIdleMemoryLimit: '2GB',
  projects: [
    defineProject('android'),
    // Only screens and adapters differ by platform.
    { ...defineProject('ios'), roots: ['<rootDir>/src/screens', '<rootDir>/src/adapters'] },
  ],
};
