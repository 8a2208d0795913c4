const fs = require("node:fs");
const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const { BUNDLE_VARIABLE_NAMES } = require("./scripts/bundleVariables");

// Xcode and Android Studio do not inherit the shell's environment.
const envFilePath = path.join(__dirname, ".env");
if (fs.existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // Babel inlines these values, so changing one must invalidate the transform cache.
    cacheVersion: BUNDLE_VARIABLE_NAMES.map(name => process.env[name]).join(),
    resolver: { blockList: /[/\\]\.venv[/\\]/ },
});
