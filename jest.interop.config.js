const [domainProject] = require('./jest.config').projects;

/** Tests against GDAL, RTKLIB and MapProxy, which `npm test` does not require. */
module.exports = {
  ...domainProject,
  displayName: 'interop',
  testMatch: ['<rootDir>/dev/interop/**/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 120_000,
};
