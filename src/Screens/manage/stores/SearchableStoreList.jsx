import { useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import FilterBar from "../../../Components/FilterBar";
import FilterChip from "../../../Components/FilterChip";
import SearchField from "../../../Components/forms/SearchField";
import RecordList from "../../../Components/RecordList";
import NoResultsState from "../../../Components/states/NoResultsState";
import { useSearchResults } from "../../../Components/useSearchResults";
import { space } from "../../../Config/theme";
import { listRegions } from "../../../Domain/stores/regions";
import { joinDetails } from "../../../Domain/text";
import { useRequestSync } from "../../../Queries/sync";
import RefusedEditList from "../common/RefusedEditList";
import StoreCard from "./StoreCard";

const STATUS_OPTIONS = [
    { value: true, label: "Active" },
    { value: false, label: "Inactive" },
];

const getStoreText = store =>
    joinDetails(store.name, store.code, store.region, store.addressText);
const renderStore = store => <StoreCard store={store} />;

const SearchableStoreList = ({ stores }) => {
    const requestSync = useRequestSync();
    const listRef = useRef(null);
    const [searchText, setSearchText] = useState("");
    const [region, setRegion] = useState(null);
    const [active, setActive] = useState(true);

    const regionOptions = useMemo(
        () => listRegions(stores).map(name => ({ value: name, label: name })),
        [stores],
    );
    const filteredStores = useMemo(
        () =>
            stores.filter(
                store =>
                    (active === null || store.active === active) &&
                    (region === null || store.region === region),
            ),
        [stores, active, region],
    );
    // The input shows a keystroke before the list is rendered again.
    const deferredSearchText = useDeferredValue(searchText);
    const matchingStores = useSearchResults(
        filteredStores,
        getStoreText,
        deferredSearchText,
    );

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [deferredSearchText, active, region]);

    const clearFilters = () => {
        setSearchText("");
        setRegion(null);
        setActive(null);
    };

    return (
        <>
            <View style={styles.search}>
                <SearchField
                    label="Search stores"
                    value={searchText}
                    onChange={setSearchText}
                />
            </View>
            <FilterBar>
                <FilterChip
                    label="Status"
                    allLabel="Active and inactive"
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

const styles = StyleSheet.create({
    search: { paddingHorizontal: space.lg, paddingTop: space.md },
});

export default SearchableStoreList;
