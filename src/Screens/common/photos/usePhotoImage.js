import { useState } from "react";
import { usePhotoSource } from "../../../Queries/photos";
import { useSyncStatus } from "../../../Queries/sync";

/** Returns the `source` and `onError` of a photo's `Image`. A failed load is retried on reconnect. */
export const usePhotoImage = (photoId, options) => {
    const { data: source, error } = usePhotoSource(photoId, options);
    const isOffline = useSyncStatus(status => status.isOffline);
    const attemptKey = `${photoId}:${isOffline}`;
    const [failedAttemptKey, setFailedAttemptKey] = useState(null);
    const hasFailed = Boolean(error) || failedAttemptKey === attemptKey;
    return {
        source: hasFailed ? undefined : source,
        hasFailed,
        onError: () => setFailedAttemptKey(attemptKey),
    };
};
