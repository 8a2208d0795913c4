/** The only environment variables that reach the app. Anyone can read them from a build. */
const BUNDLE_VARIABLE_NAMES = [
    "AISLEMARK_MAPBOX_TOKEN",
    "AISLEMARK_SERVER_URL",
];

module.exports = { BUNDLE_VARIABLE_NAMES };
