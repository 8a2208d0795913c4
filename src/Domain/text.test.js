import vectors from "../../contract/vectors/text.json";
import { countCharacters, createTextSearch } from "./text";

it.each(vectors.lengths)(
    "counts $name as the server does",
    ({ text, length }) => {
        expect(countCharacters(text)).toBe(length);
    },
);

it("finds items that have every word, in any order and letter case", () => {
    const searchNames = createTextSearch(
        ["Station Road", "Airport Road"],
        name => name,
    );

    expect(searchNames(" ROAD stat ")).toEqual(["Station Road"]);
});
