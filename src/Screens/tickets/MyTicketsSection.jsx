import { useNavigation } from "@react-navigation/native";
import Card from "../../Components/Card";
import RowGroup from "../../Components/RowGroup";
import EmptyState from "../../Components/states/EmptyState";
import { sortBy } from "../../Domain/arrays";
import { formatNumber } from "../../Domain/text";
import { useCurrentUser } from "../../Queries/session";
import { useLocalTickets } from "../../Queries/tickets";
import TicketRow from "./TicketRow";

/** The `rowCount` tickets that are due first. Without tickets or an `emptyState`, it renders nothing. */
const NextTicketsCard = ({ title, filters, rowCount, emptyState }) => {
    const navigation = useNavigation();
    const { data: tickets } = useLocalTickets(filters);
    if (!tickets || (tickets.length === 0 && !emptyState)) {
        return null;
    }
    const nextTickets = sortBy(tickets, ticket =>
        Date.parse(ticket.dueAt),
    ).slice(0, rowCount);
    const action = tickets.length > rowCount && {
        label: `See all ${formatNumber(tickets.length)}`,
        onPress: () => navigation.navigate("TicketList", { title, filters }),
    };
    return (
        <Card title={title} action={action}>
            {tickets.length === 0 && emptyState}
            <RowGroup>
                {nextTickets.map(ticket => (
                    <TicketRow key={ticket.id} ticket={ticket} />
                ))}
            </RowGroup>
        </Card>
    );
};

/** Home's tickets: those assigned to the user and, for a resolver, those that they can take. */
const MyTicketsSection = () => {
    const user = useCurrentUser();
    const isResolver = user.role === "resolver";
    return (
        <>
            <NextTicketsCard
                title="Assigned to you"
                filters={{ status: "unresolved", assigneeId: user.id }}
                rowCount={3}
                emptyState={
                    isResolver && (
                        <EmptyState
                            icon="check-circle-outline"
                            tone="success"
                            title="No tickets"
                            message="Tickets that you take or are given appear here."
                        />
                    )
                }
            />
            {isResolver && (
                <NextTicketsCard
                    title="Available to take"
                    filters={{ unassigned: true }}
                    rowCount={2}
                />
            )}
        </>
    );
};

export default MyTicketsSection;
