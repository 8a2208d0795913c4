module.exports = {
    arrowParens: "avoid",
    singleQuote: false,
    tabWidth: 4,
    trailingComma: "all",
};
