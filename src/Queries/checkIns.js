import { v4 as createUuid } from "uuid";
import { SECOND_MS } from "../Config/durations";
import { AppError } from "../Domain/AppError";
import {
    createCheckInPayload,
    evaluateCheckIn,
} from "../Domain/visits/checkIn";
import { isVisitToday } from "../Domain/visits/visitStatus";
import { useSession } from "./session";

const PULL_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Returns a function that pulls, so that a retry uses a pin which a manager has just moved. It
 * resolves at once offline, and after `PULL_TIMEOUT_MS` on a bad connection.
 */
export const usePullBeforeRetry = () => {
    const { syncEngine, syncStatus } = useSession();
    return async () => {
        const syncEnded = syncEngine.requestSync();
        if (syncStatus.getState().isOffline) {
            return;
        }
        let timer;
        const timedOut = new Promise(resolve => {
            timer = setTimeout(resolve, PULL_TIMEOUT_MS);
        });
        await Promise.race([syncEnded, timedOut]);
        clearTimeout(timer);
    };
};

/**
 * Returns `recordCheckIn(visitId, position)`, which queues an attempt against the store's current
 * geofence and resolves it, whether it passed or failed.
 */
export const useRecordCheckIn = () => {
    const { outbox, recordView } = useSession();
    return async (visitId, position) => {
        const view = await recordView.openView(["visits", "stores"]);
        const visit = view.getRecord("visits", visitId);
        const now = Date.now();
        if (!visit || visit.isRemoved) {
            throw new AppError("not_found", `Visit ${visitId} was cancelled.`);
        }
        if (!isVisitToday(visit, now)) {
            throw new AppError(
                "visit_not_today",
                `Visit ${visitId} is planned for ${visit.date}.`,
            );
        }
        const store = view.getRecord("stores", visit.storeId);
        const payload = createCheckInPayload({ visit, store, position, now });
        await outbox.enqueueItem({
            entity: "checkIn",
            op: "create",
            entityId: createUuid(),
            payload,
            // A user who plans their own day may have queued the visit too.
            dependsOn: visit.batchId ? [visit.batchId, visit.beatPlanId] : [],
            references: [{ collection: "visits", id: visitId }],
        });
        return evaluateCheckIn(payload);
    };
};
