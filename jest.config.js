const phoneProjects = require('./test/support/app/projects.js');

const onNode = {
  testEnvironment: 'node',
  transform: { '\\.[mc]?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship as ES modules only.
  transformIgnorePatterns: [
    'node_modules/(?!(jose|ogg-opus-decoder|opus-decoder|codec-parser|@wasm-audio-decoders|simple-yenc)/)',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,src,web,dev}/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{rules,server,faults}/**/*.test.ts'],
    },
    ...phoneProjects,
  ],
};
