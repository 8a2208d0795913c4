// The native projects repeat these values, and a mismatch still compiles.
import fs from "node:fs";
import path from "node:path";
import { name as appName } from "../app.json";
import { version } from "../package.json";
import { fontFamilies } from "../src/Config/theme";

const readProjectFile = relativePath =>
    fs.readFileSync(path.join(__dirname, "..", relativePath), "utf8");

const xcodeProject = readProjectFile("ios/Aislemark.xcodeproj/project.pbxproj");

describe("native projects", () => {
    it.each(Object.values(fontFamilies))(
        "register the font %s on iOS",
        family => {
            expect(readProjectFile("ios/Aislemark/Info.plist")).toContain(
                `<string>${family}.ttf</string>`,
            );
            expect(xcodeProject).toContain(`/* ${family}.ttf in Resources */,`);
        },
    );

    it("use the version of package.json in both iOS configurations", () => {
        expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
            version,
            version,
        ]);
    });

    it("compile the scene delegate that Info.plist names", () => {
        expect(readProjectFile("ios/Aislemark/Info.plist")).toContain(
            "$(PRODUCT_MODULE_NAME).SceneDelegate",
        );
        expect(xcodeProject).toContain("/* SceneDelegate.swift in Sources */,");
    });

    it.each([
        "android/app/src/main/java/com/aislemark/app/MainActivity.kt",
        "ios/Aislemark/SceneDelegate.swift",
    ])("start the component named by app.json in %s", relativePath => {
        expect(readProjectFile(relativePath)).toContain(`"${appName}"`);
    });
});
