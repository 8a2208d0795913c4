import Badge from "../../Components/Badge";
import { VISIT_STATUS_BADGES } from "../../Domain/visits/visitStatus";

const VisitStatusBadge = ({ status }) => (
    <Badge {...VISIT_STATUS_BADGES[status]} />
);

export default VisitStatusBadge;
