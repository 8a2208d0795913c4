const reactNativeConfig = require("@react-native/eslint-config/flat");
const globals = require("globals");

// A layer imports only from later rows.
const LAYER_ROWS = [
    ["Routes"],
    ["Screens"],
    ["Queries"],
    ["Session"],
    ["Sync", "Device"],
    ["Storage", "Api", "State", "Services"],
    ["Domain"],
    ["Config"],
];
const LAYERS = [...LAYER_ROWS.flat(), "Components"];

const NATIVE_LIBRARIES = [
    "@bam.tech/react-native-image-resizer",
    "@dr.pogodin/react-native-fs",
    "@react-native-async-storage/*",
    "@react-native-community/*",
    "@react-native-documents/*",
    "@rnmapbox/*",
    "react-native-html-to-pdf",
    "react-native-image-picker",
    "react-native-keychain",
    "react-native-permissions",
    "react-native-share",
    "socket.io-client",
];

const getImportableLayers = layer => {
    if (layer === "Components") {
        return ["Domain", "Config"];
    }
    const rowIndex = LAYER_ROWS.findIndex(row => row.includes(layer));
    const lowerLayers = LAYER_ROWS.slice(rowIndex + 1).flat();
    return ["Routes", "Screens"].includes(layer)
        ? [...lowerLayers, "Components"]
        : lowerLayers;
};

const getForbiddenPackages = layer => {
    if (layer === "Services") {
        return [];
    }
    return layer === "Domain"
        ? [...NATIVE_LIBRARIES, "react", "react-native"]
        : NATIVE_LIBRARIES;
};

const createLayerConfig = layer => {
    const importableLayers = [layer, ...getImportableLayers(layer)];
    const forbiddenLayers = LAYERS.filter(
        name => !importableLayers.includes(name),
    );
    const ioLayers = layer === "Screens" ? ["Api", "Storage"] : [];
    const directoryPatterns = [...forbiddenLayers, ...ioLayers, "dev"].map(
        name => `**/${name}/**`,
    );
    return {
        files: [`src/${layer}/**/*.{js,jsx}`],
        ignores: ["**/*.test.*"],
        rules: {
            "no-restricted-imports": [
                "error",
                {
                    patterns: [
                        {
                            group: [
                                ...directoryPatterns,
                                ...getForbiddenPackages(layer),
                            ],
                            caseSensitive: true,
                            message: `src/${layer} must not import it; see docs/architecture.md.`,
                        },
                    ],
                },
            ],
        },
    };
};

const MISSING_API_MESSAGE = "Node and Chromium have this API; Hermes does not.";

const phoneRuntimeConfig = {
    files: ["src/**/*.{js,jsx}"],
    ignores: ["**/*.test.*"],
    rules: {
        "no-restricted-globals": [
            "error",
            ...[
                "crypto",
                "document",
                "localStorage",
                "structuredClone",
                "TextDecoder",
                "window",
            ].map(name => ({ name, message: MISSING_API_MESSAGE })),
            {
                name: "URL",
                message: "React Native's URL neither validates nor resolves.",
            },
        ],
        "no-restricted-properties": [
            "error",
            ...[
                { property: "toSorted" },
                { property: "throwIfAborted" },
                { object: "AbortSignal", property: "any" },
                { object: "AbortSignal", property: "timeout" },
                { object: "Array", property: "fromAsync" },
                { object: "Intl", property: "ListFormat" },
                { object: "Intl", property: "PluralRules" },
                { object: "Intl", property: "RelativeTimeFormat" },
                { object: "Intl", property: "supportedValuesOf" },
                { object: "Map", property: "groupBy" },
                { object: "Object", property: "groupBy" },
                { object: "Response", property: "json" },
                { object: "response", property: "body" },
                { object: "StyleSheet", property: "absoluteFillObject" },
            ].map(api => ({ ...api, message: MISSING_API_MESSAGE })),
        ],
    },
};

module.exports = [
    {
        ignores: [
            "android/",
            "ios/",
            "server/",
            "build/",
            "coverage/",
            "playwright-report/",
            "**/*.d.ts",
        ],
    },
    ...reactNativeConfig,
    {
        files: ["**/*.{js,jsx,mjs}"],
        languageOptions: { parser: require("hermes-eslint") },
        rules: {
            "no-undef": "error",
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
        },
    },
    {
        files: [
            "*.js",
            "{benchmarks,contract,dev,e2e,scripts}/**",
            "**/*.test.*",
        ],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
    },
    {
        files: ["dev/preview/**", "e2e/**"],
        languageOptions: { globals: globals.browser },
    },
    phoneRuntimeConfig,
    ...LAYERS.map(createLayerConfig),
];
