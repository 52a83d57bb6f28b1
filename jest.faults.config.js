module.exports = {
  ...require('./jest.node'),
  testMatch: ['**/*.faults.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  maxWorkers: require('./jest.config').maxWorkers,
  testTimeout: 300_000,
  // Jest's sandbox makes each use of a global slow, which the seeded runs feel.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
  ],
};
