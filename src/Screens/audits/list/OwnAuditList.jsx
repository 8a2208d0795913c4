import Badge from "../../../Components/Badge";
import Chip from "../../../Components/Chip";
import FilterBar from "../../../Components/FilterBar";
import RecordList from "../../../Components/RecordList";
import NoResultsState from "../../../Components/states/NoResultsState";
import QueryView from "../../../Components/states/QueryView";
import { ENTRY_FILTERS } from "../../../Domain/audits/listEntries";
import { createTextSearch, joinDetails } from "../../../Domain/text";
import { useOwnAuditEntries } from "../../../Queries/audits";
import { useRequestSync } from "../../../Queries/sync";
import AuditCard from "../AuditCard";
import DraftCard from "./DraftCard";
import NoAuditsState from "./NoAuditsState";

const SYNC_BADGES = {
    pending: {
        label: "Waiting to sync",
        tone: "warning",
        icon: "cloud-upload-outline",
    },
    failed: {
        label: "Couldn't be sent",
        tone: "error",
        icon: "cloud-alert-outline",
    },
};

const getSearchText = ({ store, templateName }) =>
    joinDetails(store?.name, store?.code, templateName);

const renderEntry = entry =>
    entry.audit ? (
        <AuditCard audit={entry.audit}>
            {entry.syncState && <Badge {...SYNC_BADGES[entry.syncState]} />}
        </AuditCard>
    ) : (
        <DraftCard entry={entry} />
    );

/** The user's drafts and audits, from the local database. `filter` is a key of `ENTRY_FILTERS`, or undefined. */
const OwnAuditList = ({
    searchText,
    filter,
    scopeSelector,
    onFilterChange,
    onClear,
}) => {
    const query = useOwnAuditEntries();
    const requestSync = useRequestSync();
    const listMatches = entries =>
        createTextSearch(
            entries,
            getSearchText,
        )(searchText).filter(
            entry => !filter || ENTRY_FILTERS[filter].isMatch(entry),
        );
    return (
        <>
            <FilterBar>
                {scopeSelector}
                {Object.entries(ENTRY_FILTERS).map(([name, { label }]) => (
                    <Chip
                        key={name}
                        role="checkbox"
                        aria-checked={name === filter}
                        isSelected={name === filter}
                        icon={name === filter ? "check" : undefined}
                        label={label}
                        onPress={() =>
                            onFilterChange(name === filter ? undefined : name)
                        }
                    />
                ))}
            </FilterBar>
            <QueryView query={query}>
                {entries => (
                    <RecordList
                        items={listMatches(entries)}
                        renderItem={renderEntry}
                        emptyState={
                            entries.length > 0 ? (
                                <NoResultsState onClear={onClear} />
                            ) : (
                                <NoAuditsState />
                            )
                        }
                        onRefresh={requestSync}
                    />
                )}
            </QueryView>
        </>
    );
};

export default OwnAuditList;
