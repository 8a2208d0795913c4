import Card from "../../../Components/Card";
import RowGroup from "../../../Components/RowGroup";
import { hasModule, isManager } from "../../../Domain/access";
import { useSetUpProgress } from "../../../Queries/plans";
import { useCurrentUser } from "../../../Queries/session";
import { useCurrentTime } from "../../common/useCurrentTime";
import AuditOverviewRows from "./AuditOverviewRows";
import ReviewOverviewRow from "./ReviewOverviewRow";
import TicketOverviewRows from "./TicketOverviewRows";

const MODULE_ROWS = [
    { module: "audits", Rows: AuditOverviewRows },
    { module: "qc", Rows: ReviewOverviewRow },
    { module: "tickets", Rows: TicketOverviewRows },
];

/** What a manager may need to follow up across the organisation. */
const OverviewCard = () => {
    const user = useCurrentUser();
    const now = useCurrentTime();
    const { data: setUpProgress } = useSetUpProgress();
    const moduleRows = MODULE_ROWS.filter(({ module }) =>
        hasModule(user, module),
    );
    if (
        !isManager(user) ||
        !setUpProgress?.hasStores ||
        moduleRows.length === 0
    ) {
        return null;
    }
    return (
        <Card title="To follow up">
            <RowGroup>
                {moduleRows.map(({ module, Rows }) => (
                    <Rows key={module} now={now} />
                ))}
            </RowGroup>
        </Card>
    );
};

export default OverviewCard;
