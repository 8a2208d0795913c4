import { useState } from "react";
import ChipGroup from "../../../Components/ChipGroup";
import FilterBar from "../../../Components/FilterBar";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import QueryView from "../../../Components/states/QueryView";
import { sortQueueEntries } from "../../../Domain/review/queue";
import { formatCount } from "../../../Domain/text";
import { useReviewQueue, useSupersededReviews } from "../../../Queries/reviews";
import { useRequestSync } from "../../../Queries/sync";
import FirstSyncGate from "../../common/FirstSyncGate";
import { useCurrentTime } from "../../common/useCurrentTime";
import EmptyQueueState from "./EmptyQueueState";
import QueueCard from "./QueueCard";
import SupersededReviewNotices from "./SupersededReviewNotices";

const ORDER_OPTIONS = [
    { value: "oldest", label: "Oldest first" },
    { value: "newest", label: "Newest first" },
];

const ReviewTabScreen = () => {
    const query = useReviewQueue();
    const { data: supersededReviews = [] } = useSupersededReviews();
    const requestSync = useRequestSync();
    const now = useCurrentTime();
    const [order, setOrder] = useState("oldest");
    const auditCount = query.data?.length;
    return (
        <Screen
            title="QC queue"
            subtitle={
                auditCount > 0 && `${formatCount(auditCount, "audit")} waiting`
            }
        >
            <FirstSyncGate>
                {auditCount > 1 && (
                    <FilterBar>
                        <ChipGroup
                            label="Order"
                            options={ORDER_OPTIONS}
                            value={order}
                            onChange={setOrder}
                        />
                    </FilterBar>
                )}
                <QueryView query={query}>
                    {entries => (
                        <RecordList
                            key={order}
                            items={sortQueueEntries(entries, order)}
                            header={
                                supersededReviews.length > 0 && (
                                    <SupersededReviewNotices
                                        reviews={supersededReviews}
                                    />
                                )
                            }
                            renderItem={entry => (
                                <QueueCard entry={entry} now={now} />
                            )}
                            emptyState={<EmptyQueueState />}
                            onRefresh={requestSync}
                        />
                    )}
                </QueryView>
            </FirstSyncGate>
        </Screen>
    );
};

export default ReviewTabScreen;
