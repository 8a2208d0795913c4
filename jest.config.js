const ESM_PACKAGES = [
    "(jest-)?react-native[^/]*",
    "@dr.pogodin/react-native-fs",
    "@react-native[^/]*",
    "@react-navigation",
    "@shopify/flash-list",
    "uuid",
];

const createProject = platform => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: {
        defaultPlatform: platform,
        platforms: ["android", "ios", "native"],
    },
    modulePathIgnorePatterns: ["<rootDir>/server"],
    testMatch: ["<rootDir>/{src,dev,scripts}/**/*.test.{js,jsx}"],
    setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "@shopify/flash-list/jestSetup",
    ],
    transform: { "\\.(jsx?|mjs|tsx?)$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
});

module.exports = {
    projects: ["android", "ios"].map(createProject),
    // The default leaves one core unused, which is half of a small CI machine.
    maxWorkers: "100%",
    testTimeout: 30_000,
    // A worker retains each test file's modules, and a large one exits too slowly for Jest.
    workerIdleMemoryLimit: "1GB",
};
