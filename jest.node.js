// Packages that ship only ES modules, which Jest cannot load as they are.
const ESM = [
  'jose',
  'openid-client',
  'oauth4webapi',
  'oidc-provider',
  'path-to-regexp',
  'uuid',
];

/** Shared by every project that runs in plain Node. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.faults\\.test\\.ts$'],
  transform: {
    '\\.m?[jt]s$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: {syntax: 'typescript', decorators: true},
          transform: {
            legacyDecorator: true,
            decoratorMetadata: true,
            useDefineForClassFields: false,
          },
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ESM.join('|')})/)`],
};
