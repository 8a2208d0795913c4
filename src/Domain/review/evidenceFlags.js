import { MINUTE_MS, SECOND_MS } from "../../Config/durations";
import { formatDuration, formatShortDate } from "../dates";
import { formatCount } from "../text";
import { formatDistance, formatMeters } from "../visits/distanceDisplay";
import { evaluateGeofence } from "../visits/geofence";

const FLAG_ICONS = {
    mock_location: "map-marker-alert-outline",
    impossible_travel: "map-marker-distance",
    geofence_changed: "map-marker-radius-outline",
    clock_skew: "clock-alert-outline",
    short_audit: "timer-alert-outline",
    gallery_photo: "image-multiple-outline",
    duplicate_photo: "content-duplicate",
};

/** As `formatDuration`, with seconds below a minute. */
export const formatPreciseDuration = durationMs =>
    durationMs < MINUTE_MS
        ? formatCount(Math.floor(durationMs / SECOND_MS), "second")
        : formatDuration(durationMs);

// Transit time makes a clock that is 2 h ahead measure as slightly less, which would round down to 1 h.
const formatClockSkew = seconds =>
    formatDuration(
        Math.round((Math.abs(seconds) * SECOND_MS) / MINUTE_MS) * MINUTE_MS,
    );

const FLAG_FORMATTERS = {
    mock_location: () => "The phone reported a simulated location at check-in.",
    impossible_travel: ({ distanceM, seconds }) =>
        `The auditor's previous check-in attempt was ${formatDistance(distanceM)} away, ${formatPreciseDuration(seconds * SECOND_MS)} earlier.`,
    geofence_changed: ({ checkIn, distanceM, radiusM }) =>
        `The check-in was inside the store area on the phone (${formatMeters(checkIn.distanceM)}, limit ${formatMeters(checkIn.storeRadiusM)}) but is outside the current one (${formatMeters(distanceM)}, limit ${formatMeters(radiusM)}).`,
    clock_skew: ({ seconds }) =>
        `The phone's clock was ${formatClockSkew(seconds)} ${seconds > 0 ? "ahead" : "behind"}.`,
    short_audit: ({ seconds, questionCount }) =>
        `The auditor answered ${formatCount(questionCount, "question")} in ${formatPreciseDuration(seconds * SECOND_MS)}.`,
    gallery_photo: ({ photoNumber }) =>
        `Photo ${photoNumber} was chosen from the gallery.`,
    duplicate_photo: ({
        photoNumber,
        otherStoreName = "another store",
        otherSubmittedAt,
    }) =>
        `Photo ${photoNumber} was also used at ${otherStoreName} on ${formatShortDate(otherSubmittedAt)}.`,
};

// Derived here and not on the server, because an edit of the store does not send the audit again.
const listGeofenceFlags = (checkIn, store) => {
    if (!checkIn || !store) {
        return [];
    }
    const { passed, distanceM } = evaluateGeofence(checkIn, store);
    return passed
        ? []
        : [
              {
                  kind: "geofence_changed",
                  checkIn,
                  distanceM,
                  radiusM: store.radiusM,
              },
          ];
};

const listPhotoFlags = ({ questionId, photoIds }, serverFlags, getStore) =>
    photoIds.flatMap((photoId, index) =>
        serverFlags
            .filter(flag => flag.photoId === photoId)
            .map(flag => ({
                ...flag,
                questionId,
                photoNumber: index + 1,
                otherStoreName: getStore(flag.otherStoreId)?.name,
            })),
    );

/**
 * Returns `{ icon, message, questionId }` for each flag of `audit`. Only a photo's flag has a
 * `questionId`. Flags of photos that a resubmission replaced are omitted.
 */
export const listEvidenceFlags = (audit, serverFlags, getStore) =>
    [
        ...serverFlags
            .filter(flag => !flag.photoId)
            .map(flag => ({ ...flag, questionCount: audit.answers.length })),
        ...listGeofenceFlags(audit.checkIn, getStore(audit.storeId)),
        ...audit.answers
            .filter(answer => answer.photoIds.length > 0)
            .flatMap(answer => listPhotoFlags(answer, serverFlags, getStore)),
    ].map(flag => ({
        icon: FLAG_ICONS[flag.kind],
        message: FLAG_FORMATTERS[flag.kind](flag),
        questionId: flag.questionId,
    }));
