import { fetchAuditHistory } from "../Api/auditHistory";
import { usePagedQuery } from "./useServerQuery";

/** `filters` are the query parameters of `GET /audits`. */
export const useAuditHistory = filters =>
    usePagedQuery({
        queryKey: ["audits", "history", filters],
        fetchPage: (client, cursor) =>
            fetchAuditHistory(client, { ...filters, cursor }),
    });
