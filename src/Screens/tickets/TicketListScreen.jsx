import Screen from "../../Components/Screen";
import EmptyState from "../../Components/states/EmptyState";
import NoResultsState from "../../Components/states/NoResultsState";
import { isWithinWorkingSet } from "../../Domain/tickets/filters";
import { useCurrentUser } from "../../Queries/session";
import TicketResults from "./TicketResults";
import { useTicketSearch } from "./useTicketSearch";

/** The tickets behind a figure on another screen. `filters` are those of GET /tickets. */
const TicketListScreen = ({ route }) => {
    const { title, filters } = route.params;
    const user = useCurrentUser();
    const search = useTicketSearch();
    return (
        <Screen
            title={title}
            actions={search.button}
            headerContent={search.field}
        >
            <TicketResults
                isLocal={isWithinWorkingSet(filters, user)}
                filters={{ ...filters, search: search.text }}
                emptyState={
                    search.text ? (
                        <NoResultsState onClear={search.clearText} />
                    ) : (
                        <EmptyState
                            icon="wrench-outline"
                            title="No tickets"
                            message="There is nothing in this list right now."
                        />
                    )
                }
            />
        </Screen>
    );
};

export default TicketListScreen;
