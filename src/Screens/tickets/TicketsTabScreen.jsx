import { useState } from "react";
import FilterBar from "../../Components/FilterBar";
import FilterChip from "../../Components/FilterChip";
import FloatingButton from "../../Components/FloatingButton";
import SearchField from "../../Components/forms/SearchField";
import ScopeSelector from "../../Components/ScopeSelector";
import Screen from "../../Components/Screen";
import EmptyState from "../../Components/states/EmptyState";
import NoResultsState from "../../Components/states/NoResultsState";
import { formatNumber } from "../../Domain/text";
import { PRIORITY_OPTIONS, STATUS_OPTIONS } from "../../Domain/tickets/display";
import { useLocalTickets } from "../../Queries/tickets";
import FirstSyncGate from "../common/FirstSyncGate";
import { useStoreOptions } from "../common/useStoreOptions";
import TicketResults from "./TicketResults";

const STATUS_FILTER_OPTIONS = [
    { value: "not_closed", label: "Not closed" },
    ...STATUS_OPTIONS,
    { value: "archived", label: "Archived" },
];
const EMPTY_SELECTION = { status: null, storeId: null, priority: null };
const DEFAULT_SELECTION = { ...EMPTY_SELECTION, status: "not_closed" };

// An archived ticket keeps its status, and is listed only under "Archived" and "Any status".
const getStatusFilters = status => {
    if (status === "archived") {
        return { archived: true };
    }
    return status ? { status, archived: false } : {};
};

const TicketsTabScreen = ({ navigation }) => {
    const [scope, setScope] = useState("mine");
    const [selection, setSelection] = useState(DEFAULT_SELECTION);
    const [searchText, setSearchText] = useState("");
    const storeOptions = useStoreOptions({ includesInactive: true });
    const { data: openTickets } = useLocalTickets({ status: "unresolved" });

    const { status, storeId, priority } = selection;
    const isFiltered = Boolean(
        searchText ||
        storeId ||
        priority ||
        (status && status !== DEFAULT_SELECTION.status),
    );
    const bindFilter = name => ({
        value: selection[name],
        onChange: value => setSelection({ ...selection, [name]: value }),
    });
    const clearFilters = () => {
        setSearchText("");
        setSelection(EMPTY_SELECTION);
    };

    return (
        <Screen
            title="Tickets"
            subtitle={
                scope === "all"
                    ? "Whole organisation"
                    : openTickets && `${formatNumber(openTickets.length)} open`
            }
            headerContent={
                <SearchField
                    label="Search tickets"
                    value={searchText}
                    onChange={setSearchText}
                />
            }
        >
            <FirstSyncGate>
                <FilterBar>
                    <ScopeSelector
                        label="Tickets to show"

                        value={scope}
                        onChange={setScope}
                    />
                    <FilterChip
                        label="Status"
                        allLabel="Any status"
                        options={STATUS_FILTER_OPTIONS}
                        {...bindFilter("status")}
                    />
                    <FilterChip
                        label="Store"
                        allLabel="All stores"
                        options={storeOptions}
                        {...bindFilter("storeId")}
                    />
                    <FilterChip
                        label="Priority"
                        allLabel="Any priority"
                        options={PRIORITY_OPTIONS}
                        {...bindFilter("priority")}
                    />
                </FilterBar>
                <TicketResults
                    isLocal={scope === "mine"}
                    filters={{
                        ...getStatusFilters(status),
                        storeId,
                        priority,
                        search: searchText,
                    }}
                    emptyState={
                        isFiltered ? (
                            <NoResultsState onClear={clearFilters} />
                        ) : (
                            <EmptyState
                                icon="wrench-outline"
                                title="No tickets"
                                message="Raise one when something in a store needs fixing."
                            />
                        )
                    }
                />
                <FloatingButton
                    label="Raise ticket"
                    onPress={() => navigation.navigate("TicketForm")}
                />
            </FirstSyncGate>
        </Screen>
    );
};

export default TicketsTabScreen;
