const TRANSFORMED = '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list';

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/screens/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED}))`],
});

export default {
  testTimeout: 120_000,
  projects: [
    { displayName: 'logic', testEnvironment: 'node', testMatch: ['<rootDir>/tests/logic/**/*.test.js'] },
    onPhone('ios'),
    onPhone('android'),
  ],
};
