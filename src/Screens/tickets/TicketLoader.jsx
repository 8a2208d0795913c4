import { useState } from "react";
import QueryFallbackScreen from "../../Components/states/QueryFallbackScreen";
import { useTicket } from "../../Queries/tickets";

/** Renders the screen `children(ticket)`, or one with the ticket's loading or error state. */
const TicketLoader = ({ ticketId, children }) => {
    const query = useTicket(ticketId);
    // A reassignment can remove the ticket from the local database, which must not unmount an open form.
    const [lastTicket, setLastTicket] = useState(query.data);
    if (query.data && query.data !== lastTicket) {
        setLastTicket(query.data);
    }
    if (lastTicket?.id === ticketId) {
        return children(lastTicket);
    }
    return (
        <QueryFallbackScreen
            title="Ticket"
            query={{ error: query.error, refetch: query.refetch }}
        />
    );
};

export default TicketLoader;
