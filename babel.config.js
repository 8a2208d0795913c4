const { BUNDLE_VARIABLE_NAMES } = require("./scripts/bundleVariables");

const inlineVariablesPlugin = [
    "transform-inline-environment-variables",
    { include: BUNDLE_VARIABLE_NAMES },
];

module.exports = api => {
    // Jest reads process.env at run time, so only Metro inlines it.
    const isMetro = api.caller(caller => caller?.name === "metro");
    return {
        presets: ["module:@react-native/babel-preset"],
        plugins: isMetro ? [inlineVariablesPlugin] : [],
    };
};
