import vectors from "../../../contract/vectors/distances.json";
import { evaluateGeofence } from "./geofence";

describe("evaluateGeofence", () => {
    it.each(vectors)(
        "agrees with the server for a position $name",
        ({ position, store, expected }) => {
            expect(evaluateGeofence(position, store)).toEqual(expected);
        },
    );
});
