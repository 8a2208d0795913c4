const { spawnSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.join(__dirname, "..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** An error whose message names a missing prerequisite and its fix, and needs no stack trace. */
class PrerequisiteError extends Error {}

const loadEnvFile = () => {
    const envFilePath = path.join(ROOT_DIRECTORY, ".env");
    if (fs.existsSync(envFilePath)) {
        process.loadEnvFile(envFilePath);
    }
};

const runPoetry = args =>
    spawnSync("poetry", args, { cwd: SERVER_DIRECTORY, encoding: "utf8" });

/** Returns the path of the Python interpreter that has the server's packages. */
const findPython = () => {
    const { status, stdout } = runPoetry([
        "run",
        "python",
        "-c",
        "import sys, dotenv, flask_smorest; print(sys.executable)",
    ]);
    if (status === 0) {
        return stdout.trim().split("\n").at(-1);
    }
    const majorVersion = Number(runPoetry(["--version"]).stdout?.match(/\d+/));
    throw new PrerequisiteError(
        majorVersion >= 2
            ? "The server's packages are not installed. With Python 3.11 or later, run: poetry -C server install"
            : 'Poetry 2 is not on PATH. Run: pipx install "poetry>=2"',
    );
};

const findChromium = () => {
    const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(
        directory =>
            CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
    );
    const chromiumPath =
        process.env.CHROMIUM_PATH || candidatePaths.find(fs.existsSync);
    if (!chromiumPath) {
        throw new PrerequisiteError(
            "Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env to a Chrome executable.",
        );
    }
    return chromiumPath;
};

module.exports = {
    findChromium,
    findPython,
    loadEnvFile,
    PrerequisiteError,
    ROOT_DIRECTORY,
    SERVER_DIRECTORY,
};
