import { countCharacters, createTextSearch } from "./text";

it("counts an emoji as one character, as the server does", () => {
    expect(countCharacters(" 👍 ")).toBe(1);
});

it("finds items that have every word, in any order and letter case", () => {
    const searchNames = createTextSearch(
        ["Station Road", "Airport Road"],
        name => name,
    );

    expect(searchNames(" ROAD stat ")).toEqual(["Station Road"]);
});
