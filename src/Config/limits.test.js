import expectedLimits from "../../contract/vectors/limits.json";
import * as limits from "./limits";

it("has the limits that the server enforces", () => {
    expect({ ...limits }).toEqual(expectedLimits);
});
