import Badge from "../../Components/Badge";
import { AUDIT_STATUS_BADGES } from "../../Domain/audits/display";

/** The audit's status, then "Late" and "Archived" where they apply. Its parent is a `Row`. */
const AuditStatusBadge = ({ audit }) => (
    <>
        <Badge {...AUDIT_STATUS_BADGES[audit.status]} />
        {audit.isLate && (
            <Badge label="Late" tone="warning" icon="clock-alert-outline" />
        )}
        {Boolean(audit.archivedAt) && (
            <Badge label="Archived" icon="archive-outline" />
        )}
    </>
);

export default AuditStatusBadge;
