import { joinDetails } from "../text";
import { evaluateCheckIn } from "./checkIn";

const applyItem = ({ entityId, payload, userId }, view) => {
    const visit = view.getRecord("visits", payload.visitId);
    if (!visit || view.getRecord("checkIns", entityId)) {
        return {};
    }
    const checkIn = {
        ...evaluateCheckIn(payload),
        id: entityId,
        visitDate: visit.date,
        storeId: visit.storeId,
        userId,
    };
    const changesStatus = checkIn.passed && visit.status === "planned";
    return {
        records: {
            checkIns: [checkIn],
            visits: changesStatus ? [{ ...visit, status: "checked_in" }] : [],
        },
    };
};

const describeItem = ({ payload }, view) => {
    const visit = view.getRecord("visits", payload.visitId);
    return {
        icon: "map-marker-check-outline",
        title: "Check-in",
        subtitle: joinDetails(
            view.getRecord("stores", visit?.storeId)?.name,
            !evaluateCheckIn(payload).passed && "Outside store area",
        ),
    };
};

export const VISIT_OUTBOX_ENTITIES = [
    {
        entity: "checkIn",
        op: "create",
        collections: ["checkIns", "visits", "stores"],
        applyItem,
        describeItem,
    },
];
