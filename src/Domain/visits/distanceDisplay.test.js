import { formatDistance } from "./distanceDisplay";

describe("formatDistance", () => {
    it.each([
        [0, "0\u00a0m"],
        [150, "150\u00a0m"],
        [150.01, "151\u00a0m"],
        [999.5, "1.0\u00a0km"],
        [4840, "4.8\u00a0km"],
        [1_250_400, "1,250\u00a0km"],
    ])("formats %d m as %s", (distanceM, expected) => {
        expect(formatDistance(distanceM)).toBe(expected);
    });
});
