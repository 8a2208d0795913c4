import { useState } from "react";
import SearchField from "../../Components/forms/SearchField";
import Screen from "../../Components/Screen";
import EmptyState from "../../Components/states/EmptyState";
import NoResultsState from "../../Components/states/NoResultsState";
import { isWithinWorkingSet } from "../../Domain/tickets/filters";
import { useCurrentUser } from "../../Queries/session";
import TicketResults from "./TicketResults";

/** The tickets behind a figure on another screen. `filters` are those of GET /tickets. */
const TicketListScreen = ({ route }) => {
    const { title, filters } = route.params;
    const user = useCurrentUser();
    const [searchText, setSearchText] = useState("");
    return (
        <Screen
            title={title}
            headerContent={
                <SearchField
                    label="Search tickets"
                    value={searchText}
                    onChange={setSearchText}
                />
            }
        >
            <TicketResults
                isLocal={isWithinWorkingSet(filters, user)}
                filters={{ ...filters, search: searchText }}
                emptyState={
                    searchText ? (
                        <NoResultsState onClear={() => setSearchText("")} />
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
