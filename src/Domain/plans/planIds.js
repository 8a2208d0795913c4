// contract/vectors/planIds.json keeps these equal to the server's.
import { v5 as deriveUuid } from "uuid";

export const derivePlanId = ({ assigneeId, date }) =>
    deriveUuid(date, assigneeId);

export const deriveVisitId = ({ batchId, beatPlanId, storeId, templateId }) =>
    deriveUuid(`${beatPlanId}/${storeId}/${templateId}`, batchId);
