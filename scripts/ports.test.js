const { once } = require("node:events");
const net = require("node:net");
const { readFreePort } = require("./ports");

describe("readFreePort", () => {
    const server = net.createServer();

    beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
    afterAll(() => once(server.close(), "close"));

    it("names the variable to set when the port is in use", async () => {
        await expect(
            readFreePort("EXAMPLE_PORT", server.address().port),
        ).rejects.toThrow(/EADDRINUSE.*EXAMPLE_PORT/);
    });

    it("rejects a value that is not a port number", async () => {
        await expect(readFreePort("EXAMPLE_PORT", "http")).rejects.toThrow(
            "Port http is not available",
        );
    });
});
