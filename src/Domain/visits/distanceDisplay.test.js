import { formatDistance } from "./distanceDisplay";

describe("formatDistance", () => {
    it.each([
        [0, "0 m"],
        [150, "150 m"],
        [150.01, "151 m"],
        [999.5, "1.0 km"],
        [4840, "4.8 km"],
        [1_250_400, "1,250 km"],
    ])("formats %d m as %s", (distanceM, expected) => {
        expect(formatDistance(distanceM)).toBe(expected);
    });
});
