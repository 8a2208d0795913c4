import { createDebugConfig } from "./createDebugConfig";

const releaseConfig = {
    defaultServerUrl: "https://audits.example.com",
    allowsInsecureHttp: false,
};

describe("createDebugConfig", () => {
    it.each([
        ["http://10.0.2.2:8081/dev/index.bundle", "http://10.0.2.2:8000"],
        ["http://localhost:8081/dev/index.bundle", "http://localhost:8000"],
        ["http://laptop.local/dev/index.bundle", "http://laptop.local:8000"],
        ["http://[::1]:8081/dev/index.bundle", "http://[::1]:8000"],
        ["file:///Aislemark.app/main.jsbundle", "https://audits.example.com"],
    ])("maps the bundle URL %s to the server %s", (bundleUrl, serverUrl) => {
        expect(createDebugConfig(releaseConfig, bundleUrl)).toEqual({
            defaultServerUrl: serverUrl,
            allowsInsecureHttp: true,
        });
    });
});
