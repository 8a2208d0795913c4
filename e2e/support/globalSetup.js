import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../scripts/environment";
import { startTestServer } from "./testServer";

/** Serves a build of the preview in front of a test server, and returns the teardown function. */
export const startServers = async viteOverrides => {
    const vite = await import("vite");
    const apiServer = await startTestServer();
    process.env.API_PORT = new URL(apiServer.url).port;

    const outDir = await fs.mkdtemp(
        path.join(os.tmpdir(), "aislemark-preview-"),
    );
    const viteConfig = {
        root: path.join(ROOT_DIRECTORY, "dev/preview"),
        logLevel: "warn",
        build: { outDir },
        preview: { port: 0 },
        ...viteOverrides,
    };
    await vite.build(viteConfig);
    // The proxy would log ECONNRESET whenever a test closes a phone with an open socket.
    const previewServer = await vite.preview({
        ...viteConfig,
        logLevel: "silent",
    });
    process.env.E2E_BASE_URL = `http://127.0.0.1:${previewServer.httpServer.address().port}`;

    return async () => {
        await previewServer.close();
        await apiServer.stop();
        await fs.rm(outDir, { recursive: true });
    };
};

export default () => startServers();
