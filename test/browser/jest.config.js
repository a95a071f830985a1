module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/browser/*.test.js'],
  globalSetup: '<rootDir>/test/browser/startServer.js',
  globalTeardown: '<rootDir>/test/browser/stopServer.js',
  maxWorkers: 1,
  testTimeout: 400_000,
};
