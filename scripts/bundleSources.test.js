const { findDevelopmentSources } = require("./bundleSources");

describe("findDevelopmentSources", () => {
    it("finds a module under dev/", () => {
        const sources = ["/app/index.js", "/app/dev/seed/users.json"];

        expect(findDevelopmentSources({ sources }, "/app")).toEqual([
            "dev/seed/users.json",
        ]);
    });

    it.each([
        "/home/dev/app/index.js",
        "/home/dev/app/devices.js",
        "/home/dev/app/node_modules/library/dev/index.js",
    ])("ignores %s", source => {
        expect(
            findDevelopmentSources({ sources: [source] }, "/home/dev/app"),
        ).toEqual([]);
    });
});
