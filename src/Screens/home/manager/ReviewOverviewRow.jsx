import { useNavigation } from "@react-navigation/native";
import { formatDuration } from "../../../Domain/dates";
import { useReviewBacklog } from "../../../Queries/overview";
import OverviewRow from "./OverviewRow";

const ReviewOverviewRow = ({ now }) => {
    const navigation = useNavigation();
    const { data: audits } = useReviewBacklog();
    const oldestAudit = audits?.[0];
    return (
        <OverviewRow
            icon="clipboard-search-outline"
            tone="indigo"
            title="QC backlog"
            subtitle={
                oldestAudit
                    ? `Oldest waiting for ${formatDuration(now - Date.parse(oldestAudit.receivedAt))}`
                    : "Nothing to review"
            }
            count={audits?.length}
            onPress={() => navigation.navigate("Review")}
        />
    );
};

export default ReviewOverviewRow;
