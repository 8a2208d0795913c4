const [appConfig] = require("../jest.config").projects;

module.exports = {
    rootDir: "..",
    roots: ["<rootDir>/contract"],
    globalSetup: "<rootDir>/contract/support/globalSetup.js",
    globalTeardown: "<rootDir>/contract/support/globalTeardown.js",
    testTimeout: 300_000,
    transform: appConfig.transform,
    transformIgnorePatterns: appConfig.transformIgnorePatterns,
};
