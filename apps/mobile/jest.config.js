/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  // A first render compiles React Native; the limit only catches hangs.
  testTimeout: 120_000,
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/jest.setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
  // Besides React Native's own packages, these give phones ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@shopify|@reduxjs|immer|react-redux|standard-navigation))',
  ],
};
