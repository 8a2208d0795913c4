import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../Components/MetricTile";
import { useCurrentUser } from "../../Queries/session";
import { useLocalTickets } from "../../Queries/tickets";

const OpenTicketsTile = () => {
    const navigation = useNavigation();
    const { data: tickets } = useLocalTickets({ status: "unresolved" });
    return (
        <MetricTile
            icon="wrench-outline"
            tone="warning"
            label="Open tickets"
            value={tickets?.length}
            onPress={() => navigation.navigate("Tickets")}
        />
    );
};

const OverdueTicketsTile = ({ assigneeId }) => {
    const navigation = useNavigation();
    const filters = { overdue: true, assigneeId };
    const { data: tickets } = useLocalTickets(filters);

    return (
        <MetricTile
            icon="clock-alert-outline"
            tone={tickets?.length > 0 ? "error" : "neutral"}
            label="Overdue"
            value={tickets?.length}
            onPress={() =>
                navigation.navigate("TicketList", {
                    title: "Your overdue tickets",
                    filters,
                })
            }
        />
    );
};

const TicketTiles = () => {
    const user = useCurrentUser();

    return (
        <>
            <OpenTicketsTile />
            {user.role === "resolver" && (
                <OverdueTicketsTile assigneeId={user.id} />
            )}
        </>
    );
};

export default TicketTiles;
