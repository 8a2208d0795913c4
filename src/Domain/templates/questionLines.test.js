import { parseQuestionLines } from "./questionLines";

it.each([
    "- ",
    "* ",
    "•",
    "  ◦\t",
    "\uF0B7\t",
    "- [ ] ",
    "1. ",
    "1.",
    "12) ",
    "(3) ",
    "Q4: ",
    "2.1. ",
    "2.1\t",
    "7\t",
    "a) ",
    "b. ",
])("strips the list marker %j", marker => {
    expect(parseQuestionLines(`${marker}Is it clean?`)).toEqual([
        "Is it clean?",
    ]);
});

it.each([
    "-18 °C or colder?",
    "2 exits clear?",
    "1.5 m between shelves?",
    "9:00 opening kept?",
    "E. coli test recorded?",
    "24/7 sign lit?",
    "தரை சுத்தமாக உள்ளதா?",
])("keeps %j whole", text => {
    expect(parseQuestionLines(text)).toEqual([text]);
});

it("strips outline numbers when every line has one", () => {
    expect(parseQuestionLines("1.1 Clean?\n1.2 Dry?")).toEqual([
        "Clean?",
        "Dry?",
    ]);
});

it("skips blank lines and empty list items", () => {
    expect(parseQuestionLines("Clean?\r\n\r\n - \n3.\nDry?\n")).toEqual([
        "Clean?",
        "Dry?",
    ]);
});
