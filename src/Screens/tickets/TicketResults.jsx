import RecordList from "../../Components/RecordList";
import QueryView from "../../Components/states/QueryView";
import { useRequestSync } from "../../Queries/sync";
import { useLocalTickets, useTicketHistory } from "../../Queries/tickets";
import { useDebouncedValue } from "../common/useDebouncedValue";
import TicketRow from "./TicketRow";

const renderTicket = ticket => <TicketRow ticket={ticket} isCard />;

const ResultList = ({ query, ...listProps }) => (
    <QueryView query={query}>
        {tickets => (
            <RecordList
                items={tickets}
                renderItem={renderTicket}
                {...listProps}
            />
        )}
    </QueryView>
);

const LocalResults = ({ filters, ...listProps }) => {
    const query = useLocalTickets(filters);
    const requestSync = useRequestSync();
    return <ResultList query={query} onRefresh={requestSync} {...listProps} />;
};

const ServerResults = ({ filters, ...listProps }) => {
    const search = useDebouncedValue(filters.search);
    const query = useTicketHistory({ ...filters, search });
    return (
        <ResultList
            query={query}
            pagedQuery={query}
            onRefresh={query.refetch}
            {...listProps}
        />
    );
};

/** Lists the tickets that match `filters`, from the local database with `isLocal` and otherwise from the server. */
const TicketResults = ({ isLocal, ...props }) =>
    isLocal ? <LocalResults {...props} /> : <ServerResults {...props} />;

export default TicketResults;
