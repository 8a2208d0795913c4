import SearchField from "../../../Components/forms/SearchField";

/** `filterState` comes from `useAuditFilters`. */
const AuditSearchField = ({ filterState }) => (
    <SearchField
        label="Search audits"

        value={filterState.searchText}
        onChange={filterState.setSearchText}
    />
);

export default AuditSearchField;
