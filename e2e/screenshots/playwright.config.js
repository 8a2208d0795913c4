const { defineConfig } = require("@playwright/test");
const baseConfig = require("../../playwright.config");

module.exports = defineConfig(baseConfig, {
    testDir: "scenes",
    testMatch: "*.scenes.js",
    globalSetup: "./support/globalSetup.js",
    outputDir: "../../test-results/screenshots",
    timeout: 300_000,
});
