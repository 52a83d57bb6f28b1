const {availableParallelism} = require('node:os');

module.exports = {
  projects: ['<rootDir>/{core,server,app,dev}/jest.config.js'],
  // Jest would use only one of two cores. More than three servers could use up PostgreSQL's 100 connections.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 60_000,
};
