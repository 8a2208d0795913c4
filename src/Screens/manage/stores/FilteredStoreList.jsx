import { memo, useEffect, useMemo, useRef, useState } from "react";
import FilterBar from "../../../Components/FilterBar";
import FilterChip from "../../../Components/FilterChip";
import RecordList from "../../../Components/RecordList";
import NoResultsState from "../../../Components/states/NoResultsState";
import { useSearchResults } from "../../../Components/useSearchResults";
import { getStoreSearchText } from "../../../Domain/stores/searchText";
import { useRequestSync } from "../../../Queries/sync";
import { listRegionOptions } from "../../common/filterOptions";
import RefusedEditList from "../common/RefusedEditList";
import StoreCard from "./StoreCard";

const STATUS_OPTIONS = [
    { value: true, label: "Active" },
    { value: false, label: "Inactive" },
];

const renderStore = store => <StoreCard store={store} />;

const FilteredStoreList = ({ stores, searchText, onSearchChange }) => {
    const requestSync = useRequestSync();
    const listRef = useRef(null);
    const [region, setRegion] = useState(null);
    const [active, setActive] = useState(true);

    const regionOptions = useMemo(() => listRegionOptions(stores), [stores]);
    const filteredStores = useMemo(
        () =>
            stores.filter(
                store =>
                    (active === null || store.active === active) &&
                    (region === null || store.region === region),
            ),
        [stores, active, region],
    );
    const matchingStores = useSearchResults(
        filteredStores,
        getStoreSearchText,
        searchText,
    );

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [searchText, active, region]);

    const clearFilters = () => {
        onSearchChange("");
        setRegion(null);
        setActive(null);
    };

    return (
        <>
            <FilterBar>
                <FilterChip
                    label="Status"
                    allLabel="Any status"
                    options={STATUS_OPTIONS}
                    value={active}
                    onChange={setActive}
                />
                {regionOptions.length > 0 && (
                    <FilterChip
                        label="Region"
                        allLabel="All regions"
                        options={regionOptions}
                        value={region}
                        onChange={setRegion}
                    />
                )}
            </FilterBar>
            <RecordList
                ref={listRef}
                items={matchingStores}
                renderItem={renderStore}
                header={<RefusedEditList entities={["store"]} />}
                emptyState={<NoResultsState onClear={clearFilters} />}
                onRefresh={requestSync}
            />
        </>
    );
};

export default memo(FilteredStoreList);
