import { parseServerUrl, validateServerAddress } from "./serverUrl";

it.each([
    ["audits.example.com", "https://audits.example.com"],
    [" HTTPS://Audits.Example.com/ ", "https://audits.example.com"],
    ["example.com:8443/Api/", "https://example.com:8443/Api"],
    ["http://[::1]:8000", "http://[::1]:8000"],
])("parses %j as %j", (address, expectedUrl) => {
    expect(parseServerUrl(address)).toBe(expectedUrl);
});

it.each([
    "",
    "not an address",
    "ftp://example.com",
    "user@example.com",
    "example.com?query",
])("rejects %j", address => {
    expect(parseServerUrl(address)).toBeNull();
});

it("accepts HTTP when the build allows it", () => {
    expect(
        validateServerAddress("http://localhost:8000", {
            allowsInsecureHttp: true,
        }),
    ).toBeUndefined();
});
