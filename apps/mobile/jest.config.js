/** @type {import('jest').Config} */
const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['<rootDir>/test/support/phone.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
  // Besides React Native's own packages, these give phones ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@shopify|@reduxjs|immer|react-redux|standard-navigation))',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // A first render compiles React Native; the limit only catches hangs.
  testTimeout: 600_000,
  // An app never shuts down, so its store's cache timers outlive the last test.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The platform presets name no Babel preset, and the app has no Babel config to give them one.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
  })),
};
