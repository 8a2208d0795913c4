import { useNavigation } from "@react-navigation/native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import RowGroup from "../../../Components/RowGroup";
import { isManager } from "../../../Domain/access";
import {
    formatWaitingTime,
    sortQueueEntries,
} from "../../../Domain/review/queue";
import { formatNumber } from "../../../Domain/text";
import { useReviewQueue, useSupersededReviews } from "../../../Queries/reviews";
import { useCurrentUser } from "../../../Queries/session";
import ScoreRing from "../../audits/ScoreRing";
import { useCurrentTime } from "../../common/useCurrentTime";
import EmptyQueueState from "./EmptyQueueState";
import FlagCountBadge from "./FlagCountBadge";
import SupersededReviewNotices from "./SupersededReviewNotices";

const MAX_ROW_COUNT = 3;

const NextReviewsCard = () => {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const now = useCurrentTime();
    const { data } = useReviewQueue();
    if (!data) {
        return null;
    }
    const entries = sortQueueEntries(data);
    const startedEntry = entries.find(
        ({ audit }) => audit.reviewerId === user.id,
    );
    const nextEntry =
        startedEntry ?? entries.find(entry => !entry.otherReviewer);
    const openReview = ({ id }) =>
        navigation.navigate("QcReview", { auditId: id });
    const seeAllAction = {
        label: `See all ${formatNumber(entries.length)}`,
        onPress: () => navigation.navigate("Review"),
    };
    return (
        <Card
            title="QC queue"
            action={entries.length > MAX_ROW_COUNT && seeAllAction}
        >
            {entries.length === 0 && <EmptyQueueState />}
            <RowGroup>
                {entries.slice(0, MAX_ROW_COUNT).map(entry => (
                    <ListRow
                        key={entry.id}
                        leading={<ScoreRing audit={entry.audit} />}
                        title={entry.store?.name}
                        subtitle={[
                            entry.auditor?.name,
                            formatWaitingTime(entry.audit, now),
                        ].join("\n")}
                        trailing={
                            entry.flags.length > 0 ? (
                                <FlagCountBadge flags={entry.flags} />
                            ) : undefined
                        }
                        onPress={() => openReview(entry)}
                    />
                ))}
            </RowGroup>
            {nextEntry && (
                <Button
                    label={
                        startedEntry ? "Continue review" : "Start next review"
                    }
                    onPress={() => openReview(nextEntry)}
                />
            )}
        </Card>
    );
};

/** Home's QC queue. A manager's overview already has the QC backlog. */
const ReviewQueueSection = () => {
    const { data: supersededReviews = [] } = useSupersededReviews();
    const user = useCurrentUser();
    return (
        <>
            <SupersededReviewNotices reviews={supersededReviews} />
            {!isManager(user) && <NextReviewsCard />}
        </>
    );
};

export default ReviewQueueSection;
