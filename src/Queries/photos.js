import { useCallback } from "react";
import { downloadFile } from "../Api/downloadFile";
import { describePhotoDownload } from "../Api/photos";
import { compressPhoto } from "../Device/compressPhoto";
import { pickImages } from "../Device/pickImages";
import { useServices } from "../Services/ServicesContext";
import { useSession } from "./session";
import { useSyncStatus } from "./sync";
import { useLocalRecord } from "./useLocalQuery";
import { useServerQuery } from "./useServerQuery";

export const findStoredPhoto = async (database, files, photoId) => {
    const photo =
        (await database.getRecord("photos", photoId)) ??
        (await database.getRecord("cachedPhotos", photoId));
    return photo && (await files.hasFile(photo.path)) ? photo : null;
};

const importImage = async (services, localPhotos, { uri, source, owner }) => {
    const photoId = await localPhotos.addPhoto(
        await compressPhoto(services, uri),
        source,
        owner,
    );
    await services.files.removeTemporaryFile(uri);
    return photoId;
};

/** `data` is an `Image` source: the file on the phone, or else the server's copy. */
export const usePhotoSource = (photoId, { isThumbnail }) => {
    const { files } = useServices();
    const { database } = useSession();
    return useServerQuery({
        queryKey: ["photos", photoId, isThumbnail],
        fetchData: async client => {
            const photo = await findStoredPhoto(database, files, photoId);
            return photo
                ? { uri: await files.getFileUri(photo.path) }
                : files.getRemoteImageSource(
                      describePhotoDownload(client, photoId, { isThumbnail }),
                  );
        },
        staleTime: Infinity,
        gcTime: 0,
    });
};

/** Returns "local", "uploading", "uploaded" or "failed". */
export const usePhotoUploadState = photoId => {
    const { data: photo } = useLocalRecord("photos", photoId);
    const isUploading = useSyncStatus(status =>
        status.uploadingPhotoIds.includes(photoId),
    );
    return isUploading ? "uploading" : (photo?.uploadState ?? "uploaded");
};

/**
 * Returns a function that picks up to `limit` images from `source`, stores each compressed for
 * `owner`, a `{ collection, id }`, and awaits `onPhotoAdded(photoId)`.
 */
export const useCapturePhotos = () => {
    const services = useServices();
    const { localPhotos } = useSession();
    return async ({ source, limit, owner, onPhotoAdded }) => {
        for (const { uri } of await pickImages(services, source, limit)) {
            await onPhotoAdded(
                await importImage(services, localPhotos, {
                    uri,
                    source,
                    owner,
                }),
            );
        }
    };
};

/** Returns a function that copies `photoId` for `owner`, downloading it if necessary. */
export const useCopyPhoto = () => {
    const services = useServices();
    const { client, database, localPhotos } = useSession();
    return useCallback(
        async (photoId, owner) => {
            const photo = await findStoredPhoto(
                database,
                services.files,
                photoId,
            );
            if (photo) {
                return localPhotos.copyPhoto(photo, owner);
            }
            const download = {
                ...describePhotoDownload(client, photoId),
                fileName: `${photoId}.jpg`,
            };
            const uri = await downloadFile(services.files, download);
            return importImage(services, localPhotos, {
                uri,
                source: "gallery",
                owner,
            });
        },
        [services, client, database, localPhotos],
    );
};
