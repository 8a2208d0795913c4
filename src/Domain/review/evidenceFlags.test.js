import { listEvidenceFlags } from "./evidenceFlags";

const store = { name: "Temple Street", lat: 0, lng: 0, radiusM: 150 };
const audit = {
    checkIn: {
        lat: 0,
        lng: 0,
        accuracyM: 10,
        distanceM: 22,
        storeRadiusM: 150,
    },
    answers: [
        { questionId: "first", photoIds: [] },
        { questionId: "second", photoIds: ["a", "b"] },
    ],
};

const listMessages = (flags, storeValues) =>
    listEvidenceFlags(audit, flags, () => ({ ...store, ...storeValues })).map(
        ({ message }) => message.replace(/\s/g, " "),
    );

it.each([
    [
        { kind: "mock_location" },
        "The phone reported a simulated location at check-in.",
    ],
    [
        { kind: "impossible_travel", distanceM: 42000, seconds: 300 },
        "The auditor's previous check-in attempt was 42.0 km away, 5 min earlier.",
    ],
    [
        { kind: "clock_skew", seconds: 7199.6 },
        "The phone's clock was 2 h ahead.",
    ],
    [
        { kind: "clock_skew", seconds: -259200 },
        "The phone's clock was 3 days behind.",
    ],
    [
        { kind: "short_audit", seconds: 8.4 },
        "The auditor answered 2 questions in 8 seconds.",
    ],
    [
        { kind: "gallery_photo", photoId: "a" },
        "Photo 1 was chosen from the gallery.",
    ],
    [
        {
            kind: "duplicate_photo",
            photoId: "b",
            otherSubmittedAt: "2020-01-05T12:00:00",
        },
        "Photo 2 was also used at Temple Street on 5 Jan 2020.",
    ],
])("describes %j", (flag, expectedMessage) => {
    expect(listMessages([flag])).toEqual([expectedMessage]);
});

it("omits the flag of a replaced photo", () => {
    expect(
        listMessages([{ kind: "gallery_photo", photoId: "replaced" }]),
    ).toEqual([]);
});

it("gives both results when the current geofence excludes the check-in", () => {
    expect(listMessages([], { lat: 0.003, radiusM: 100 })).toEqual([
        "The check-in was inside the store area on the phone (22 m, limit 150 m) but is outside the current one (334 m, limit 100 m).",
    ]);
});

it("raises no flag when a changed geofence still includes the check-in", () => {
    expect(listMessages([], { lat: 0.003, radiusM: 400 })).toEqual([]);
});
