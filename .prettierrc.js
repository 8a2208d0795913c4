module.exports = {
    arrowParens: "avoid",
    singleQuote: false,
    tabWidth: 4,
    trailingComma: "all",
    // With proseWrap "never", Prettier does not pad the cells of wide tables.
    overrides: [{ files: "*.md", options: { proseWrap: "never" } }],
};
