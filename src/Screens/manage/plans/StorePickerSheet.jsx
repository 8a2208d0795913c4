import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import FilterChip from "../../../Components/FilterChip";
import ControlledField from "../../../Components/forms/ControlledField";
import OptionRow from "../../../Components/forms/OptionRow";
import SearchField from "../../../Components/forms/SearchField";
import { useConfirmDiscard } from "../../../Components/forms/useUnsavedChangesPrompt";
import BottomSheet from "../../../Components/overlays/BottomSheet";
import ScreenFooter from "../../../Components/ScreenFooter";
import NoResultsState from "../../../Components/states/NoResultsState";
import { useSearchResults } from "../../../Components/useSearchResults";
import { MAX_PLAN_VISIT_COUNT } from "../../../Config/limits";
import { space } from "../../../Config/theme";
import { getStoreSearchText } from "../../../Domain/stores/searchText";
import { formatCount, formatNumber, joinDetails } from "../../../Domain/text";
import { useStores } from "../../../Queries/stores";
import { listRegionOptions } from "../../common/filterOptions";
import SelectAllBar from "./SelectAllBar";
import { useSelection } from "./useSelection";

/** A multiple choice of up to `maxCount` active stores, passed to `onAdd` in the order chosen. */
const StorePickerSheet = ({ addedStoreIds, maxCount, onAdd, onClose }) => {
    const confirmDiscard = useConfirmDiscard();
    const { data: stores } = useStores();
    const [region, setRegion] = useState(null);
    const { control, setValue } = useForm({
        defaultValues: { searchText: "" },
    });
    const searchText = useWatch({ control, name: "searchText" });
    const regionOptions = useMemo(
        () => listRegionOptions(stores?.filter(store => store.active)),
        [stores],
    );
    const regionStores = useMemo(
        () =>
            (stores ?? []).filter(
                store => store.active && (!region || store.region === region),
            ),
        [stores, region],
    );
    const matchingStores = useSearchResults(
        regionStores,
        getStoreSearchText,
        searchText,
    );
    const selection = useSelection(matchingStores, addedStoreIds);
    const newStoreIds = [...selection.selectedIds].filter(
        id => !addedStoreIds.includes(id),
    );
    const excessCount = newStoreIds.length - maxCount;

    const closeSheet = async () => {
        if (newStoreIds.length === 0 || (await confirmDiscard())) {
            onClose();
        }
    };

    const addStores = () => {
        onAdd(newStoreIds);
        onClose();
    };

    const clearFilters = () => {
        setRegion(null);
        setValue("searchText", "");
    };

    const renderStore = ({ item: store }) => {
        const isAdded = addedStoreIds.includes(store.id);
        return (
            <OptionRow
                role="checkbox"
                label={store.name}
                description={joinDetails(
                    store.code,
                    store.region,
                    isAdded && "Already in the plan",
                )}
                isChecked={isAdded || selection.selectedIds.has(store.id)}
                disabled={isAdded}
                onPress={() => selection.toggleItem(store)}
            />
        );
    };

    return (
        <BottomSheet
            title="Add stores"
            isFullHeight
            onClose={closeSheet}
            footer={
                <ScreenFooter
                    hint={
                        excessCount > 0 &&
                        `A plan holds at most ${MAX_PLAN_VISIT_COUNT} visits. Choose ${formatNumber(excessCount)} fewer.`
                    }
                    primary={{
                        label:
                            newStoreIds.length > 0
                                ? `Add ${formatCount(newStoreIds.length, "store")}`
                                : "Choose stores to add",
                        disabled: newStoreIds.length === 0 || excessCount > 0,
                        onPress: addStores,
                    }}
                />
            }
        >
            <View style={styles.filters}>
                <View style={styles.search}>
                    <ControlledField
                        component={SearchField}
                        control={control}
                        name="searchText"
                        label="Search"
                    />
                </View>
                {regionOptions.length > 0 && (
                    <View style={styles.region}>
                        <FilterChip
                            label="Region"
                            allLabel="All regions"
                            options={regionOptions}
                            value={region}
                            onChange={setRegion}
                        />
                    </View>
                )}
            </View>
            {matchingStores.length > 0 && (
                <SelectAllBar
                    label={formatCount(matchingStores.length, "store")}
                    selection={selection}
                />
            )}
            <FlashList
                data={matchingStores}
                keyExtractor={store => store.id}
                renderItem={renderStore}
                ListEmptyComponent={
                    stores && <NoResultsState onClear={clearFilters} />
                }
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    filters: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.lg,
    },
    search: { flex: 1 },
    region: { maxWidth: "45%" },
    list: { paddingHorizontal: space.lg },
});

export default StorePickerSheet;
