import { v4 as createUuid } from "uuid";
import { DAY_MS } from "../Config/durations";
import { AppError } from "../Domain/AppError";
import { QUEUED_UPLOAD } from "./photoUploader";
import { getUnsyncedWork } from "./references";

// Until then the photo opens offline. Afterwards it is downloaded when needed.
const UPLOADED_PHOTO_RETENTION_MS = 7 * DAY_MS;

/** The photos on the phone: one record each, and one file in `directory`. */
export const createLocalPhotos = ({ database, files, directory }) => {
    // A photo in an open form is referenced by no draft or outbox item yet.
    const addedPhotoIds = new Set();

    const storePhoto = async (
        { width, height, bytes, source, takenAt },
        owner,
        writeFile,
    ) => {
        const id = createUuid();
        const path = `${directory}/${id}.jpg`;
        addedPhotoIds.add(id);
        // The record is written first, so a crash cannot leave a file that nothing would delete.
        await database.putRecord("photos", {
            id,
            owner,
            path,
            width,
            height,
            bytes,
            source,
            takenAt,
            ...QUEUED_UPLOAD,
        });
        await writeFile(path).catch(cause => {
            throw new AppError(
                "storage_failed",
                `Writing ${path} failed: ${cause.message}`,
                { cause },
            );
        });
        return id;
    };

    const isRetained = photo =>
        photo.uploadState === "uploaded"
            ? database.hasRecord(photo.owner.collection, photo.owner.id) &&
              Date.now() - Date.parse(photo.takenAt) <
                  UPLOADED_PHOTO_RETENTION_MS
            : addedPhotoIds.has(photo.id);

    return {
        /** Stores the temporary file `image.uri` for `owner`, a `{ collection, id }`; resolves its ID. */
        addPhoto: (image, source, owner) =>
            storePhoto(
                { ...image, source, takenAt: new Date().toISOString() },
                owner,
                path => files.importFile(image.uri, path),
            ),

        /** A photo has one owner, so reuse copies the file. Resolves the copy's ID. */
        copyPhoto: (photo, owner) =>
            storePhoto(
                // A `cachedPhotos` record has neither field, and the upload needs both.
                {
                    source: "gallery",
                    takenAt: new Date().toISOString(),
                    ...photo,
                },
                owner,
                path => files.copyFile(photo.path, path),
            ),

        removeUnusedPhotos: () =>
            database.updateRecords(async () => {
                const unsyncedWork = await getUnsyncedWork(database);
                const referencedIds = new Set(
                    unsyncedWork.flatMap(work => work.photoIds),
                );
                const unusedPhotos = (
                    await database.getRecords("photos")
                ).filter(
                    photo => !referencedIds.has(photo.id) && !isRetained(photo),
                );
                await Promise.all(
                    unusedPhotos.map(photo => files.removeFile(photo.path)),
                );
                return {
                    removedIds: { photos: unusedPhotos.map(photo => photo.id) },
                };
            }),
    };
};
