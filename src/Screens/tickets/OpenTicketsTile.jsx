import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../Components/MetricTile";
import { formatNumber } from "../../Domain/text";
import { useLocalTickets } from "../../Queries/tickets";

const OpenTicketsTile = () => {
    const navigation = useNavigation();
    const { data: tickets } = useLocalTickets({ status: "unresolved" });
    return (
        <MetricTile
            icon="wrench-outline"
            tone="warning"
            label="Open tickets"
            value={tickets && formatNumber(tickets.length)}
            onPress={() => navigation.navigate("Tickets")}
        />
    );
};

export default OpenTicketsTile;
