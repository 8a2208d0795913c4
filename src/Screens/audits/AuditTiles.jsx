import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../Components/MetricTile";
import { hasModule } from "../../Domain/access";
import { ENTRY_FILTERS } from "../../Domain/audits/listEntries";
import { useOwnAuditEntries, useRecentAuditCount } from "../../Queries/audits";
import { useCurrentUser } from "../../Queries/session";

const OWN_AUDIT_TILES = [
    {
        filter: "pending",
        label: "Pending audits",
        icon: "clipboard-edit-outline",
        tone: "indigo",
    },
    {
        filter: "approved",
        label: "Approved",
        icon: "check-decagram-outline",
        tone: "success",
    },
];

const OwnAuditTiles = () => {
    const navigation = useNavigation();
    const { data: entries } = useOwnAuditEntries();
    return OWN_AUDIT_TILES.map(({ filter, ...tileProps }) => (
        <MetricTile
            key={filter}
            {...tileProps}
            value={entries?.filter(ENTRY_FILTERS[filter].isMatch).length}
            onPress={() => navigation.navigate("Audits", { filter })}
        />
    ));
};

const RecentAuditsTile = () => {
    const navigation = useNavigation();
    const { data } = useRecentAuditCount();
    return (
        <MetricTile
            icon="clipboard-check-outline"
            tone="success"
            label="Audits in 7 days"
            value={data?.auditCount}
            onPress={() => navigation.navigate("Audits")}
        />
    );
};

const AuditTiles = () => {
    const user = useCurrentUser();
    return user.role === "auditor" || hasModule(user, "visits") ? (
        <OwnAuditTiles />
    ) : (
        <RecentAuditsTile />
    );
};

export default AuditTiles;
