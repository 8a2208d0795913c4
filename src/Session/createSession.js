import { v5 as deriveUuid } from "uuid";
import { createHttpClient } from "../Api/httpClient";
import { createNotificationBannerStore } from "../State/notificationBannerStore";
import { createSyncStatusStore } from "../State/syncStatusStore";
import { openLocalDatabase } from "../Storage/localDatabase";
import { createRecordView } from "../Storage/recordView";
import { createDrafts } from "../Sync/drafts";
import { createLocalPhotos } from "../Sync/localPhotos";
import { createSyncEngine } from "../Sync/syncEngine";
import { startNotificationBanners } from "./notificationBanners";
import { createQueryClient } from "./createQueryClient";
import { keepStoreHistoryCurrent } from "./keepStoreHistoryCurrent";
import { startLiveUpdates } from "./liveUpdates";
import { startPhotoCache } from "./photoCache";
import { registerPushToken } from "./registerPushToken";

/** Opens the data of `userId` on `serverUrl`, and starts syncing it. */
export const createSession = async ({
    services,
    serverUrl,
    userId,
    token,
    onUnauthenticated,
}) => {
    const accountKey = deriveUuid(
        `${serverUrl}/users/${userId}`,
        deriveUuid.URL,
    );
    const database = await openLocalDatabase(
        services.createStorage(`aislemark-${accountKey}`),
    );
    const client = createHttpClient({
        fetch: services.fetch,
        serverUrl,
        token,
        onUnauthenticated,
    });
    const recordView = createRecordView(database);
    const localPhotos = createLocalPhotos({
        database,
        files: services.files,
        directory: `photos/${accountKey}`,
    });
    const syncStatus = createSyncStatusStore();
    const { outbox, ...syncEngine } = createSyncEngine({
        services,
        client,
        database,
        localPhotos,
        syncStatus,
        userId,
    });
    keepStoreHistoryCurrent({ client, database, syncEngine, userId });
    const stopPhotoCache = startPhotoCache({
        client,
        database,
        files: services.files,
        directory: `photos/${accountKey}/cache`,
        syncEngine,
        userId,
    });
    registerPushToken({ push: services.push, client, syncEngine });
    const notificationBanner = createNotificationBannerStore();
    const stopNotificationBanners = startNotificationBanners({
        services,
        database,
        syncEngine,
        notificationBanner,
    });
    const stopLiveUpdates = startLiveUpdates({
        services,
        serverUrl,
        token,
        client,
        requestSync: syncEngine.requestSync,
    });
    syncEngine.startSync();
    return {
        notificationBanner,
        client,
        database,
        drafts: createDrafts(database),
        localPhotos,
        outbox,
        queryClient: createQueryClient({ recordView, syncEngine }),
        recordView,
        stopNotificationBanners,
        stopLiveUpdates,
        stopPhotoCache,
        syncEngine,
        syncStatus,
    };
};

/** Aborts the session's requests and timers. Its data stays on the phone. */
export const closeSession = async session => {
    session.stopLiveUpdates();
    session.stopNotificationBanners();
    session.stopPhotoCache();
    const syncStopped = session.syncEngine.stopSync();
    session.client.close();
    await syncStopped;
    session.queryClient.clear();
};
