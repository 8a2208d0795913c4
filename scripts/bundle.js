// Builds the release bundle of each platform and compiles it to Hermes bytecode.
// It needs no native SDK, and detects imports and syntax that only a browser accepts.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { findDevelopmentSources } = require("./bundleSources");
const { ROOT_DIRECTORY } = require("./environment");

const HERMESC_PATHS = {
    darwin: "osx-bin/hermesc",
    linux: "linux64-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};

const runCommand = (command, args) =>
    execFileSync(command, args, {
        cwd: ROOT_DIRECTORY,
        stdio: ["ignore", "ignore", "inherit"],
    });

const createBundle = (platform, bundlePath) =>
    runCommand(process.execPath, [
        "node_modules/react-native/cli.js",
        "bundle",
        `--platform=${platform}`,
        "--entry-file=index.js",
        "--dev=false",
        // The native builds also leave optimisation to hermesc.
        "--minify=false",
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${path.dirname(bundlePath)}`,
    ]);

const assertNoDevelopmentSources = bundlePath => {
    const sourceMap = JSON.parse(fs.readFileSync(`${bundlePath}.map`, "utf8"));
    const sources = findDevelopmentSources(sourceMap, ROOT_DIRECTORY);
    if (sources.length > 0) {
        throw new Error(
            `${bundlePath} contains development modules: ${sources.join(", ")}`,
        );
    }
};

const compileBundle = (bundlePath, bytecodePath) => {
    const compilerPath = path.join(
        ROOT_DIRECTORY,
        "node_modules/hermes-compiler/hermesc",
        HERMESC_PATHS[process.platform],
    );
    runCommand(compilerPath, [
        "-emit-binary",
        "-O",
        "-w",
        `-out=${bytecodePath}`,
        bundlePath,
    ]);
};

for (const platform of ["android", "ios"]) {
    const outputDirectory = path.join(ROOT_DIRECTORY, "build", platform);
    const bundlePath = path.join(outputDirectory, "index.bundle");
    const bytecodePath = path.join(outputDirectory, "index.hbc");

    fs.rmSync(outputDirectory, { recursive: true, force: true });
    fs.mkdirSync(outputDirectory, { recursive: true });
    createBundle(platform, bundlePath);
    assertNoDevelopmentSources(bundlePath);
    compileBundle(bundlePath, bytecodePath);

    const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
    console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${sizeMb} MB`);
}
