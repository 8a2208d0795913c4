const ESM_PACKAGES = [
    "(jest-)?react-native[^/]*",
    "@react-native[^/]*",
    "@react-navigation",
    "@shopify/flash-list",
    "uuid",
];

module.exports = {
    preset: "@react-native/jest-preset",
    haste: {
        defaultPlatform: process.env.JEST_PLATFORM ?? "android",
        platforms: ["android", "ios", "native"],
    },
    modulePathIgnorePatterns: ["<rootDir>/server"],
    testMatch: ["<rootDir>/{src,dev,scripts}/**/*.test.{js,jsx}"],
    setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "@shopify/flash-list/jestSetup",
    ],
    testTimeout: 30_000,
    transform: { "\\.(jsx?|mjs|tsx?)$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
};
