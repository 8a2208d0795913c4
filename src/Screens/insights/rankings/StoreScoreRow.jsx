import ListRow from "../../../Components/ListRow";
import { formatCount, joinDetails } from "../../../Domain/text";
import ScoreBadge from "../ScoreBadge";
import { useDrillDown } from "../useDrillDown";

const StoreScoreRow = ({ item: store, scope }) => {
    const { linkToAudits } = useDrillDown(scope);

    return (
        <ListRow
            title={store.name}
            subtitle={joinDetails(
                store.code,
                store.repeatFindingCount > 0
                    ? formatCount(store.repeatFindingCount, "repeat finding")
                    : formatCount(store.auditCount, "audit"),
            )}
            trailing={<ScoreBadge scorePct={store.averagePct} />}
            onPress={linkToAudits(
                store.name,
                { storeId: store.id },
                "Counted audits",
            )}
        />
    );
};

export default StoreScoreRow;
