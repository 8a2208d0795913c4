import { useState } from "react";
import { shallow } from "zustand/shallow";
import { omitEmptyFilters } from "../../../Domain/insights/filters";
import { useDebouncedValue } from "../../common/useDebouncedValue";

/** The state of an `AuditHistoryList`. `queryFilters` are the parameters of its request. */
export const useAuditFilters = (initialFilters = {}) => {
    const [filters, setFilters] = useState(initialFilters);
    const [searchText, setSearchText] = useState("");
    const search = useDebouncedValue(searchText.trim());
    const queryFilters = omitEmptyFilters({ ...filters, search });

    return {
        initialFilters,
        filters,
        setFilters,
        searchText,
        setSearchText,
        queryFilters,
        isChanged: !shallow(queryFilters, omitEmptyFilters(initialFilters)),
        resetFilters: () => {
            setFilters(initialFilters);
            setSearchText("");
        },
    };
};
