import fs from "node:fs";
import path from "node:path";
import { parseSync, traverse } from "@babel/core";
import glyphMap from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";

const SOURCE_DIRECTORY = path.join(__dirname, "..");
const ICON_IDENTIFIER_PATTERN = /^icon$|[a-z]Icon$|ICONS?$/;

const getAssignedName = ({ node, parent }) => {
    const name = (node.key ?? node.id ?? node.name)?.name;
    return name === "name" && parent.name?.name === "Icon" ? "icon" : name;
};

/** Returns whether an expression is the value of an icon prop, key or constant. */
const isIconValue = ({ key, parentPath }) => {
    if (
        parentPath.isConditionalExpression() ||
        parentPath.isLogicalExpression() ||
        parentPath.isJSXExpressionContainer()
    ) {
        return isIconValue(parentPath);
    }
    if (parentPath.isAssignmentPattern()) {
        return ICON_IDENTIFIER_PATTERN.test(parentPath.node.left.name);
    }
    if (key !== "value" && key !== "init") {
        return false;
    }
    const mapName =
        parentPath.isObjectProperty() && parentPath.parentPath.parent.id?.name;
    return [getAssignedName(parentPath), mapName].some(name =>
        ICON_IDENTIFIER_PATTERN.test(name),
    );
};

const listIconNames = source => {
    const names = [];
    const ast = parseSync(source, {
        configFile: false,
        parserOpts: { plugins: ["jsx"] },
    });
    traverse(ast, {
        noScope: true,
        StringLiteral: nodePath => {
            if (isIconValue(nodePath)) {
                names.push(nodePath.node.value);
            }
        },
    });
    return names;
};

const readSources = () =>
    fs
        .readdirSync(SOURCE_DIRECTORY, { recursive: true })
        .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
        .map(fileName =>
            fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"),
        );

// The library draws "?" for an unknown name, without an error.
it("has a glyph for every icon name in the app", () => {
    const names = readSources()
        .filter(source => /icon/i.test(source))
        .flatMap(listIconNames);

    expect(names).toEqual(
        expect.arrayContaining([
            "arrow-left",
            "radiobox-marked",
            "alert-outline",
            "information-outline",
        ]),
    );
    expect(names.filter(name => !(name in glyphMap))).toEqual([]);
});
