import SearchField from "../../../Components/forms/SearchField";
import { MAX_NAME_LENGTH } from "../../../Config/limits";

/** `filterState` comes from `useAuditFilters`. */
const AuditSearchField = ({ filterState }) => (
    <SearchField
        label="Search audits"
        maxLength={MAX_NAME_LENGTH}
        value={filterState.searchText}
        onChange={filterState.setSearchText}
    />
);

export default AuditSearchField;
