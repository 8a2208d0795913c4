import { isConnectionError } from "../Domain/AppError";
import { createEmitter } from "../Domain/createEmitter";
import { createOutbox } from "./outbox";
import { createOutboxSender } from "./outboxSender";
import { createPhotoUploader, isTransientPhotoFailure } from "./photoUploader";
import { pullChanges } from "./pull";
import { createScheduler } from "./scheduler";

/** Sends the outbox and then pulls, on each trigger. docs/sync-protocol.md has the rules. */
export const createSyncEngine = ({
    services,
    client,
    database,
    localPhotos,
    syncStatus,
    userId,
}) => {
    const pullEmitter = createEmitter();
    let unsubscribeFunctions = [];
    let hasReconnected = false;
    let hasRemovedRecords = true;

    const sendOutbox = async () => {
        if (hasReconnected) {
            hasReconnected = false;
            await photoUploader.requeuePhotos(isTransientPhotoFailure);
        }
        await photoUploader.startUploads();
        return outboxSender.sendItems();
    };

    const pullAndCleanUp = async () => {
        await pullChanges({ client, database, syncStatus });
        if (syncStatus.getState().pullError) {
            await photoUploader.requeuePhotos(isTransientPhotoFailure);
        }
        if (hasRemovedRecords) {
            hasRemovedRecords = false;
            await localPhotos.removeUnusedPhotos();
        }
    };

    const runSync = async () => {
        syncStatus.setState({ isSyncing: true });
        // Sending rejects only when storage fails. The items stay queued, so a retry sends them.
        const needsRetry = await sendOutbox().catch(() => true);
        try {
            await pullAndCleanUp();
        } catch (pullError) {
            syncStatus.setState({
                isSyncing: false,
                isOffline: isConnectionError(pullError),
                pullError,
            });
            return true;
        }
        syncStatus.setState({ isSyncing: false, pullError: null });
        pullEmitter.emit();
        return needsRetry;
    };

    const { requestRun: requestSync, stopScheduler } = createScheduler(runSync);
    const { files } = services;
    const photoUploader = createPhotoUploader({
        client,
        database,
        files,
        syncStatus,
        onUploaded: requestSync,
    });
    const outboxSender = createOutboxSender({
        client,
        database,
        syncStatus,
        photoUploader,
    });

    // The platform's network status can be wrong, so it triggers a sync and never blocks one.
    const handleNetworkChange = isConnected => {
        if (isConnected) {
            hasReconnected = true;
            requestSync();
        } else {
            syncStatus.setState({ isOffline: true });
        }
    };

    const startSync = () => {
        unsubscribeFunctions = [
            services.network.subscribe(handleNetworkChange),
            services.appState.subscribe(isActive => isActive && requestSync()),
            database.subscribe(entries => {
                hasRemovedRecords ||= entries.some(entry => !entry.record);
            }),
        ];
        requestSync();
    };

    const stopSync = async () => {
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        await Promise.all([stopScheduler(), photoUploader.stopUploads()]);
    };

    return {
        outbox: createOutbox({ database, userId, photoUploader, requestSync }),
        startSync,
        stopSync,
        requestSync,
        /** Calls `listener` after each completed pull. */
        subscribeToPulls: pullEmitter.subscribe,
    };
};
