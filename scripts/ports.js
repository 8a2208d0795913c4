const { once } = require("node:events");
const net = require("node:net");
const { PrerequisiteError } = require("./environment");

/** Returns the port in the environment variable `name`, or `defaultPort`, if it is free. */
const readFreePort = async (name, defaultPort) => {
    const value = process.env[name] || defaultPort;
    const server = net.createServer();
    try {
        await once(server.listen(Number(value), "127.0.0.1"), "listening");
    } catch (error) {
        throw new PrerequisiteError(
            `Port ${value} is not available (${error.code}). Stop the process that uses it, or set ${name}.`,
        );
    }
    await once(server.close(), "close");
    return Number(value);
};

module.exports = { readFreePort };
