import Screen from "../../../Components/Screen";
import ExportButton from "../ExportButton";
import AuditHistoryList from "./AuditHistoryList";
import AuditSearchField from "./AuditSearchField";
import { useAuditFilters } from "./useAuditFilters";

/** Route parameters: `title`, `subtitle?`, and `filters`, the query parameters of `GET /audits`. */
const AuditHistoryScreen = ({ route }) => {
    const { title, subtitle, filters } = route.params;
    const filterState = useAuditFilters(filters);

    return (
        <Screen
            title={title}
            subtitle={subtitle}
            headerContent={<AuditSearchField filterState={filterState} />}
            actions={<ExportButton auditFilters={filterState.queryFilters} />}
        >
            <AuditHistoryList filterState={filterState} />
        </Screen>
    );
};

export default AuditHistoryScreen;
