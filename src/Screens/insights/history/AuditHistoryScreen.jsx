import Screen from "../../../Components/Screen";
import AuditHistoryList from "./AuditHistoryList";
import { useAuditFilters } from "./useAuditFilters";

/** Route parameters: `title`, `subtitle?`, and `filters`, the query parameters of `GET /audits`. */
const AuditHistoryScreen = ({ route }) => {
    const { title, subtitle, filters } = route.params;
    const filterState = useAuditFilters(filters);

    return (
        <Screen title={title} subtitle={subtitle}>
            <AuditHistoryList filterState={filterState} />
        </Screen>
    );
};

export default AuditHistoryScreen;
