const { defineConfig } = require("@playwright/test");
const { findChromium, loadEnvFile } = require("./scripts/environment");

loadEnvFile();

module.exports = defineConfig({
    testDir: "e2e",
    globalSetup: "./e2e/support/globalSetup.js",
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
        actionTimeout: 15_000,
        // globalSetup sets it before the workers load this file.
        baseURL: process.env.E2E_BASE_URL,
        launchOptions: { executablePath: findChromium() },
        screenshot: "only-on-failure",
        viewport: { width: 390, height: 844 },
    },
});
