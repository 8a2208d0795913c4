import { startTestServer } from "../../e2e/support/testServer";

export default async () => {
    globalThis.testServer = await startTestServer();
    process.env.TEST_SERVER_URL = globalThis.testServer.url;
};
