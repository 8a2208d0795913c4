import { useState } from "react";
import SearchField from "../../../Components/forms/SearchField";
import Screen from "../../../Components/Screen";
import FirstSyncGate from "../../common/FirstSyncGate";
import OwnAuditList from "./OwnAuditList";

const AuditsTabScreen = ({ navigation, route }) => {
    const [searchText, setSearchText] = useState("");
    const setFilter = filter => navigation.setParams({ filter });
    const clearFilters = () => {
        setSearchText("");
        setFilter(undefined);
    };
    return (
        <Screen
            title="Audits"
            headerContent={
                <SearchField
                    label="Search audits"
                    value={searchText}
                    onChange={setSearchText}
                />
            }
        >
            <FirstSyncGate>
                <OwnAuditList
                    searchText={searchText}
                    filter={route.params?.filter}
                    onFilterChange={setFilter}
                    onClear={clearFilters}
                />
            </FirstSyncGate>
        </Screen>
    );
};

export default AuditsTabScreen;
