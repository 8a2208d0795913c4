import { downloadFile } from "../Api/downloadFile";
import { describePhotoDownload } from "../Api/photos";
import { isRefusal } from "../Domain/AppError";
import { listPhotoIdsToCache } from "../Domain/photoCache";
import { createScheduler } from "../Sync/scheduler";

const SOURCE_COLLECTIONS = ["audits", "tickets", "users", "photos"];

/**
 * After each pull, makes the `cachedPhotos` collection and its files in `directory` match
 * `listPhotoIdsToCache`. The sync never waits for it. Returns a function that stops it.
 */
export const startPhotoCache = ({
    client,
    database,
    files,
    directory,
    syncEngine,
    userId,
}) => {
    const refusedPhotoIds = new Set();
    let isOutdated = true;
    let isStopped = false;

    const readExpectedPhotoIds = async () =>
        listPhotoIdsToCache(
            {
                audits: await database.getRecords("audits"),
                tickets: await database.getRecords("tickets"),
            },
            await database.getRecord("users", userId),
        );

    const removePhoto = async ({ id, path }) => {
        await files.removeFile(path);
        await database.updateRecords(() => ({
            removedIds: { cachedPhotos: [id] },
        }));
    };

    const cachePhoto = async id => {
        const uri = await downloadFile(files, {
            ...describePhotoDownload(client, id),
            fileName: `cached-${id}.jpg`,
        });
        const photo = { id, path: `${directory}/${id}.jpg` };
        try {
            // The record is written first, so a crash cannot leave a file that nothing would delete.
            await database.putRecord("cachedPhotos", photo);
            await files.importFile(uri, photo.path);
        } catch (error) {
            await files.removeTemporaryFile(uri);
            await removePhoto(photo);
            throw error;
        }
    };

    const needsDownload = id =>
        !isStopped &&
        !refusedPhotoIds.has(id) &&
        !database.hasRecord("cachedPhotos", id) &&
        !database.hasRecord("photos", id);

    const updateCache = async () => {
        const photoIds = await readExpectedPhotoIds();
        const cachedPhotos = await database.getRecords("cachedPhotos");
        await Promise.all(
            cachedPhotos
                .filter(({ id }) => !photoIds.includes(id))
                .map(removePhoto),
        );
        // Sequential, which leaves bandwidth for the outbox.
        for (const id of photoIds) {
            if (needsDownload(id)) {
                await cachePhoto(id).catch(error => {
                    if (!isRefusal(error)) {
                        throw error;
                    }
                    refusedPhotoIds.add(id);
                });
            }
        }
    };

    // After a failure the next pull tries again, so no retry timer is needed.
    const scheduler = createScheduler(() => {
        isOutdated = false;
        return updateCache().catch(() => {
            isOutdated = true;
        });
    });
    database.subscribe(entries => {
        isOutdated ||= entries.some(({ collection }) =>
            SOURCE_COLLECTIONS.includes(collection),
        );
    });
    syncEngine.subscribeToPulls(() => isOutdated && scheduler.requestRun());

    return () => {
        isStopped = true;
        scheduler.stopScheduler();
    };
};
