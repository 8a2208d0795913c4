import Badge from "../../Components/Badge";
import { VISIT_STATUS_DISPLAY } from "../../Domain/visits/visitStatus";

const VisitStatusBadge = ({ status }) => (
    <Badge {...VISIT_STATUS_DISPLAY[status]} />
);

export default VisitStatusBadge;
