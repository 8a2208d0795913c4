import { useDeferredValue, useState } from "react";
import FloatingButton from "../../../Components/FloatingButton";
import SearchField from "../../../Components/forms/SearchField";
import IconButton from "../../../Components/IconButton";
import Screen from "../../../Components/Screen";
import ScreenScroll from "../../../Components/ScreenScroll";
import EmptyState from "../../../Components/states/EmptyState";
import QueryView from "../../../Components/states/QueryView";
import { formatNumber } from "../../../Domain/text";
import { useActiveStoreCount } from "../../../Queries/manageCounts";
import { useStores } from "../../../Queries/stores";
import { useRequestSync } from "../../../Queries/sync";
import FirstSyncGate from "../../common/FirstSyncGate";
import RefusedEditList from "../common/RefusedEditList";
import FilteredStoreList from "./FilteredStoreList";

const StoreListScreen = ({ navigation }) => {
    const storesQuery = useStores();
    const activeCount = useActiveStoreCount();
    const requestSync = useRequestSync();
    const [searchText, setSearchText] = useState("");
    // The input shows a keystroke before the list is rendered again.
    const deferredSearchText = useDeferredValue(searchText);
    const importAction = {
        icon: "file-upload-outline",
        label: "Import stores",
        onPress: () => navigation.navigate("StoreImport"),
    };

    const renderStores = stores =>
        stores.length > 0 ? (
            <FilteredStoreList
                stores={stores}
                searchText={deferredSearchText}
                onSearchChange={setSearchText}
            />
        ) : (
            <ScreenScroll onRefresh={requestSync}>
                <RefusedEditList entities={["store"]} />
                <EmptyState
                    icon="storefront-outline"
                    title="No stores yet"
                    message="Import them from a spreadsheet, or add them one by one."
                    action={{ ...importAction, label: "Import a spreadsheet" }}
                />
            </ScreenScroll>
        );

    return (
        <Screen
            title="Stores"
            subtitle={activeCount > 0 && `${formatNumber(activeCount)} active`}
            actions={<IconButton {...importAction} />}
            headerContent={
                storesQuery.data?.length > 0 && (
                    <SearchField
                        label="Search stores"
                        value={searchText}
                        onChange={setSearchText}
                    />
                )
            }
        >
            <FirstSyncGate>
                <QueryView query={storesQuery}>{renderStores}</QueryView>
                <FloatingButton
                    label="Add store"
                    onPress={() => navigation.navigate("StoreForm")}
                />
            </FirstSyncGate>
        </Screen>
    );
};

export default StoreListScreen;
