import { postPhoto } from "../Api/photos";
import {
    AppError,
    isConnectionError,
    isRefusal,
    serialiseError,
} from "../Domain/AppError";
import { sortItems } from "../Domain/outboxOrder";
import { getBackoffMs, MAX_RETRY_COUNT } from "./backoff";

const MAX_PARALLEL_UPLOAD_COUNT = 4;

export const QUEUED_UPLOAD = {
    uploadState: "local",
    attempts: 0,
    lastError: null,
};

export const isTransientPhotoFailure = ({ lastError }) =>
    !isRefusal(lastError) && lastError.code !== "photo_missing";

/** Uploads the photos of pending outbox items. It runs beside the sync, which never waits for it. */
export const createPhotoUploader = ({
    client,
    database,
    files,
    syncStatus,
    onUploaded,
}) => {
    const activeUploads = new Map();
    const retryTimers = new Map();
    let isStopped = false;

    const clearRetryTimers = () => {
        retryTimers.forEach(timer => clearTimeout(timer));
        retryTimers.clear();
    };

    const scheduleRetry = (photoId, failureCount) => {
        const retryUpload = () => {
            retryTimers.delete(photoId);
            startUploads();
        };
        if (!isStopped) {
            retryTimers.set(
                photoId,
                setTimeout(retryUpload, getBackoffMs(failureCount)),
            );
        }
    };

    const uploadPhoto = async photo => {
        // React Native reports a missing file as a network failure, which would be retried forever.
        if (!(await files.hasFile(photo.path))) {
            throw new AppError(
                "photo_missing",
                `No file exists at ${photo.path}.`,
            );
        }
        const uri = await files.getFileUri(photo.path);
        const filePart = await files.createUploadPart({
            uri,
            name: `${photo.id}.jpg`,
            type: "image/jpeg",
        });
        const { remoteKey } = await postPhoto(client, photo, filePart);
        await database.patchRecords("photos", [photo.id], {
            uploadState: "uploaded",
            remoteKey,
            lastError: null,
        });
        onUploaded();
    };

    const recordFailure = async (photo, error) => {
        if (
            isStopped ||
            (isConnectionError(error) && syncStatus.getState().isOffline)
        ) {
            scheduleRetry(photo.id, MAX_RETRY_COUNT);
            return;
        }
        const failure = {
            attempts: photo.attempts + 1,
            lastError: serialiseError(error),
        };
        const canRetry =
            isTransientPhotoFailure(failure) &&
            failure.attempts <= MAX_RETRY_COUNT;
        await database.patchRecords("photos", [photo.id], {
            ...failure,
            uploadState: canRetry ? "local" : "failed",
        });
        if (canRetry) {
            scheduleRetry(photo.id, failure.attempts);
        }
    };

    const runUpload = async photo => {
        await uploadPhoto(photo)
            .catch(error => recordFailure(photo, error))
            // Storage could not record the failure, so the photo is still queued.
            .catch(() => scheduleRetry(photo.id, MAX_RETRY_COUNT));
        activeUploads.delete(photo.id);
        await startUploads();
    };

    const startUploads = async () => {
        const items = sortItems(await database.getRecords("outbox"));
        const photoIds = items
            .filter(item => item.state === "pending")
            .flatMap(item => item.photoIds);
        const photosById = await database.loadCollection("photos");
        for (const id of photoIds) {
            const isWaiting = activeUploads.has(id) || retryTimers.has(id);
            const hasCapacity =
                !isStopped && activeUploads.size < MAX_PARALLEL_UPLOAD_COUNT;
            if (
                photosById.get(id)?.uploadState === "local" &&
                !isWaiting &&
                hasCapacity
            ) {
                activeUploads.set(id, runUpload(photosById.get(id)));
            }
        }
        syncStatus.setState({ uploadingPhotoIds: [...activeUploads.keys()] });
    };

    return {
        startUploads,
        /** Ends every backoff, and gives the failed photos that match `isMatch` new attempts. */
        requeuePhotos: async isMatch => {
            clearRetryTimers();
            const photoIds = (await database.getRecords("photos"))
                .filter(
                    photo => photo.uploadState === "failed" && isMatch(photo),
                )
                .map(photo => photo.id);
            await database.patchRecords("photos", photoIds, QUEUED_UPLOAD);
            await startUploads();
        },
        stopUploads: async () => {
            isStopped = true;
            clearRetryTimers();
            await Promise.all(activeUploads.values());
        },
    };
};
