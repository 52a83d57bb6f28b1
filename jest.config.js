module.exports = {
  projects: ['<rootDir>/{core,server,app,dev}/jest.config.js'],
  testTimeout: 60_000,
};
