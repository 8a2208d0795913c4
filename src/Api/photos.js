import { MINUTE_MS } from "../Config/durations";

// Four parallel uploads of 500 KB take this long at about 90 kbit/s.
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** @returns {Promise<import("./schema").components["schemas"]["UploadedPhoto"]>} */
export const postPhoto = (client, photo, filePart) => {
    const body = new FormData();
    body.append("id", photo.id);
    body.append("source", photo.source);
    body.append("takenAt", photo.takenAt);
    body.append("file", filePart);
    return client.sendRequest("POST", "/photos", {
        body,
        expectedKey: "remoteKey",
        timeoutMs: UPLOAD_TIMEOUT_MS,
    });
};

export const describePhotoDownload = (
    client,
    photoId,
    { isThumbnail = false } = {},
) => client.describeDownload(`/photos/${photoId}?thumbnail=${isThumbnail}`);
