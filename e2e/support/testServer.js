import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { findPython, SERVER_DIRECTORY } from "../../scripts/environment";

/** Starts Flask with the fixture routes, on a free port and a temporary database. */
export const startTestServer = async () => {
    const child = spawn(findPython(), ["-m", "dev", "serve-tests"], {
        cwd: SERVER_DIRECTORY,
        stdio: ["pipe", "pipe", "inherit"],
    });
    const exitPromise = once(child, "exit");
    const url = await new Promise((resolve, reject) => {
        createInterface(child.stdout).once("line", resolve);
        child.once("exit", code =>
            reject(new Error(`The test server exited with code ${code}.`)),
        );
    });
    return {
        url,
        stop: async () => {
            child.stdin.end();
            await exitPromise;
        },
    };
};
