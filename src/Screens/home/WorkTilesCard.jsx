import Card from "../../Components/Card";
import Row from "../../Components/Row";
import EmptyState from "../../Components/states/EmptyState";
import { hasModule } from "../../Domain/access";
import { useCurrentUser } from "../../Queries/session";
import AuditTiles from "../audits/AuditTiles";
import InsightsTiles from "../insights/InsightsTiles";
import StoreTiles from "../manage/stores/StoreTiles";
import TemplateTiles from "../manage/templates/TemplateTiles";
import UserTiles from "../manage/users/UserTiles";
import ReviewTiles from "../review/queue/ReviewTiles";
import TicketTiles from "../tickets/TicketTiles";
import VisitTiles from "../visits/VisitTiles";
import PlanTiles from "../manage/plans/PlanTiles";

/** `{ module, Tiles }`, in display order. `Tiles` renders the module's `MetricTile`s. */
const MODULE_TILES = [
    { module: "audits", Tiles: AuditTiles },
    { module: "tickets", Tiles: TicketTiles },
    { module: "visits", Tiles: VisitTiles },
    { module: "qc", Tiles: ReviewTiles },
    { module: "insights", Tiles: InsightsTiles },
    { module: "stores", Tiles: StoreTiles },
    { module: "templates", Tiles: TemplateTiles },
    { module: "beat_plans", Tiles: PlanTiles },
    { module: "users", Tiles: UserTiles },
];

const WorkTilesCard = () => {
    const user = useCurrentUser();
    const moduleTiles = MODULE_TILES.filter(({ module }) =>
        hasModule(user, module),
    );
    if (moduleTiles.length === 0) {
        return (
            <EmptyState
                icon="lock-outline"
                tone="neutral"
                title="No features yet"
                message="Ask your admin to give you access."
            />
        );
    }
    return (
        <Card title="Your work">
            <Row>
                {moduleTiles.map(({ module, Tiles }) => (
                    <Tiles key={module} />
                ))}
            </Row>
        </Card>
    );
};

export default WorkTilesCard;
