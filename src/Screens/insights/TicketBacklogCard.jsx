import Card from "../../Components/Card";
import MetricTile from "../../Components/MetricTile";
import Row from "../../Components/Row";
import { useDrillDown } from "./useDrillDown";

const BACKLOG_TILES = [
    {
        countKey: "openCount",
        label: "Open",
        tone: "indigo",
        title: "Open tickets",
        filters: { status: "open" },
    },
    {
        countKey: "inProgressCount",
        label: "In progress",
        tone: "info",
        title: "Tickets in progress",
        filters: { status: "in_progress" },
    },
    {
        countKey: "unassignedCount",
        label: "Unassigned",
        tone: "neutral",
        title: "Unassigned tickets",
        filters: { unassigned: true },
    },
];

const TicketBacklogCard = ({ backlog, scope }) => {
    const { linkToTickets } = useDrillDown(scope);

    return (
        <Card title="Ticket backlog">
            <Row>
                {BACKLOG_TILES.map(
                    ({ countKey, label, tone, title, filters }) => (
                        <MetricTile
                            key={countKey}
                            label={label}
                            value={backlog[countKey]}
                            tone={tone}
                            onPress={linkToTickets(title, filters)}
                        />
                    ),
                )}
            </Row>
        </Card>
    );
};

export default TicketBacklogCard;
