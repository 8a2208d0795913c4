const path = require("node:path");

/** Returns the entries of `sourceMap.sources` under dev/, relative to `rootDirectory`. */
const findDevelopmentSources = (sourceMap, rootDirectory) =>
    sourceMap.sources
        .map(source => path.relative(rootDirectory, source))
        .filter(source => source.split(path.sep)[0] === "dev");

module.exports = { findDevelopmentSources };
