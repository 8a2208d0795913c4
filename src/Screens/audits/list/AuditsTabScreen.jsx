import ScopeSelector from "../../../Components/ScopeSelector";
import Screen from "../../../Components/Screen";
import { canReadAllAudits } from "../../../Domain/audits/access";
import { useCurrentUser } from "../../../Queries/session";
import FirstSyncGate from "../../common/FirstSyncGate";
import ExportButton from "../../insights/ExportButton";
import AuditHistoryList from "../../insights/history/AuditHistoryList";
import AuditSearchField from "../../insights/history/AuditSearchField";
import { useAuditFilters } from "../../insights/history/useAuditFilters";
import OwnAuditList from "./OwnAuditList";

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
        <ScopeSelector
            label="Audits to show"

            value={scope}
            onChange={value =>
                navigation.setParams({ scope: value, filter: undefined })
            }
        />
    );

    return (
        <Screen
            title="Audits"
            subtitle={
                scope === "all" ? "Whole organisation" : "Your recent audits"
            }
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
