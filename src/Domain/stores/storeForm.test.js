import vectors from "../../../contract/vectors/stores.json";
import { buildStore } from "../../../dev/testing/factories";
import {
    createFormValues,
    createStorePayload,
    RADIUS_M,
    selectChangedFields,
    validateCoordinates,
    validateRadius,
} from "./storeForm";

const store = buildStore({ lat: 9.92520004, lng: 78.1198, region: "North" });

it("has the server's radius limits", () => {
    expect(RADIUS_M).toEqual(vectors.radiusM);
});

it.each(["50", "1000"])("accepts the radius %j", text => {
    expect(validateRadius(text)).toBeUndefined();
});

it.each(["", "49", "1001", "150.5", "wide"])("refuses the radius %j", text => {
    expect(validateRadius(text)).toBe("Enter a whole number from 50 to 1,000.");
});

it.each([
    ["", /Enter the latitude and longitude/],
    ["151.2, -33.8", /latitude comes first/],
    ["9.9, 181", /longitude is from/],
    ["https://maps.app.goo.gl/x1", /link has no coordinates/],
])("says what is wrong with the coordinates %j", (text, expectedMessage) => {
    expect(validateCoordinates(text)).toMatch(expectedMessage);
});

it.each([
    [{}, {}],
    [{ name: " Mall " }, { name: "Mall" }],
    [{ region: " " }, { region: null }],
    [{ region: "SOUTH" }, { region: "South" }],
    [{ coordinates: "9.9, 78.1198" }, { lat: 9.9, lng: 78.1198 }],
])("turns the input %j into the changes %j", (input, expectedChanges) => {
    const payload = createStorePayload(
        { ...createFormValues(store), ...input },
        ["South"],
    );

    expect(selectChangedFields(payload, store)).toEqual(expectedChanges);
});
