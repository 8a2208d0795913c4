import ChipGroup from "../../../Components/ChipGroup";
import Screen from "../../../Components/Screen";
import { canReadAllAudits } from "../../../Domain/audits/access";
import { useCurrentUser } from "../../../Queries/session";
import FirstSyncGate from "../../common/FirstSyncGate";
import ExportButton from "../../insights/ExportButton";
import AuditHistoryList from "../../insights/history/AuditHistoryList";
import AuditSearchField from "../../insights/history/AuditSearchField";
import { useAuditFilters } from "../../insights/history/useAuditFilters";
import OwnAuditList from "./OwnAuditList";

const SCOPE_OPTIONS = [
    { value: "mine", label: "Mine" },
    { value: "all", label: "All" },
];

const getScope = (user, params) => {
    if (!canReadAllAudits(user) || params?.filter) {
        return "mine";
    }
    return params?.scope ?? (user.role === "auditor" ? "mine" : "all");
};

const AuditsTabScreen = ({ navigation, route }) => {
    const user = useCurrentUser();
    const filterState = useAuditFilters();
    const scope = getScope(user, route.params);
    const setOwnFilter = filter =>
        navigation.setParams({ scope: "mine", filter });
    const clearOwnFilters = () => {
        filterState.setSearchText("");
        setOwnFilter(undefined);
    };
    const scopeSelector = canReadAllAudits(user) && (
        <ChipGroup
            label="Audits to show"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={value =>
                navigation.setParams({ scope: value, filter: undefined })
            }
        />
    );

    return (
        <Screen
            title="Audits"
            subtitle={scope === "all" && "Whole organisation"}
            actions={
                scope === "all" && (
                    <ExportButton auditFilters={filterState.queryFilters} />
                )
            }
            headerContent={<AuditSearchField filterState={filterState} />}
        >
            <FirstSyncGate>
                {scope === "all" ? (
                    <AuditHistoryList
                        filterState={filterState}
                        scopeSelector={scopeSelector}
                    />
                ) : (
                    <OwnAuditList
                        searchText={filterState.searchText}
                        filter={route.params?.filter}
                        scopeSelector={scopeSelector}
                        onFilterChange={setOwnFilter}
                        onClear={clearOwnFilters}
                    />
                )}
            </FirstSyncGate>
        </Screen>
    );
};

export default AuditsTabScreen;
